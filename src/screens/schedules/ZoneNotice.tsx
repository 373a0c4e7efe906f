import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { Notice } from '../../components/controls/Notice'
import { useBusyRun } from '../../hooks/useRun'
import { useAppSelector } from '../../context/RuntimeProvider'
import { selectLacksZone } from '../../store/core/bridgeResources/calendar'
import { giveBridgeZone } from '../../store/features/schedules/manage'

/** Offers the phone's time zone to a bridge that has none. */
export function ZoneNotice(): ReactElement | null {
    const { t } = useTranslation()
    const [run, isBusy] = useBusyRun()
    const lacksZone = useAppSelector(selectLacksZone)
    const zone = useAppSelector((state) => state.phone.zone.name)
    if (!lacksZone) return null

    return (
        <Notice
            icon="web-clock"
            text={t('schedules.noZone')}
            action={{
                label: t('schedules.useZone', { zone }),
                isBusy,
                onPress: () => void run(giveBridgeZone()),
            }}
        />
    )
}
