import type { Emitter } from '../../../services/emitter'
import type { Unsubscribe } from '../../../services/subscription'
import type { AppThunk } from '../../types'

export interface MeterReading {
    levelDb: number
    isBeat: boolean
}

/** Sends twenty readings a second to the screen. It bypasses Redux, so that they cause no renders. */
export type Meter = Emitter<MeterReading>

export function followMeter(
    listener: (reading: MeterReading) => void,
): AppThunk<Unsubscribe> {
    return (_dispatch, _getState, { meter }) => meter.subscribe(listener)
}
