import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { Placeholder } from '../layout/Placeholder'
import { Screen } from './Screen'

/** Stands for the screen of something that has been deleted. */
export function GoneScreen(): ReactElement {
    const { t } = useTranslation()
    return (
        <Screen title="">
            <Placeholder
                icon="help"
                title={t('common.goneTitle')}
                text={t('common.goneText')}
            />
        </Screen>
    )
}
