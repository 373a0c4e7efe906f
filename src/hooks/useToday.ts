import { useAppSelector } from '../context/RuntimeProvider'
import { MINUTE } from '../domain/time/time'
import { wallTimeAt } from '../domain/time/wallTime'
import { selectZone } from '../store/core/bridgeResources/calendar'
import { useBridgeNow } from './useBridgeNow'

/** Today's date on the bridge's clock. */
export function useToday(): string {
    return wallTimeAt(useBridgeNow(MINUTE), useAppSelector(selectZone)).date
}
