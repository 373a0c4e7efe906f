import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { useAppSelector } from '../../context/RuntimeProvider'
import { useRun } from '../../hooks/useRun'
import {
    selectEffectGroup,
    selectRunningSession,
} from '../../store/features/effects/selectors'
import { stopEffect } from '../../store/features/effects/session'
import { Notice } from '../controls/Notice'

/** Says which effect is playing, if any, and offers Stop. */
export function PlayingEffectNotice(): ReactElement | null {
    const { t } = useTranslation()
    const run = useRun()
    const effect = useAppSelector(selectRunningSession)?.effect
    const group = useAppSelector(
        (state) => effect && selectEffectGroup(state, effect),
    )
    if (!effect) return null

    return (
        <Notice
            icon="play-circle-outline"
            text={
                group
                    ? t(`effects.${effect}.playingIn`, { group: group.name })
                    : t(`effects.${effect}.playing`)
            }
            action={{
                label: t('effects.stop'),
                onPress: () => void run(stopEffect()),
            }}
        />
    )
}
