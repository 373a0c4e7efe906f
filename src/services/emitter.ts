import type { Subscribe } from './subscription'

export interface Emitter<T> {
    subscribe: Subscribe<T>
    emit: (value: T) => void
}

export function createEmitter<T>(): Emitter<T> {
    const listeners = new Set<(value: T) => void>()
    return {
        subscribe: (listener) => {
            listeners.add(listener)
            return () => listeners.delete(listener)
        },
        emit: (value) => {
            for (const listener of [...listeners]) listener(value)
        },
    }
}
