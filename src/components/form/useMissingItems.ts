import { useTranslation } from 'react-i18next'
import { useAppSelector } from '../../context/RuntimeProvider'
import type { RootState } from '../../store/types'
import type { ChecklistItem } from './Checklist'

/** The chosen lights or groups that the bridge does not list, for the owner to untick. */
export function useMissingItems(
    selectAbsent: (state: RootState) => { id: string; name: string }[],
    chosenIds: string[],
): ChecklistItem[] {
    const { t } = useTranslation()
    return useAppSelector(selectAbsent)
        .filter(({ id }) => chosenIds.includes(id))
        .map(({ id, name }) => ({ id, name, detail: t('action.missingItem') }))
}
