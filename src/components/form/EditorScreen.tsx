import { usePreventRemove } from 'expo-router'
import { useState, type ReactElement, type ReactNode } from 'react'
import {
    useFormState,
    type FieldValues,
    type UseFormReturn,
} from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { Keyboard, StyleSheet, View } from 'react-native'
import { GAP, MAX_HEADER_SCALE } from '../../context/theme'
import { hideToast, showToast } from '../../hooks/toast'
import { AllowLeavingContext, useLeave } from '../../hooks/useLeave'
import { AppButton } from '../controls/AppButton'
import { Screen } from '../screen/Screen'
import { useAskToDiscard } from './useAskToDiscard'

interface Props<Values extends FieldValues> {
    title: string
    form: UseFormReturn<Values>
    /** The editor closes unless this resolves to null. */
    onSave: (values: Values) => Promise<object | null>
    children: ReactNode
}

/**
 * A form with Save in its header, which asks before unsaved edits are dropped. During a
 * save it takes no edits and stays open, so that a failure loses nothing.
 */
export function EditorScreen<Values extends FieldValues>({
    title,
    form,
    onSave,
    children,
}: Readonly<Props<Values>>): ReactElement {
    const { t } = useTranslation()
    const leave = useLeave()
    const askToDiscard = useAskToDiscard()
    const { isDirty, isSubmitting } = useFormState({ control: form.control })
    const [canLeave, setCanLeave] = useState(false)

    async function confirmLeaving(proceed: () => void): Promise<void> {
        if (!(await askToDiscard())) return
        setCanLeave(true)
        proceed()
    }

    const stopPreventing = usePreventRemove(
        (isDirty || isSubmitting) && !canLeave,
        ({ repeat }) => {
            if (isSubmitting) showToast('error', t('common.stillSaving'))
            else void confirmLeaving(repeat)
        },
    )

    function allowLeaving(): void {
        setCanLeave(true)
        stopPreventing()
    }

    async function save(values: Values): Promise<void> {
        // The "Not saved" toast of an earlier attempt may still be visible.
        hideToast()
        Keyboard.dismiss()
        if ((await onSave(values)) === null) return
        // So may the "Still saving" toast by now.
        hideToast()
        allowLeaving()
        leave()
    }

    // The invalid field may be scrolled out of view.
    function showInvalidToast(): void {
        showToast('error', t('common.checkFields'))
    }

    return (
        <Screen
            title={title}
            actions={
                <AppButton
                    loading={isSubmitting}
                    maxFontSizeMultiplier={MAX_HEADER_SCALE}
                    onPress={() =>
                        void form.handleSubmit(save, showInvalidToast)()
                    }
                >
                    {t('common.save')}
                </AppButton>
            }
        >
            <AllowLeavingContext value={allowLeaving}>
                <View
                    pointerEvents={isSubmitting ? 'none' : 'auto'}
                    style={styles.fields}
                >
                    {children}
                </View>
            </AllowLeavingContext>
        </Screen>
    )
}

const styles = StyleSheet.create({
    fields: { gap: GAP },
})
