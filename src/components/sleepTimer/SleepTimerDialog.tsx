import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import {
    SLEEP_MINUTES,
    type SleepTimerLength,
} from '../../domain/schedules/sleepTimer'
import { AppButton } from '../controls/AppButton'
import { AppDialog } from '../controls/AppDialog'
import { Heading } from '../layout/Heading'
import { Wrap } from '../layout/Wrap'

const STYLES = ['off', 'fade'] as const

interface Props {
    title: string
    onChoose: (length: SleepTimerLength) => void
    onDismiss: () => void
}

/** Calls `onDismiss` after a choice too. */
export function SleepTimerDialog({
    title,
    onChoose,
    onDismiss,
}: Readonly<Props>): ReactElement {
    const { t } = useTranslation()
    return (
        <AppDialog title={title} onDismiss={onDismiss}>
            {STYLES.map((style) => (
                <View key={style} style={styles.section}>
                    <Heading>{t(`schedules.sleep.heading.${style}`)}</Heading>
                    <Wrap>
                        {SLEEP_MINUTES.map((minutes) => (
                            <View key={minutes} style={styles.choice}>
                                <AppButton
                                    compact
                                    mode="contained-tonal"
                                    accessibilityLabel={t(
                                        `schedules.sleep.choice.${style}`,
                                        { minutes },
                                    )}
                                    onPress={() => {
                                        onDismiss()
                                        onChoose({
                                            minutes,
                                            fades: style === 'fade',
                                        })
                                    }}
                                >
                                    {t('time.minutes', { minutes })}
                                </AppButton>
                            </View>
                        ))}
                    </Wrap>
                </View>
            ))}
        </AppDialog>
    )
}

const styles = StyleSheet.create({
    section: { gap: 8, marginBottom: 8 },
    choice: { flexGrow: 1, minWidth: '30%' },
})
