import { useEffect, useEffectEvent, useState, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { Text } from 'react-native-paper'
import { PAIRING_WINDOW_MS } from '../../bridge/connection/linkButton'
import { AppButton } from '../../components/controls/AppButton'
import { BridgeDrawing } from '../../components/controls/BridgeDrawing'
import { CountdownRing } from '../../components/controls/CountdownRing'
import { Notice } from '../../components/controls/Notice'
import { Muted } from '../../components/layout/Muted'
import { useAppDispatch } from '../../context/RuntimeProvider'
import { GUTTER } from '../../context/theme'
import { errorCodeOf, type ErrorCode } from '../../domain/common/appError'
import type { FoundBridge } from '../../domain/connection/bridge'
import type { Preview } from '../../domain/snapshot/preview'
import { SECOND } from '../../domain/time/time'
import { useBridgeNow } from '../../hooks/useBridgeNow'
import { pairBridge } from '../../store/features/pairing/pairing'
import { useBackButton } from './useBackButton'

interface Props {
    bridge: FoundBridge
    /** With a preview if this is another bridge than the paired one. */
    onPaired: (preview: Preview | null) => void
    onCancel: () => void
}

export function LinkButtonStep({
    bridge,
    onPaired,
    onCancel,
}: Readonly<Props>): ReactElement {
    const { t } = useTranslation()
    const dispatch = useAppDispatch()
    const [errorCode, setErrorCode] = useState<ErrorCode | null>(null)
    const finish = useEffectEvent(onPaired)
    useBackButton(onCancel)

    useEffect(() => {
        if (errorCode !== null) return

        const pairing = new AbortController()
        dispatch(pairBridge(bridge, pairing.signal)).then(
            (preview) => {
                if (!pairing.signal.aborted) finish(preview)
            },
            (error: unknown) => {
                setErrorCode(errorCodeOf(error))
            },
        )
        return () => {
            pairing.abort()
        }
    }, [bridge, errorCode, dispatch])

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
                {errorCode === null ? (
                    <Countdown />
                ) : (
                    <BridgeDrawing size={140} />
                )}
            </View>
            {errorCode !== null && (
                <>
                    <Notice tone="error" text={t(`errorCode.${errorCode}`)} />
                    <AppButton
                        mode="contained"
                        onPress={() => {
                            setErrorCode(null)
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
    const now = useBridgeNow()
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
