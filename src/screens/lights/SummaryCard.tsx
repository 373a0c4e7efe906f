import { minBy } from 'es-toolkit'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, useWindowDimensions, View } from 'react-native'
import { Text } from 'react-native-paper'
import { Muted } from '../../components/layout/Muted'
import { Panel } from '../../components/layout/Panel'
import { useAppSelector } from '../../context/RuntimeProvider'
import { GAP } from '../../context/theme'
import { isLit } from '../../domain/lights/light'
import { useBridgeNow } from '../../hooks/useBridgeNow'
import { selectLights } from '../../store/core/home/selectors'
import { selectScheduleViews } from '../../store/features/schedules/selectors'
import { AllOffButton } from './AllOffButton'
import { useDescribeFiring } from './useDescribeFiring'

/** If the text would get less width than this, the button moves below it. */
const MIN_TEXT_WIDTH = 110

export function SummaryCard(): ReactElement {
    const { t } = useTranslation()
    const { fontScale } = useWindowDimensions()
    const count = useAppSelector(
        (state) => Object.values(selectLights(state)).filter(isLit).length,
    )

    return (
        <Panel padded style={styles.card}>
            <View
                style={[
                    styles.texts,
                    { flexBasis: MIN_TEXT_WIDTH * fontScale },
                ]}
            >
                <Text variant="titleLarge">
                    {count === 0
                        ? t('lights.noneOn')
                        : t('lights.countOn', { count })}
                </Text>
                <NextUp />
            </View>
            <AllOffButton />
        </Panel>
    )
}

function NextUp(): ReactElement | null {
    const now = useBridgeNow()
    const describeFiring = useDescribeFiring()
    const views = useAppSelector((state) => selectScheduleViews(state, now))
    const next = minBy(views, ({ firesAt }) => firesAt ?? Infinity)
    if (!next?.firesAt) return null

    return (
        <Muted>
            {describeFiring(next.schedule.action, next.firesAt - now)}
        </Muted>
    )
}

const styles = StyleSheet.create({
    card: {
        flexDirection: 'row',
        flexWrap: 'wrap',
        alignItems: 'center',
        paddingVertical: GAP,
        paddingRight: GAP,
    },
    texts: { flexGrow: 1, flexShrink: 1 },
})
