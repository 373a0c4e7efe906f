import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { Placeholder } from '../layout/Placeholder'
import { Screen } from './Screen'

/** Shown in place of a detail screen whose light or group no longer exists. */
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
