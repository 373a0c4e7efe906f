import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { useWindowDimensions } from 'react-native'
import { AppButton } from '../../components/controls/AppButton'
import { listNames } from '../../components/light/describe'
import { useLiveLights } from '../../components/light/useLiveLights'
import { useAppDispatch, useAppSelector } from '../../context/RuntimeProvider'
import { isLit } from '../../domain/lights/light'
import { showToast } from '../../hooks/toast'
import { useRun } from '../../hooks/useRun'
import { selectExemptLightIds } from '../../store/core/userData/selectors'
import { switchAllOff } from '../../store/features/allOff/switchAllOff'
import { prepareUndoAllOff } from '../../store/features/allOff/manage'

/** On a narrower screen, the count beside the button needs the space. */
const MIN_WIDTH_FOR_ICON = 360

export function AllOffButton(): ReactElement {
    const { t } = useTranslation()
    const { width } = useWindowDimensions()
    const dispatch = useAppDispatch()
    const run = useRun()
    const all = useLiveLights('all')
    const lightIds = useAppSelector(selectExemptLightIds)
    const staying = useLiveLights({ lightIds, groupIds: [] }).lights.filter(
        isLit,
    )

    // The toast does not wait for the bridge. If that fails, its error replaces the toast.
    function switchOff(): void {
        const undo = dispatch(prepareUndoAllOff())
        void run(switchAllOff())
        const names = listNames(
            staying.map(({ name }) => name),
            t,
        )
        showToast(
            'success',
            staying.length > 0
                ? t('lights.allOffExcept', { names })
                : t('lights.allOffDone'),
            undo
                ? { label: t('lights.undo'), onPress: () => void run(undo) }
                : undefined,
        )
    }

    return (
        <AppButton
            mode="contained"
            icon={width < MIN_WIDTH_FOR_ICON ? undefined : 'power'}
            disabled={all.isReadOnly}
            onPress={switchOff}
        >
            {t('lights.allOff')}
        </AppButton>
    )
}
