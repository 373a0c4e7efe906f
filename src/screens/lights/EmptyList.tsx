import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import { ActivityIndicator } from 'react-native-paper'
import { Placeholder } from '../../components/layout/Placeholder'
import { useAppSelector } from '../../context/RuntimeProvider'
import { selectIsReadOnly } from '../../store/core/connection/selectors'
import { selectHasReadHome } from '../../store/core/home/selectors'

/** A home that has lights lists none only when the search finds none. */
export function EmptyList({
    hasLights,
}: Readonly<{ hasLights: boolean }>): ReactElement | null {
    const { t } = useTranslation()
    const hasRead = useAppSelector(selectHasReadHome)
    const isReadOnly = useAppSelector(selectIsReadOnly)

    if (hasLights)
        return (
            <Placeholder
                icon="magnify"
                title={t('presets.noMatchTitle')}
                text={t('lights.noMatchText')}
            />
        )
    if (hasRead)
        return (
            <Placeholder
                icon="lightbulb-outline"
                title={t('lights.emptyTitle')}
                text={t('lights.emptyText')}
            />
        )
    return isReadOnly ? null : (
        <ActivityIndicator
            accessibilityLabel={t('common.loading')}
            style={styles.loading}
        />
    )
}

const styles = StyleSheet.create({
    loading: { marginTop: 64 },
})
