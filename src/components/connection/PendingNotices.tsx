import { useRouter } from 'expo-router'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { useAppSelector } from '../../context/RuntimeProvider'
import { useBusyRun, useRun } from '../../hooks/useRun'
import {
    retryFailedGroups,
    selectAwaitedLights,
    selectDueGroups,
    skipFailedGroups,
} from '../../store/features/snapshot/pendingGroups'
import { Notice } from '../controls/Notice'

/** The banner for lights that have yet to join the bridge after a change of bridge. */
export function AwaitedLightsNotice(): ReactElement | null {
    const { t } = useTranslation()
    const router = useRouter()
    const lights = useAppSelector(selectAwaitedLights)
    if (!lights[0]) return null

    return (
        <Notice
            icon="timer-sand"
            text={t('backup.lights.awaited', {
                count: lights.length,
                name: lights[0].name,
            })}
            action={{
                label: t('backup.lights.review'),
                onPress: () => {
                    router.push('/set-up-again')
                },
            }}
        />
    )
}

/** The banner for groups of an import or a change of bridge that could not be created. */
export function FailedGroupsNotice(): ReactElement | null {
    const { t } = useTranslation()
    const run = useRun()
    const [runRetry, isBusy] = useBusyRun()
    const failed = useAppSelector(selectDueGroups).filter(
        ({ errorCode }) => errorCode !== null,
    )
    const [first] = failed
    if (!first?.errorCode) return null

    return (
        <Notice
            tone="error"
            text={t('backup.groups.failed', {
                count: failed.length,
                name: first.group.name,
                reason: t(`errorCode.${first.errorCode}`),
            })}
            secondAction={{
                label: t('backup.groups.skip'),
                onPress: () => void run(skipFailedGroups()),
            }}
            action={{
                label: t('common.retry'),
                isBusy,
                onPress: () => void runRetry(retryFailedGroups()),
            }}
        />
    )
}
