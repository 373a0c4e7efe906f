import { useTranslation } from 'react-i18next'
import { useAsk } from '../controls/Questions'

/** Asks whether unsaved edits may be dropped. */
export function useAskToDiscard(): () => Promise<boolean> {
    const { t } = useTranslation()
    const ask = useAsk()

    return () =>
        ask({
            title: t('common.discardTitle'),
            text: t('common.discardText'),
            yes: t('common.discard'),
            isDestructive: true,
        })
}
