import { useTranslation } from 'react-i18next'
import { restorePurchases } from '../store/features/effects/purchases'
import { showToast } from './toast'
import { useBusyRun } from './useRun'

export function useRestorePurchases(): [
    restore: () => Promise<void>,
    isBusy: boolean,
] {
    const { t } = useTranslation()
    const [run, isBusy] = useBusyRun()

    async function restore(): Promise<void> {
        const owned = await run(restorePurchases())
        if (owned === null) return

        const names = owned.value
            .map((product) => t(`effects.${product}.title`))
            .join(', ')
        if (names === '') showToast('error', t('effects.nothingRestored'))
        else showToast('success', t('effects.restored', { names }))
    }

    return [restore, isBusy]
}
