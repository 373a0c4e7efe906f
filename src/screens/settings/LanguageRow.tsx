import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { ChoiceDialog } from '../../components/ChoiceDialog'
import { Row } from '../../components/layout/Row'
import { useDisclosure } from '../../components/useDisclosure'
import { useRun } from '../../components/useRun'
import { useAppSelector } from '../../context/RuntimeProvider'
import { LANGUAGES, type LanguageChoice } from '../../i18n/languages'
import { saveEdit } from '../../store/persistence/savedData'
import { languageChosen } from '../../store/preferences/preferencesSlice'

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
