import { range } from 'es-toolkit'
import { SECOND } from '../../../domain/time/time'
import { aPairedHarness } from '../../../test/harness'
import { selectScheduleViews } from './selectors'

it('gives the same views for the same instant', async () => {
    const state = (await aPairedHarness()).app.state()
    const first = selectScheduleViews(state, 0)

    expect(selectScheduleViews(state, 0)).toBe(first)
})

it('does not keep the views of every second that has passed', async () => {
    const state = (await aPairedHarness()).app.state()
    const first = selectScheduleViews(state, 0)

    // Past a thousand, reselect also warns of any other cache that grows.
    for (const second of range(1, 1200))
        selectScheduleViews(state, second * SECOND)

    expect(selectScheduleViews(state, 0)).not.toBe(first)
})
