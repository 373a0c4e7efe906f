import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { useAppDispatch } from '../context/RuntimeProvider'
import { errorCodeOf } from '../domain/common/appError'
import type { AppThunk } from '../store/types'
import { showToast } from './toast'

/** Dispatches a thunk. Resolves to its result, or to null after showing an error toast. */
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

/** Like `useRun`, with a flag for a loading indicator. */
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
