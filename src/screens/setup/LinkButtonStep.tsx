import { useEffect, useEffectEvent, useState, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { Text } from 'react-native-paper'
import { AppButton } from '../../components/AppButton'
import { BridgeDrawing } from '../../components/BridgeDrawing'
import { CountdownRing } from '../../components/CountdownRing'
import { Muted } from '../../components/layout/Muted'
import { Notice } from '../../components/layout/Notice'
import { useHomeNow } from '../../components/useHomeNow'
import { useAppDispatch } from '../../context/RuntimeProvider'
import { GUTTER } from '../../context/theme'
import { PAIRING_WINDOW_MS } from '../../bridge/pairing'
import type { FoundBridge } from '../../domain/bridge'
import { problemOf, type Problem } from '../../domain/problem'
import { SECOND } from '../../domain/time'
import { pairBridge } from '../../store/connection/pairing'
import { useBackButton } from './useBackButton'

interface Props {
    bridge: FoundBridge
    onPaired: () => void
    onCancel: () => void
}

export function LinkButtonStep({
    bridge,
    onPaired,
    onCancel,
}: Readonly<Props>): ReactElement {
    const { t } = useTranslation()
    const dispatch = useAppDispatch()
    const [problem, setProblem] = useState<Problem | null>(null)
    const finish = useEffectEvent(onPaired)
    useBackButton(onCancel)

    useEffect(() => {
        if (problem !== null) return

        const pairing = new AbortController()
        dispatch(pairBridge(bridge, pairing.signal)).then(
            () => {
                if (!pairing.signal.aborted) finish()
            },
            (error: unknown) => {
                setProblem(problemOf(error))
            },
        )
        return () => {
            pairing.abort()
        }
    }, [bridge, problem, dispatch])

    return (
        <>
            <View style={styles.instruction}>
                <Text
                    variant="headlineSmall"
                    role="heading"
                    style={styles.centred}
                >
                    {t('setup.pressButton')}
                </Text>
                <Muted style={styles.centred}>
                    {t('setup.whichButton', { name: bridge.name })}
                </Muted>
                {problem === null ? (
                    <Countdown />
                ) : (
                    <BridgeDrawing size={140} />
                )}
            </View>
            {problem !== null && (
                <>
                    <Notice tone="problem" text={t(`problem.${problem}`)} />
                    <AppButton
                        mode="contained"
                        onPress={() => {
                            setProblem(null)
                        }}
                    >
                        {t('common.retry')}
                    </AppButton>
                </>
            )}
            <AppButton onPress={onCancel}>{t('common.cancel')}</AppButton>
        </>
    )
}

function Countdown(): ReactElement {
    const { t } = useTranslation()
    const now = useHomeNow()
    const [endsAt] = useState(now + PAIRING_WINDOW_MS)
    const leftSec = Math.max(0, (endsAt - now) / SECOND)

    return (
        <>
            <CountdownRing
                totalSec={PAIRING_WINDOW_MS / SECOND}
                leftSec={leftSec}
                size={232}
            >
                <BridgeDrawing size={140} />
            </CountdownRing>
            <Muted>{t('setup.secondsLeft', { seconds: leftSec })}</Muted>
        </>
    )
}

const styles = StyleSheet.create({
    instruction: { alignItems: 'center', gap: GUTTER, paddingVertical: GUTTER },
    centred: { textAlign: 'center' },
})
