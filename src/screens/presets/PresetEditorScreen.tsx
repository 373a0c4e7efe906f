import { useLocalSearchParams } from 'expo-router'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { ActivityIndicator } from 'react-native-paper'
import { Notice } from '../../components/controls/Notice'
import { Screen } from '../../components/screen/Screen'
import { isTransient } from '../../domain/common/appError'
import { LOOKS } from '../../domain/presets/looks'
import { useLoad } from '../../hooks/useLoad'
import {
    draftPreset,
    type DraftSource,
} from '../../store/features/presets/drafts'
import { PresetForm } from './PresetForm'

/** Prepares the draft, which for a scene takes a request, then shows the form. */
export function PresetEditorScreen(): ReactElement {
    const { t } = useTranslation()
    const source = useLocalSearchParams<DraftSource>()
    const { value: draft, errorCode, retry } = useLoad(draftPreset(source))
    const title = t(source.id === undefined ? 'presets.new' : 'presets.edit')

    if (draft) {
        const look = LOOKS.find(({ id }) => id === source.lookId)
        const name = look ? t(`presets.look.${look.id}`) : draft.name
        return <PresetForm title={title} draft={{ ...draft, name }} />
    }

    const retryAction = { label: t('common.retry'), onPress: retry }

    return (
        <Screen title={title}>
            {errorCode === null ? (
                <ActivityIndicator accessibilityLabel={t('common.loading')} />
            ) : (
                <Notice
                    tone="error"
                    text={t(`errorCode.${errorCode}`)}
                    action={isTransient(errorCode) ? retryAction : undefined}
                />
            )}
        </Screen>
    )
}
