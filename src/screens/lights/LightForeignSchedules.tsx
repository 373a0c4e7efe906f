import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { ForeignScheduleList } from '../../components/foreignSchedules/ForeignScheduleList'
import { useAppSelector } from '../../context/RuntimeProvider'
import { targetLights } from '../../domain/lights/target'
import {
    lightIdsOfRequest,
    lightRequestOf,
} from '../../domain/plan/foreignEntries'
import { MINUTE } from '../../domain/time/time'
import { useBridgeNow } from '../../hooks/useBridgeNow'
import { selectPlanInput } from '../../store/features/plan/input'

/** The schedules of other apps and phones that are known to act on a light. */
export function LightForeignSchedules({
    lightId,
}: Readonly<{ lightId: string }>): ReactElement {
    const { t } = useTranslation()
    const now = useBridgeNow(MINUTE)
    const input = { ...useAppSelector(selectPlanInput), now }
    const official = input.official.filter(({ target }) =>
        targetLights(target, input.layout).some(({ id }) => id === lightId),
    )
    const foreign = input.foreign.filter((automation) => {
        const request = lightRequestOf(automation)
        return request && lightIdsOfRequest(request, input).includes(lightId)
    })
    return (
        <ForeignScheduleList
            title={t('light.foreignSchedules')}
            official={official}
            foreign={foreign}
        />
    )
}
