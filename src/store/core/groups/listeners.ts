import { ignoreAppErrors } from '../../../domain/common/appError'
import type { StartListening } from '../../types'
import { pollSucceeded } from '../home/actions'
import { undoFailedMoves } from './moves'

/** Mends a move between rooms that was cut off, as soon as the bridge answers. */
export function addGroupListeners(startListening: StartListening): void {
    startListening({
        actionCreator: pollSucceeded,
        effect: (_action, { dispatch }) =>
            dispatch(undoFailedMoves()).catch(ignoreAppErrors),
    })
}
