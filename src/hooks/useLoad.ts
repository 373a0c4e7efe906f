import { useEffect, useState } from 'react'
import { useAppDispatch } from '../context/RuntimeProvider'
import { errorCodeOf, type ErrorCode } from '../domain/common/appError'
import type { AppThunk } from '../store/types'

interface Load<Value> {
    /** Null until it has loaded. */
    value: Value | null
    errorCode: ErrorCode | null
    retry: () => void
}

/** Dispatches the thunk of the first render, and again at each `retry` after a failure. */
export function useLoad<Value>(thunk: AppThunk<Promise<Value>>): Load<Value> {
    const dispatch = useAppDispatch()
    const [firstThunk] = useState(() => thunk)
    const [value, setValue] = useState<Value | null>(null)
    const [errorCode, setErrorCode] = useState<ErrorCode | null>(null)

    useEffect(() => {
        if (errorCode !== null) return
        dispatch(firstThunk).then(setValue, (error: unknown) => {
            setErrorCode(errorCodeOf(error))
        })
    }, [firstThunk, errorCode, dispatch])

    return {
        value,
        errorCode,
        retry: () => {
            setErrorCode(null)
        },
    }
}
