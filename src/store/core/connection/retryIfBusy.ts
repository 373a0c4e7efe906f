import { errorCodeOf } from '../../../domain/common/appError'

/**
 * Runs the work once more if the bridge was busy. The queue repeats no POST or DELETE
 * after a 502, which may have been carried out. So the work must read the bridge first.
 */
export async function retryIfBusy<T>(work: () => Promise<T>): Promise<T> {
    try {
        return await work()
    } catch (error) {
        if (errorCodeOf(error) !== 'busy') throw error
        return work()
    }
}
