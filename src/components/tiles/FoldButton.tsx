import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import { AppButton } from '../controls/AppButton'
import { LEFTOVERS_SECTION } from './sections'

interface Props {
    sectionKey: string
    count: number
    isOpen: boolean
    onPress: () => void
}

/** Shows a section's hidden tiles or leftover scenes, and folds them away again. */
export function FoldButton({
    sectionKey,
    count,
    isOpen,
    onPress,
}: Readonly<Props>): ReactElement {
    const { t } = useTranslation()
    const kind = sectionKey === LEFTOVERS_SECTION ? 'Scenes' : 'Hidden'
    return (
        <AppButton
            icon={isOpen ? 'chevron-up' : 'chevron-down'}
            style={styles.button}
            onPress={onPress}
        >
            {t(isOpen ? `presets.hide${kind}` : `presets.show${kind}`, {
                count,
            })}
        </AppButton>
    )
}

const styles = StyleSheet.create({
    button: { alignSelf: 'flex-start' },
})
