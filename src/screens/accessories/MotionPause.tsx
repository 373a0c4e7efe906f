import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import { AppButton } from '../../components/controls/AppButton'
import { Heading } from '../../components/layout/Heading'
import { Wrap } from '../../components/layout/Wrap'
import type { AccessoryView } from '../../domain/accessories/accessoryView'
import {
    PAUSE_LENGTHS,
    type PauseLength,
} from '../../domain/accessories/motionPause'
import { MORNING_TIME } from '../../domain/accessories/setup'
import { useFormats } from '../../hooks/useFormats'
import { useBusyRun } from '../../hooks/useRun'
import {
    pauseMotion,
    resumeMotion,
} from '../../store/features/accessories/pause'

const ICONS: Record<PauseLength, string> = {
    hour: 'pause',
    morning: 'weather-sunset-up',
}

export function MotionPause({
    view: { accessory, state },
    disabled,
}: Readonly<{ view: AccessoryView; disabled: boolean }>): ReactElement {
    const { t } = useTranslation()
    const formats = useFormats()
    const [run, isBusy] = useBusyRun()

    if (state.pausedUntil !== null)
        return (
            <AppButton
                mode="contained"
                icon="play"
                disabled={disabled}
                loading={isBusy}
                onPress={() => void run(resumeMotion(accessory.id))}
            >
                {t('accessories.pause.resume')}
            </AppButton>
        )

    return (
        <>
            <Heading>{t('accessories.pause.title')}</Heading>
            <Wrap>
                {PAUSE_LENGTHS.map((length) => (
                    <AppButton
                        key={length}
                        mode="outlined"
                        icon={ICONS[length]}
                        disabled={disabled || isBusy}
                        style={styles.button}
                        onPress={() =>
                            void run(pauseMotion(accessory.id, length))
                        }
                    >
                        {t(`accessories.pause.${length}`, {
                            time: formats.time(MORNING_TIME),
                        })}
                    </AppButton>
                ))}
            </Wrap>
        </>
    )
}

const styles = StyleSheet.create({ button: { flexGrow: 1 } })
