import { minBy } from 'es-toolkit'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, useWindowDimensions, View } from 'react-native'
import { Text, useTheme } from 'react-native-paper'
import { AppButton } from '../../components/controls/AppButton'
import { Panel } from '../../components/layout/Panel'
import { describeAction } from '../../components/light/describe'
import { useLiveLights } from '../../components/light/useLiveLights'
import { useFormats } from '../../hooks/useFormats'
import { useBridgeNow } from '../../hooks/useBridgeNow'
import { useAppSelector } from '../../context/RuntimeProvider'
import { GAP } from '../../context/theme'
import { isLit } from '../../domain/lights/light'
import { selectLayout } from '../../store/core/home/selectors'
import { selectPresets } from '../../store/core/userData/selectors'
import { selectScheduleViews } from '../../store/features/schedules/selectors'

/** If the text would get less width than this, the button moves below it. */
const MIN_TEXT_WIDTH = 130

export function SummaryCard(): ReactElement {
    const { t } = useTranslation()
    const { colors } = useTheme()
    const { fontScale } = useWindowDimensions()
    const all = useLiveLights('all')
    const count = all.lights.filter(isLit).length

    return (
        <Panel
            padded
            style={[styles.card, { backgroundColor: colors.primaryContainer }]}
        >
            <View
                style={[
                    styles.texts,
                    { flexBasis: MIN_TEXT_WIDTH * fontScale },
                ]}
            >
                <Text
                    variant="titleLarge"
                    style={{ color: colors.onPrimaryContainer }}
                >
                    {count === 0
                        ? t('lights.noneOn')
                        : t('lights.countOn', { count })}
                </Text>
                <NextUp />
            </View>
            <AppButton
                mode="contained"
                icon="power"
                disabled={all.isReadOnly}
                onPress={() => {
                    all.switchTo(false)
                }}
            >
                {t('lights.allOff')}
            </AppButton>
        </Panel>
    )
}

function NextUp(): ReactElement | null {
    const { t } = useTranslation()
    const { colors } = useTheme()
    const formats = useFormats()
    const now = useBridgeNow()
    const layout = useAppSelector(selectLayout)
    const presets = useAppSelector(selectPresets)
    const views = useAppSelector((state) => selectScheduleViews(state, now))
    const next = minBy(views, ({ firesAt }) => firesAt ?? Infinity)
    if (!next?.firesAt) return null

    return (
        <Text variant="bodyMedium" style={{ color: colors.onPrimaryContainer }}>
            {t('lights.next', {
                action: describeAction(
                    next.schedule.action,
                    presets,
                    layout,
                    t,
                ),
                span: formats.span(next.firesAt - now),
            })}
        </Text>
    )
}

const styles = StyleSheet.create({
    card: {
        flexDirection: 'row',
        flexWrap: 'wrap',
        alignItems: 'center',
        gap: GAP,
    },
    texts: { flexGrow: 1, flexShrink: 1, gap: 2 },
})
