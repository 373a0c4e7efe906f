import { useState, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { AppButton } from '../../components/AppButton'
import { Notice } from '../../components/layout/Notice'
import {
    useAppDispatch,
    useAppSelector,
    useServices,
} from '../../context/RuntimeProvider'
import { ignoreProblems, problemOf, type Problem } from '../../domain/problem'
import type { Product } from '../../domain/product'
import { selectIsReadOnly } from '../../store/connection/selectors'
import { startEffect, stopEffect } from '../../store/effects/show'

/** Start or Stop, and whatever stands in the way of a start. */
export function StartButton({
    effect,
    isRunning,
}: Readonly<{ effect: Product; isRunning: boolean }>): ReactElement {
    const { t } = useTranslation()
    const { lifecycle } = useServices()
    const dispatch = useAppDispatch()
    const isReadOnly = useAppSelector(selectIsReadOnly)
    const [busyWith, setBusyWith] = useState<'start' | 'stop' | null>(null)
    const [problem, setProblem] = useState<Problem | null>(null)
    const name = t(`effects.${effect}.title`)
    const verb = busyWith ?? (isRunning ? 'stop' : 'start')

    async function startOrStop(): Promise<void> {
        setBusyWith(verb)
        // A stop that fails is shown as an interruption.
        const work = isRunning
            ? dispatch(stopEffect()).catch(ignoreProblems)
            : dispatch(startEffect(effect))
        setProblem(await work.then(() => null, problemOf))
        setBusyWith(null)
    }

    const openSettings = {
        label: t('common.openSettings'),
        onPress: () => void lifecycle.openSystemSettings(),
    }
    return (
        <>
            {problem && (
                <Notice
                    tone="problem"
                    text={t(`problem.${problem}`)}
                    action={
                        problem === 'noMicrophone' ? openSettings : undefined
                    }
                />
            )}
            <AppButton
                mode="contained"
                icon={verb === 'stop' ? 'stop' : 'play'}
                accessibilityLabel={t(`effects.${verb}Named`, { name })}
                disabled={isReadOnly}
                loading={busyWith !== null}
                onPress={() => void startOrStop()}
            >
                {t(`effects.${verb}`)}
            </AppButton>
        </>
    )
}
