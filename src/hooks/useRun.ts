import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { useAppDispatch } from '../context/RuntimeProvider'
import { errorCodeOf } from '../domain/common/appError'
import type { AppThunk } from '../store/types'
import { showToast } from './toast'

/** Gives the thunk's result, or null after telling the owner why it failed. */
export type Run = <T>(
    thunk: AppThunk<Promise<T>>,
) => Promise<{ value: T } | null>

export function useRun(): Run {
    const dispatch = useAppDispatch()
    const { t } = useTranslation()

    return async (thunk) => {
        try {
            return { value: await dispatch(thunk) }
        } catch (error) {
            showToast('error', t(`errorCode.${errorCodeOf(error)}`))
            return null
        }
    }
}

/** For work that takes long enough for its button to show it. */
export function useBusyRun(): [run: Run, isBusy: boolean] {
    const run = useRun()
    const [isBusy, setIsBusy] = useState(false)

    const runBusy: Run = async (thunk) => {
        setIsBusy(true)
        const result = await run(thunk)
        setIsBusy(false)
        return result
    }
    return [runBusy, isBusy]
}
