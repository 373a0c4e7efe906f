/** All that a bridge holds is JSON, and a general deep copy takes several times as long. */
export function cloneJson<T>(value: T): T {
    return JSON.parse(JSON.stringify(value)) as T
}
