import { useEffect, useState, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { AppButton } from '../../components/controls/AppButton'
import { useAppSelector } from '../../context/RuntimeProvider'
import type { LightAction } from '../../domain/presets/action'
import { useRun } from '../../hooks/useRun'
import { selectIsReadOnly } from '../../store/core/connection/selectors'
import {
    PREVIEW_SEC,
    previewSunrise,
} from '../../store/features/sunrisePreview/preview'

/** Plays the sunrise on the lights, until it ends, is stopped, or the editor closes. */
export function SunrisePreview({
    action,
}: Readonly<{ action: LightAction }>): ReactElement {
    const { t } = useTranslation()
    const run = useRun()
    const isReadOnly = useAppSelector(selectIsReadOnly)
    const [playing, setPlaying] = useState<AbortController | null>(null)
    useEffect(() => () => playing?.abort(), [playing])

    async function play(): Promise<void> {
        const controller = new AbortController()
        setPlaying(controller)
        await run(previewSunrise(action, controller.signal))
        setPlaying(null)
    }

    return (
        <AppButton
            mode="contained-tonal"
            icon={playing ? 'stop' : 'play'}
            disabled={isReadOnly}
            onPress={() => {
                if (playing) playing.abort()
                else void play()
            }}
        >
            {playing
                ? t('schedules.fade.stopPreview')
                : t('schedules.fade.preview', { seconds: PREVIEW_SEC })}
        </AppButton>
    )
}
