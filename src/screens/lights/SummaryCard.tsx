import { useRouter } from 'expo-router'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, useWindowDimensions, View } from 'react-native'
import { Icon, Text, TouchableRipple, useTheme } from 'react-native-paper'
import { Muted } from '../../components/layout/Muted'
import { Panel } from '../../components/layout/Panel'
import { useAppSelector } from '../../context/RuntimeProvider'
import { GAP, GUTTER } from '../../context/theme'
import { isLit } from '../../domain/lights/light'
import { nextChange, type NextChange } from '../../domain/plan/plan'
import { MINUTE } from '../../domain/time/time'
import { singleTap } from '../../hooks/singleTap'
import { useBridgeNow } from '../../hooks/useBridgeNow'
import { useFormats } from '../../hooks/useFormats'
import { selectConfirmedPlan } from '../../store/features/plan/selectors'
import { selectHomeWithFadeOuts } from '../../store/features/schedules/fadeOutsSlice'
import { AllOffButton } from './AllOffButton'
import { useDescribeFiring } from './useDescribeFiring'

/** If the text would get less width than this, the button moves below it. */
const MIN_TEXT_WIDTH = 130

/** How many lights are on, and what comes next. It leads to Today. */
export function SummaryCard(): ReactElement {
    const { t } = useTranslation()
    const { colors } = useTheme()
    const router = useRouter()
    const { fontScale } = useWindowDimensions()
    const count = useAppSelector(
        (state) =>
            Object.values(selectHomeWithFadeOuts(state).lights).filter(isLit)
                .length,
    )

    return (
        <Panel style={styles.card}>
            <TouchableRipple
                role="button"
                accessibilityHint={t('plan.open')}
                style={[styles.link, { flexBasis: MIN_TEXT_WIDTH * fontScale }]}
                onPress={singleTap(() => {
                    router.push('/today')
                })}
            >
                <View>
                    <Text variant="titleLarge">
                        {count === 0
                            ? t('lights.noneOn')
                            : t('lights.countOn', { count })}
                    </Text>
                    <View style={styles.next}>
                        <NextUp />
                        <Icon
                            source="chevron-right"
                            size={20}
                            color={colors.onSurfaceVariant}
                        />
                    </View>
                </View>
            </TouchableRipple>
            <View style={styles.button}>
                <AllOffButton />
            </View>
        </Panel>
    )
}

function NextUp(): ReactElement {
    const { t } = useTranslation()
    const formats = useFormats()
    const describeFiring = useDescribeFiring()
    const now = useBridgeNow()
    const minute = useBridgeNow(MINUTE)
    const next = nextChange(
        useAppSelector((state) => selectConfirmedPlan(state, minute)),
        now,
    )

    function describe({
        entry: { source, target },
        at,
        isEnd,
    }: NextChange): string {
        if (isEnd && target)
            return describeFiring({ kind: 'off', target }, at - now)
        return source.kind === 'schedule'
            ? describeFiring(source.schedule.action, at - now)
            : t('away.next', { span: formats.span(at - now) })
    }

    return (
        <Muted style={styles.nextText}>
            {next ? describe(next) : t('plan.open')}
        </Muted>
    )
}

const styles = StyleSheet.create({
    card: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center' },
    link: {
        flexGrow: 1,
        flexShrink: 1,
        paddingVertical: GAP,
        paddingLeft: GUTTER,
    },
    next: { flexDirection: 'row', alignItems: 'center' },
    nextText: { flexShrink: 1 },
    button: { padding: GAP },
})
