export const MAX_ATTEMPTS = 4
const FIRST_RETRY_MS = 200

/** The pause before the next try of a request that has failed this often. */
export function backOffMs(attempts: number): number {
    return FIRST_RETRY_MS * 2 ** (attempts - 1)
}
