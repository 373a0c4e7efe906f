import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { ChoiceDialog } from '../../components/controls/ChoiceDialog'
import { Row } from '../../components/layout/Row'
import { useAppSelector } from '../../context/RuntimeProvider'
import { useDisclosure } from '../../hooks/useDisclosure'
import { useRun } from '../../hooks/useRun'
import { LANGUAGES, type LanguageChoice } from '../../i18n/languages'
import { languageChosen } from '../../store/core/preferences/preferencesSlice'
import { saveEdit } from '../../store/core/userData/saveEdit'

const CHOICES: LanguageChoice[] = ['system', ...LANGUAGES]

export function LanguageRow(): ReactElement {
    const { t } = useTranslation()
    const run = useRun()
    const dialog = useDisclosure()
    const language = useAppSelector((state) => state.saved.preferences.language)

    return (
        <>
            <Row
                title={t('settings.language')}
                detail={t(`settings.languages.${language}`)}
                leading="translate"
                onPress={dialog.open}
            />
            {dialog.isOpen && (
                <ChoiceDialog
                    title={t('settings.language')}
                    choices={CHOICES.map((value) => ({
                        value,
                        label: t(`settings.languages.${value}`),
                    }))}
                    selected={language}
                    onChoose={(choice) =>
                        void run(saveEdit(languageChosen(choice)))
                    }
                    onDismiss={dialog.close}
                />
            )}
        </>
    )
}
