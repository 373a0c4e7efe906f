import { applying, aSnapshot, switchingOff } from '../../test/backup'
import { aGroup, aLight, anAlarm, aPreset, aProfile } from '../../test/builders'
import { fitToBridge } from './fitToBridge'

const DESK = { id: '1', name: 'Desk', uniqueId: 'a' }
const PORCH = { id: '2', name: 'Porch', uniqueId: 'b' }

/** The desk light is now number 7, and the porch light is gone. */
const fit = (contents: Parameters<typeof aSnapshot>[0]) =>
    fitToBridge(aSnapshot({ ...contents, lights: [DESK, PORCH] }), 'NEW', {
        7: aLight({ ...DESK, id: '7' }),
    })

const usingLights = (lightIds: string[]) => ({
    groups: [aGroup({ lightIds })],
    presets: [
        aPreset({
            states: Object.fromEntries(
                lightIds.map((id) => [id, { on: true }]),
            ),
        }),
    ],
    schedules: [anAlarm({ action: switchingOff(lightIds) })],
    geoProfiles: [aProfile({ leave: switchingOff(lightIds) })],
    widgetSlots: [{ kind: 'lights' as const, name: 'Study', lightIds }],
})

it('remaps a light wherever it is referred to', () => {
    const { userData, groups } = fit(usingLights(['1', '2'])).snapshot

    expect({ ...userData, groups }).toEqual({
        ...usingLights(['7']),
        geoHome: null,
    })
})

it('counts each reference to a missing light, and names the light once', () => {
    expect(fit(usingLights(['1', '2']))).toMatchObject({
        droppedCount: 5,
        missingLights: [PORCH],
    })
})

it('does not report a missing light that nothing refers to', () => {
    expect(fit(usingLights(['1']))).toMatchObject({
        droppedCount: 0,
        missingLights: [],
    })
})

it.each([
    ['lights', switchingOff(['2'])],
    ['group’s lights', switchingOff([], ['group'])],
    ['preset’s lights', applying('preset')],
])('switches off an alarm and a profile whose %s are all gone', (_, action) => {
    const { userData } = fit({
        ...usingLights(['2']),
        schedules: [anAlarm({ action })],
        geoProfiles: [aProfile({ leave: action })],
    }).snapshot

    expect(userData).toMatchObject({
        schedules: [{ enabled: false }],
        geoProfiles: [{ enabled: false }],
    })
})

it.each([
    ['can still act on leaving', aProfile({ arrivePresetId: 'preset' })],
    ['does nothing on purpose', aProfile({ leave: null })],
])('leaves a profile on that %s', (_, profile) => {
    const { userData } = fit({
        ...usingLights(['2']),
        geoProfiles: [profile],
    }).snapshot

    expect(userData.geoProfiles).toEqual([profile])
})
