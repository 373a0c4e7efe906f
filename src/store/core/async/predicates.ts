import { addListener, type UnknownAction } from '@reduxjs/toolkit'
import type { AppThunk, RootState } from '../../types'

type Predicate = (
    action: UnknownAction,
    state: RootState,
    before: RootState,
) => boolean

/** For a listener that runs when any of these values changes. */
export function whenChanged(
    ...selectors: ((state: RootState) => unknown)[]
): Predicate {
    return (_action, state, before) =>
        selectors.some((select) => select(before) !== select(state))
}

export function whenAny(...predicates: Predicate[]): Predicate {
    return (...args) => predicates.some((predicate) => predicate(...args))
}

/** Resolves as soon as the state passes the test. */
export function waitForState(test: (state: RootState) => boolean): AppThunk {
    return async (dispatch, getState) => {
        if (test(getState())) return
        await new Promise<void>((resolve) => {
            dispatch(
                addListener({
                    predicate: () => test(getState()),
                    effect: (_action, api) => {
                        api.unsubscribe()
                        resolve()
                    },
                }),
            )
        })
    }
}
