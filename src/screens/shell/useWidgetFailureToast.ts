import { useEffect } from 'react'
import { useTranslation } from 'react-i18next'
import { useAppSelector } from '../../context/RuntimeProvider'
import { showToast } from '../../hooks/toast'

/** A quick action opens the app, so that is where its failure must show. */
export function useWidgetFailureToast(): void {
    const { t } = useTranslation()
    const failure = useAppSelector((state) => state.widgetFailure)

    useEffect(() => {
        if (failure) showToast('error', t(`errorCode.${failure}`))
    }, [failure, t])
}
