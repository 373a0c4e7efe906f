import type { Subscribe, Unsubscribe } from '../../services/subscription'
import type { AppThunk } from '../types'

export interface MeterReading {
    levelDb: number
    isBeat: boolean
}

/** Carries twenty readings a second to the screen, past the store, so that nothing renders for them. */
export interface Meter {
    report: (reading: MeterReading) => void
    subscribe: Subscribe<MeterReading>
}

export function createMeter(): Meter {
    const listeners = new Set<(reading: MeterReading) => void>()
    return {
        report(reading) {
            for (const listener of listeners) listener(reading)
        },
        subscribe(listener) {
            listeners.add(listener)
            return () => listeners.delete(listener)
        },
    }
}

export function followMeter(
    listener: (reading: MeterReading) => void,
): AppThunk<Unsubscribe> {
    return (_dispatch, _getState, { meter }) => meter.subscribe(listener)
}
