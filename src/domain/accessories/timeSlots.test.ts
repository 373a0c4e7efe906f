import fc from 'fast-check'
import { timeAt } from '../time/time'
import { slotWindows } from './timeSlots'

const minute = fc.integer({ min: 0, max: 1439 })
const starts = fc.uniqueArray(minute, { minLength: 1, maxLength: 6 })

const windowsOf = (minutes: number[]) =>
    slotWindows(
        minutes.map((each) => ({
            start: timeAt(each),
            presetId: String(each),
        })),
    )

const secondsBetween = (from: number, to: number) =>
    (to - from + 86_400) % 86_400

it('gives each minute of the day to the slot that started last, and to no other', () => {
    fc.assert(
        fc.property(starts, minute, (minutes, now) => {
            const begun = minutes.filter((each) => each <= now)
            const applying = windowsOf(minutes).filter(({ conditions }) =>
                conditions.every(
                    (each) =>
                        each.kind === 'timeWindow' &&
                        secondsBetween(each.fromSec, now * 60) <
                            secondsBetween(each.fromSec, each.toSec),
                ),
            )

            expect(applying.map(({ slot }) => Number(slot.presetId))).toEqual([
                Math.max(...(begun.length > 0 ? begun : minutes)),
            ])
        }),
        { seed: 17, numRuns: 500 },
    )
})

it('splits a slot that is longer than the 23 hours that a bridge takes', () => {
    const hours = windowsOf([420, 450])
        .flatMap(({ conditions }) => conditions)
        .filter((each) => each.kind === 'timeWindow')
        .map(({ fromSec, toSec }) => secondsBetween(fromSec, toSec) / 3600)

    expect(hours).toEqual([0.5, 12, 11.5])
})
