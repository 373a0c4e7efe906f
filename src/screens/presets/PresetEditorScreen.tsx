import { useLocalSearchParams } from 'expo-router'
import { useEffect, useState, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { ActivityIndicator } from 'react-native-paper'
import { Notice } from '../../components/controls/Notice'
import { Screen } from '../../components/screen/Screen'
import { useAppDispatch } from '../../context/RuntimeProvider'
import {
    errorCodeOf,
    isTransient,
    type ErrorCode,
} from '../../domain/common/appError'
import { LOOKS } from '../../domain/presets/looks'
import type { Preset } from '../../domain/presets/preset'
import {
    draftPreset,
    type DraftSource,
} from '../../store/features/presets/drafts'
import { PresetForm } from './PresetForm'

/** Prepares the draft, which for a scene takes a request, then shows the form. */
export function PresetEditorScreen(): ReactElement {
    const { t } = useTranslation()
    const dispatch = useAppDispatch()
    const [source] = useState(useLocalSearchParams<DraftSource>())
    const [draft, setDraft] = useState<Preset | null>(null)
    const [errorCode, setErrorCode] = useState<ErrorCode | null>(null)
    const title = t(source.id === undefined ? 'presets.new' : 'presets.edit')

    useEffect(() => {
        if (errorCode !== null) return
        dispatch(draftPreset(source)).then(setDraft, (error: unknown) => {
            setErrorCode(errorCodeOf(error))
        })
    }, [source, errorCode, dispatch])

    if (draft) {
        const look = LOOKS.find(({ id }) => id === source.lookId)
        const name = look ? t(`presets.look.${look.id}`) : draft.name
        return <PresetForm title={title} draft={{ ...draft, name }} />
    }

    const retry = {
        label: t('common.retry'),
        onPress: () => {
            setErrorCode(null)
        },
    }
    return (
        <Screen title={title}>
            {errorCode === null ? (
                <ActivityIndicator accessibilityLabel={t('common.loading')} />
            ) : (
                <Notice
                    tone="error"
                    text={t(`errorCode.${errorCode}`)}
                    action={isTransient(errorCode) ? retry : undefined}
                />
            )}
        </Screen>
    )
}
