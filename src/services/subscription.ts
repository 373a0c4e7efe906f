export type Unsubscribe = () => void

export type Subscribe<T> = (listener: (value: T) => void) => Unsubscribe
