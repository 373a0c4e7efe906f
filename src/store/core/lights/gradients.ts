import { planGradient } from '../../../bridge/commands/patches'
import { AppError } from '../../../domain/common/appError'
import type { Xy } from '../../../domain/lights/light'
import type { AppThunk } from '../../types'
import { selectLight } from '../home/selectors'
import { selectV2Light } from '../v2/selectors'
import { sendCommands } from './commands'

/** Sets the colours along a gradient light, and switches it on. It may be called for each step of a drag. */
export function setGradient(lightId: string, colors: Xy[]): AppThunk {
    return (dispatch, getState, { dragThrottle }) =>
        dragThrottle.run(`gradient ${lightId}`, async () => {
            const light = selectLight(getState(), lightId)
            const v2Light = selectV2Light(getState(), lightId)
            if (!light || !v2Light) throw new AppError('missing')
            await dispatch(sendCommands([planGradient(light, v2Light, colors)]))
        })
}
