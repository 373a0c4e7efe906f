import { attempt } from 'es-toolkit'
import { set } from 'es-toolkit/compat'
import { aBackup } from '../../test/backup'
import {
    aGroup,
    anAlarm,
    anEvent,
    aPreset,
    aProfile,
} from '../../test/builders'
import { parseBackup } from './parse'

const BACKUP = aBackup({
    groups: [aGroup(), aGroup({ id: 'other group' })],
    presets: [aPreset(), aPreset({ id: 'other preset' })],
    schedules: [anAlarm(), anEvent()],
    geoHome: { lat: 52.5, lng: 13.4, radiusM: 200, enabled: true },
    geoProfiles: [aProfile()],
    widgetSlots: [{ kind: 'allOff' }, { kind: 'preset', presetId: 'preset' }],
})

const refusalOf = (text: string) => attempt(() => parseBackup(text))[0]
const withValue = (path: string, value: unknown) =>
    JSON.stringify(set(JSON.parse(BACKUP) as object, path, value))

it.each([
    ['an empty file', '', 'notJson'],
    ['plain text', 'Dear diary', 'notJson'],
    ['a file that is cut short', BACKUP.slice(0, -20), 'notJson'],
    ['a list', '[]', 'otherApp'],
    ['null', 'null', 'otherApp'],
    ['a package manifest', '{"name":"x","version":"1.0.0"}', 'otherApp'],
    [
        'another app’s export',
        '{"version":1,"exportedAt":"2027-01-01T00:00:00Z","notes":[]}',
        'otherApp',
    ],
])('refuses %s', (_, text, errorCode) => {
    expect(refusalOf(text)).toMatchObject({ errorCode })
})

it('names an unknown version, whatever else that file holds', () => {
    expect(refusalOf('{"version":3,"exportedAt":0}')).toMatchObject({
        errorCode: 'unknownVersion',
        value: '3',
    })
})

it.each<[string, unknown, string]>([
    ['presets[1].states.1.bri', 255, 'outOfRange'],
    ['presets[1].states.1.bri', 0, 'outOfRange'],
    ['presets[1].states.1.bri', 1.5, 'wrongForm'],
    ['presets[1].states.1.bri', '200', 'wrongType'],
    ['presets[1].states.1.ct', 49, 'outOfRange'],
    ['presets[1].states.1.hue', 65536, 'outOfRange'],
    ['presets[1].states.1.sat', -1, 'outOfRange'],
    ['presets[1].states.1.xy', [0.3, 1.1], 'outOfRange'],
    ['presets[1].states.1.xy', [0.3], 'wrongType'],
    ['presets[1].states.1.on', 'yes', 'wrongType'],
    ['presets[1].states.1.on', null, 'missing'],
    ['presets[1].states.1', true, 'wrongType'],
    ['presets[1].states', [], 'wrongType'],
    ['presets[0].name', 'x'.repeat(33), 'nameTooLong'],
    ['presets[0].name', '  ', 'missing'],
    ['presets[0].transitionSec', 61, 'outOfRange'],
    ['presets[0].id', '__proto__', 'wrongForm'],
    ['alarms[0].id', 'constructor', 'wrongForm'],
    ['alarms[0].time', '24:00', 'wrongForm'],
    ['alarms[0].weekdays[0]', 7, 'unknownValue'],
    ['groups[0].kind', 'ROOM', 'unknownValue'],
    ['version', '1', 'wrongType'],
    ['alarms[0].fadeMin', 31, 'outOfRange'],
    ['events[0].at', '2027-02-30T10:00:00Z', 'wrongForm'],
    ['events[0].at', '2027-02-01T10:00:00', 'wrongForm'],
    ['groups[0].lightIds', [1], 'wrongType'],
    ['geoHome.radiusM', 99, 'outOfRange'],
    ['geoHome.lat', 91, 'outOfRange'],
    ['widgetSlots[0].index', 4, 'outOfRange'],
    ['remoteHost', 'my home', 'wrongForm'],
    ['events', null, 'missing'],
    ['presets[1].id', 'preset', 'duplicate'],
    ['events[0].id', 'alarm', 'duplicate'],
    ['groups[1].id', 'group', 'duplicate'],
    ['widgetSlots[1].index', 0, 'duplicate'],
])(
    'names the path %s, the value %j and the cause',
    (path, value, errorCode) => {
        expect(refusalOf(withValue(path, value))).toMatchObject({
            errorCode,
            path,
            value: JSON.stringify(value),
        })
    },
)

it('shortens a long value without cutting an emoji in half', () => {
    expect(
        refusalOf(withValue('presets[0].name', '💡'.repeat(99))),
    ).toMatchObject({ value: `"${'💡'.repeat(23)}…` })
})

it.each([
    ['alarms', 1000],
    ['presets', 2000],
    ['groups', 250],
    ['alarms[0].weekdays', 14],
    ['groups[1].lightIds', 1000],
])('counts the entries of %s before it looks at any', (path, limit) => {
    const withZeros = (count: number) =>
        refusalOf(withValue(path, Array<number>(count).fill(0)))

    expect(withZeros(limit + 1)).toMatchObject({
        errorCode: 'tooMany',
        path,
        value: String(limit),
    })
    expect(withZeros(limit) ?? {}).not.toMatchObject({ errorCode: 'tooMany' })
})

it('says that a file is nested too deeply', () => {
    const nest = '['.repeat(100_000) + ']'.repeat(100_000)

    expect(
        refusalOf(withValue('alarms', 'nest').replace('"nest"', nest)),
    ).toMatchObject({ errorCode: 'tooDeep' })
})

it('does not take brackets in a name for nesting', () => {
    const name = `\\"${'['.repeat(30)}`

    expect(refusalOf(withValue('presets[0].name', name))).toBeNull()
})
