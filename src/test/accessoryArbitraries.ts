import fc from 'fast-check'
import { addressEndingIn } from '../../dev/fake-bridge/homes/fakeAccessories'
import type {
    ButtonAction,
    MotionSetup,
    SwitchSetup,
    TimeSlot,
} from '../domain/accessories/setup'
import {
    anyName,
    anyPresetId,
    anyTime,
    GROUP_IDS,
    record,
    whole,
} from './arbitraries'

const timeSlot = { start: anyTime, presetId: fc.option(anyPresetId) }

const slotsOf = <Slot extends TimeSlot>(each: fc.Arbitrary<Slot>) =>
    fc.uniqueArray(each, {
        minLength: 1,
        maxLength: 3,
        selector: ({ start }) => start,
    })

const buttonAction: fc.Arbitrary<ButtonAction> = fc.oneof(
    record({
        kind: fc.constantFrom(
            'toggle',
            'on',
            'off',
            'brighter',
            'dimmer',
            'allOff',
            'none',
        ),
    }),
    record({
        kind: fc.constant('preset' as const),
        presetId: fc.option(anyPresetId),
    }),
    record({
        kind: fc.constant('cycle' as const),
        presetIds: fc.array(anyPresetId, { maxLength: 5 }),
    }),
    record({
        kind: fc.constant('byTime' as const),
        slots: slotsOf(record(timeSlot)),
    }),
    record({ kind: fc.constant('sleepTimer' as const), minutes: whole(1, 60) }),
)

export const anySwitchSetup = record<SwitchSetup>({
    kind: fc.constant('switch'),
    id: fc.constant(addressEndingIn('0f:01')),
    name: anyName,
    groupId: fc.constantFrom(null, ...GROUP_IDS),
    buttons: fc.array(record({ press: buttonAction, hold: buttonAction }), {
        maxLength: 2,
    }),
})

export const anyMotionSetup = record<MotionSetup>({
    kind: fc.constant('motion'),
    id: fc.constant(addressEndingIn('0f:02')),
    name: anyName,
    groupId: fc.constantFrom(null, ...GROUP_IDS),
    slots: slotsOf(record({ ...timeSlot, minutes: whole(1, 60) })),
    darkLevel: fc.option(whole(1000, 30_000)),
})
