import { isEqual } from 'es-toolkit'
import { useRouter } from 'expo-router'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { useAppSelector } from '../../context/RuntimeProvider'
import { MINUTE } from '../../domain/time/time'
import { showToast } from '../../hooks/toast'
import { useBridgeNow } from '../../hooks/useBridgeNow'
import { useFormats } from '../../hooks/useFormats'
import { useBusyRun } from '../../hooks/useRun'
import { useScheduleName } from '../../hooks/useScheduleName'
import { selectAway } from '../../store/core/userData/selectors'
import { endAway } from '../../store/features/away/manage'
import { selectAwayStatus } from '../../store/features/schedules/awayStatus'
import { rewriteItems } from '../../store/sync/syncBridge'
import { Notice } from '../controls/Notice'
import { listNames } from '../light/describe'

const ICON = 'bag-suitcase-outline'

interface Props {
    /** Set in Away's own editor, which needs no Edit button. */
    onEnded?: () => void
}

/** Says that Away is on or ahead, and until when, or what keeps it from the bridge. */
export function AwayNotice({ onEnded }: Readonly<Props>): ReactElement | null {
    const { t } = useTranslation()
    const router = useRouter()
    const formats = useFormats()
    const nameOf = useScheduleName()
    const [run, isBusy] = useBusyRun()
    const now = useBridgeNow(MINUTE)
    const away = useAppSelector(selectAway)
    const status = useAppSelector(
        (state) => selectAwayStatus(state, now),
        isEqual,
    )
    if (away === null || status.kind === 'over') return null

    const alarms = 'alarms' in status ? status.alarms : []
    const text = t(`away.status.${status.kind}`, {
        day: formats.day(away.firstDay),
        until: formats.calendarDate(away.lastDay),
        names: listNames(alarms.map(nameOf), t),
        reason: 'errorCode' in status ? t(`errorCode.${status.errorCode}`) : '',
    })
    if (status.kind === 'saving') return <Notice icon={ICON} text={text} />

    async function endNow(): Promise<void> {
        if (!(await run(endAway()))) return
        showToast('success', t('away.ended'))
        onEnded?.()
    }

    const edit = {
        label: t('common.edit'),
        onPress: () => {
            router.push('/away')
        },
    }
    const end = {
        label: t(status.kind === 'on' ? 'away.back' : 'away.callOff'),
        onPress: () => void endNow(),
    }
    if (status.kind === 'on' || status.kind === 'ahead')
        return (
            <Notice
                icon={ICON}
                text={text}
                action={end}
                secondAction={onEnded ? undefined : edit}
            />
        )

    const ids = [away, ...alarms].map(({ id }) => id)
    const retry = {
        label: t('common.retry'),
        isBusy,
        onPress: () => void run(rewriteItems(ids)),
    }
    return (
        <Notice
            tone="error"
            text={text}
            action={retry}
            secondAction={onEnded ? end : edit}
        />
    )
}
