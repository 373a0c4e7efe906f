import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { useTheme } from 'react-native-paper'
import type { AppThunk } from '../../store/types'
import { AppButton } from './AppButton'
import { useLeave } from '../../hooks/useLeave'
import { useAsk, type Question } from './Questions'
import { useBusyRun } from '../../hooks/useRun'

export type DeleteQuestion = Pick<Question, 'title' | 'text'> &
    Partial<Question>

interface Props {
    label: string
    /** A thunk, where the question depends on a fresh reading of the bridge. */
    question: DeleteQuestion | AppThunk<Promise<DeleteQuestion>>
    deletion: AppThunk
    disabled?: boolean
}

/** Asks for confirmation, runs the deletion, and leaves the screen. */
export function DeleteButton({
    label,
    question,
    deletion,
    disabled,
}: Readonly<Props>): ReactElement {
    const { t } = useTranslation()
    const { colors } = useTheme()
    const ask = useAsk()
    const leave = useLeave()
    const [run, isBusy] = useBusyRun()

    async function askAndDelete(): Promise<void> {
        const wording =
            typeof question === 'function'
                ? (await run(question))?.value
                : question
        if (!wording) return

        const isAgreed = await ask({
            yes: t('common.delete'),
            isDestructive: true,
            ...wording,
        })
        if (isAgreed && (await run(deletion))) leave()
    }

    return (
        <AppButton
            icon="delete-outline"
            textColor={colors.error}
            disabled={disabled}
            loading={isBusy}
            onPress={() => void askAndDelete()}
        >
            {label}
        </AppButton>
    )
}
