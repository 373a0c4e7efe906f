import type { Emitter } from '../../../services/emitter'
import type { Unsubscribe } from '../../../services/subscription'
import type { AppThunk } from '../../types'

export interface MeterReading {
    levelDb: number
    isBeat: boolean
}

/** Carries twenty readings a second to the screen, past the store, so that nothing renders for them. */
export type Meter = Emitter<MeterReading>

export function followMeter(
    listener: (reading: MeterReading) => void,
): AppThunk<Unsubscribe> {
    return (_dispatch, _getState, { meter }) => meter.subscribe(listener)
}
