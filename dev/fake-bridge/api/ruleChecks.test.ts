import { range } from 'es-toolkit'
import { aFakeLight, homeOf } from '../homes'
import {
    aRule,
    CLOCK,
    FLAG,
    put,
    ruleBench,
    STATUS,
    STATUS_UPDATED,
    when,
} from '../ruleBench'
import { testBench } from '../testBench'

const EVENING = 'T18:00:00/T23:00:00'
const MORNING = 'T06:00:00/T09:00:00'
const ALL_ON = put('/groups/0/action', { on: true })

it.each([
    ['no conditions', []],
    ['an unknown operator', [when(STATUS, 'ne', '1')]],
    ['gt on a boolean', [when(FLAG, 'gt', '0')]],
    ['a number for a boolean', [when(FLAG, 'eq', '1')]],
    ['a boolean for a number', [when(STATUS, 'eq', 'true')]],
    ['a fraction', [when(STATUS, 'lt', '1.5')]],
    ['a comparison on lastupdated', [when(STATUS_UPDATED, 'gt', '1')]],
    ['a 65-character value', [when(STATUS, 'eq', '1'.repeat(65))]],
    ['a value for dx', [when(STATUS, 'dx', '1')]],
    ['dx and ddx', [when(STATUS, 'dx'), when(FLAG, 'ddx', 'PT00:01:00')]],
    ['stable on the clock', [when(CLOCK, 'stable', 'PT00:01:00')]],
    ['a window on a sensor', [when(STATUS, 'in', EVENING)]],
    ['a window of over 23 hours', [when(CLOCK, 'in', 'T09:00:00/T08:00:01')]],
    ['two "in"', [when(CLOCK, 'in', EVENING), when(CLOCK, 'in', MORNING)]],
    [
        '"in" and "not in"',
        [when(CLOCK, 'in', EVENING), when(CLOCK, 'not in', MORNING)],
    ],
    ["a light's reachable", [when('/lights/1/state/reachable', 'dx')]],
])('answers error 607 to a rule with %s', (_, conditions) => {
    expect(ruleBench().errors('POST', '/rules', aRule(conditions))).toEqual([
        607,
    ])
})

it.each([
    ['a window of 23 hours', [when(CLOCK, 'in', 'W124/T09:00:00/T08:00:00')]],
    [
        'two "not in"',
        [when(CLOCK, 'not in', EVENING), when(CLOCK, 'not in', MORNING)],
    ],
    ['eight conditions', range(8).map(() => when(STATUS, 'dx'))],
])('accepts a rule with %s', (_, conditions) => {
    expect(ruleBench().errors('POST', '/rules', aRule(conditions))).toEqual([])
})

it.each([
    [when(STATUS, 'ddx', 'PT00:01:00'), 13],
    [when(STATUS, 'stable', 'PT00:01:00'), 13],
    [when(STATUS, 'not stable', 'PT00:01:00'), 13],
    [when('/lights/1/state/on', 'dx'), 13],
    [when('/groups/1/state/all_on', 'dx'), 13],
    [when(CLOCK, 'in', EVENING), 14],
    [when(CLOCK, 'not in', EVENING), 14],
])('accepts %j only since API 1.%i', (condition, since) => {
    const errorsOn = (minor: number) =>
        ruleBench({ apiVersion: `1.${String(minor)}.0` }).errors(
            'POST',
            '/rules',
            aRule([condition]),
        )
    expect(errorsOn(since - 1)).toEqual([607])
    expect(errorsOn(since)).toEqual([])
})

it.each([
    ['no actions', []],
    ['two actions on one address', [ALL_ON, put(ALL_ON.address, { bri: 1 })]],
    ['a 91-character body', [put('/groups/1', { name: 'x'.repeat(80) })]],
    ['an unknown group', [put('/groups/9/action', { on: true })]],
    ['an unknown scene', [put('/groups/0/action', { scene: 'gone' })]],
    ['an action on the config', [put('/config', { name: 'Attic' })]],
])('answers error 608 to a rule with %s', (_, actions) => {
    expect(
        ruleBench().errors('POST', '/rules', { ...aRule(), actions }),
    ).toEqual([608])
})

it.each([
    ['conditions', when(STATUS, 'dx')],
    ['actions', ALL_ON],
])('answers error 11 to nine %s', (list, item) => {
    const rule = { ...aRule(), [list]: range(9).map(() => item) }
    expect(ruleBench().errors('POST', '/rules', rule)).toEqual([11])
})

describe('an address of over 32 characters', () => {
    const id = '1'.repeat(19)
    const home = homeOf({ lights: { [id]: aFakeLight('plug', 'Plug') } })

    it('earns error 607 in a condition', () => {
        const rule = aRule([when(`/lights/${id}/state/on`, 'dx')], [ALL_ON])
        expect(testBench({ home }).errors('POST', '/rules', rule)).toEqual([
            607,
        ])
    })

    it('earns error 608 in an action', () => {
        const rule = aRule(
            [when('/groups/0/state/any_on', 'dx')],
            [put(`/lights/${id}/state`, { on: true })],
        )
        expect(testBench({ home }).errors('POST', '/rules', rule)).toEqual([
            608,
        ])
    })
})
