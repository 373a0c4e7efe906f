import { ignoreAppErrors } from '../../../domain/common/appError'
import { pollSucceeded } from '../../core/home/actions'
import type { StartListening } from '../../types'
import { finishBridgeChange } from './changeBridge'

export function addBridgeChangeListeners(startListening: StartListening): void {
    startListening({
        actionCreator: pollSucceeded,
        effect: (_action, { dispatch }) =>
            dispatch(finishBridgeChange()).catch(ignoreAppErrors),
    })
}
