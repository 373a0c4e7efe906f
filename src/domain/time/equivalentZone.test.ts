import { equivalentZone } from './equivalentZone'

const JANUARY = Date.parse('2027-01-12T18:00:00Z')
const LISTED = [
    'Africa/Lagos',
    'America/Denver',
    'Asia/Calcutta',
    'Europe/Athens',
    'Europe/Berlin',
    'Europe/Kaliningrad',
    'Europe/Kiev',
]

it.each([
    ['Europe/Berlin', 'Europe/Berlin'],
    ['Europe/Kyiv', 'Europe/Kiev'],
    ['Asia/Kolkata', 'Asia/Calcutta'],
    // Lagos agrees with Ceuta only in winter, as Denver does with Phoenix.
    ['Africa/Ceuta', 'Europe/Berlin'],
    ['America/Phoenix', undefined],
    ['Nowhere/Land', undefined],
])('takes %s for %s', (name, expected) => {
    expect(equivalentZone(name, LISTED, JANUARY)).toBe(expected)
})
