import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { ProgressBar, Text, useTheme } from 'react-native-paper'
import { StatusNotices } from '../../components/connection/StatusNotices'
import { Muted } from '../../components/layout/Muted'
import { Notice } from '../../components/controls/Notice'
import { Panel } from '../../components/layout/Panel'
import { Screen } from '../../components/screen/Screen'
import { useAsk } from '../../components/controls/Questions'
import { useAppSelector } from '../../context/RuntimeProvider'
import { GUTTER } from '../../context/theme'
import { CAPACITY_KEYS } from '../../domain/sync/capacity'
import { useBusyRun } from '../../hooks/useRun'
import { selectCapacity } from '../../store/core/bridgeResources/selectors'
import {
    removeUnusedResources,
    selectUnusedResources,
} from '../../store/features/bridgeSpace/unusedResources'

const NEARLY_FULL = 0.9

export function BridgeSpaceScreen(): ReactElement {
    const { t } = useTranslation()
    const capacity = useAppSelector(selectCapacity)

    return (
        <Screen title={t('settings.space.title')}>
            <StatusNotices />
            <Muted variant="bodyLarge">{t('settings.space.intro')}</Muted>
            {capacity === null ? (
                <Notice text={t('settings.space.unread')} />
            ) : (
                <>
                    <Panel style={styles.gauges}>
                        {CAPACITY_KEYS.map((key) => (
                            <Gauge
                                key={key}
                                label={t(`settings.space.of.${key}`)}
                                {...capacity[key]}
                            />
                        ))}
                    </Panel>
                    <UnusedResources />
                </>
            )}
        </Screen>
    )
}

function Gauge({
    label,
    used,
    total,
}: Readonly<{ label: string; used: number; total: number }>): ReactElement {
    const { t } = useTranslation()
    const { colors } = useTheme()
    const share = Math.min(1, used / Math.max(1, total))

    return (
        <View accessible style={styles.gauge}>
            <View style={styles.labels}>
                <Text variant="bodyLarge">{label}</Text>
                <Muted>{t('settings.space.used', { used, total })}</Muted>
            </View>
            <View aria-hidden>
                <ProgressBar
                    progress={share}
                    color={share >= NEARLY_FULL ? colors.error : colors.primary}
                    style={styles.bar}
                />
            </View>
        </View>
    )
}

function UnusedResources(): ReactElement {
    const { t } = useTranslation()
    const ask = useAsk()
    const [run, isBusy] = useBusyRun()
    const count = useAppSelector(selectUnusedResources).flat().length

    async function askAndRemove(): Promise<void> {
        const isAgreed = await ask({
            title: t('settings.space.removeTitle'),
            text: t('settings.space.removeText'),
            yes: t('settings.space.removeYes'),
            isDestructive: true,
        })
        if (isAgreed) await run(removeUnusedResources())
    }

    if (count === 0) return <Muted>{t('settings.space.nothingUnused')}</Muted>
    return (
        <Notice
            icon="broom"
            text={t('settings.space.unused', { count })}
            action={{
                label: t('settings.space.cleanUp'),
                isBusy,
                onPress: () => void askAndRemove(),
            }}
        />
    )
}

const styles = StyleSheet.create({
    gauges: { gap: GUTTER, padding: GUTTER },
    gauge: { gap: 6 },
    labels: {
        flexDirection: 'row',
        flexWrap: 'wrap',
        alignItems: 'baseline',
        justifyContent: 'space-between',
    },
    bar: { height: 6, borderRadius: 3 },
})
