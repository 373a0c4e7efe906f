import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { ThemeProvider, useTheme } from 'react-native-paper'
import { useAppSelector } from '../../context/RuntimeProvider'
import type { Target } from '../../domain/lights/target'
import { selectSleepTimer } from '../../store/features/schedules/sleepTimer'
import { Panel } from '../layout/Panel'
import { Row } from '../layout/Row'
import { SleepTimerButton } from '../sleepTimer/SleepTimerButton'
import { SleepTimerCountdown } from '../sleepTimer/SleepTimerCountdown'
import type { Glow } from './useGlow'

interface Props {
    target: Target
}

/** Only the colour of icons is replaced, since the button's dialog inherits the theme. */
export function SleepTimerButtonOnGlow({
    target,
    glow,
}: Readonly<Props & { glow: Glow }>): ReactElement {
    const theme = useTheme()
    const onSurfaceVariant = glow.text ?? theme.colors.onSurfaceVariant
    return (
        <ThemeProvider
            theme={{ ...theme, colors: { ...theme.colors, onSurfaceVariant } }}
        >
            <SleepTimerButton target={target} />
        </ThemeProvider>
    )
}

/** The countdown at the foot of a row or a card, while a sleep timer runs. */
export function SleepTimerFooter({
    target,
}: Readonly<Props>): ReactElement | null {
    const timer = useAppSelector((state) => selectSleepTimer(state, target))
    if (!timer) return null

    return (
        <View style={styles.footer}>
            <SleepTimerCountdown target={target} />
        </View>
    )
}

export function SleepTimerPanel({ target }: Readonly<Props>): ReactElement {
    const { t } = useTranslation()
    return (
        <Panel>
            <Row
                title={t('schedules.sleep.title')}
                detail={t('lights.sleepTimerHint')}
                controls={<SleepTimerButton target={target} />}
            />
            <SleepTimerFooter target={target} />
        </Panel>
    )
}

const styles = StyleSheet.create({
    footer: { padding: 6, paddingTop: 0 },
})
