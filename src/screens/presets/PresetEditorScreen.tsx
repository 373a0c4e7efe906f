import { useLocalSearchParams } from 'expo-router'
import { useEffect, useState, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { ActivityIndicator } from 'react-native-paper'
import { Notice } from '../../components/layout/Notice'
import { Screen } from '../../components/layout/Screen'
import { useAppDispatch } from '../../context/RuntimeProvider'
import type { Preset } from '../../domain/preset'
import { isPassing, problemOf, type Problem } from '../../domain/problem'
import { draftPreset, type DraftSource } from '../../store/presets/drafts'
import { PresetForm } from './PresetForm'

/** Prepares the draft, which for a scene takes a request, then shows the form. */
export function PresetEditorScreen(): ReactElement {
    const { t } = useTranslation()
    const dispatch = useAppDispatch()
    const [source] = useState(useLocalSearchParams<DraftSource>())
    const [draft, setDraft] = useState<Preset | null>(null)
    const [problem, setProblem] = useState<Problem | null>(null)
    const title = t(source.id === undefined ? 'presets.new' : 'presets.edit')

    useEffect(() => {
        if (problem !== null) return
        dispatch(draftPreset(source)).then(setDraft, (error: unknown) => {
            setProblem(problemOf(error))
        })
    }, [source, problem, dispatch])

    if (draft) return <PresetForm title={title} draft={draft} />

    const retry = {
        label: t('common.retry'),
        onPress: () => {
            setProblem(null)
        },
    }
    return (
        <Screen title={title}>
            {problem === null ? (
                <ActivityIndicator accessibilityLabel={t('common.loading')} />
            ) : (
                <Notice
                    tone="problem"
                    text={t(`problem.${problem}`)}
                    action={isPassing(problem) ? retry : undefined}
                />
            )}
        </Screen>
    )
}
