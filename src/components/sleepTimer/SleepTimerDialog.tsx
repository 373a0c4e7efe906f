import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { SLEEP_MINUTES } from '../../domain/schedules/sleepTimer'
import { AppButton } from '../controls/AppButton'
import { AppDialog } from '../controls/AppDialog'
import { Wrap } from '../layout/Wrap'

interface Props {
    title: string
    onChoose: (minutes: number) => void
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
            <Wrap>
                {SLEEP_MINUTES.map((minutes) => (
                    <AppButton
                        key={minutes}
                        mode="contained-tonal"
                        accessibilityLabel={t('schedules.sleep.offIn', {
                            minutes,
                        })}
                        onPress={() => {
                            onDismiss()
                            onChoose(minutes)
                        }}
                    >
                        {t('time.minutes', { minutes })}
                    </AppButton>
                ))}
            </Wrap>
        </AppDialog>
    )
}
