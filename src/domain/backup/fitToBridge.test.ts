import { applying, someBelongings, switchingOff } from '../../test/backup'
import { aGroup, aLight, anAlarm, aPreset, aProfile } from '../../test/builders'
import { fitToBridge } from './fitToBridge'

const DESK = { id: '1', name: 'Desk', uniqueId: 'a' }
const PORCH = { id: '2', name: 'Porch', uniqueId: 'b' }

/** The desk lamp is now number 7, and the porch lamp is gone. */
const fit = (contents: Parameters<typeof someBelongings>[0]) =>
    fitToBridge(someBelongings({ ...contents, lights: [DESK, PORCH] }), 'NEW', {
        7: aLight({ ...DESK, id: '7' }),
    })

const usingLamps = (lightIds: string[]) => ({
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

it('renumbers a lamp wherever it is referred to', () => {
    const { library, groups } = fit(usingLamps(['1', '2'])).belongings

    expect({ ...library, groups }).toEqual({
        ...usingLamps(['7']),
        geoHome: null,
    })
})

it('counts each reference to a missing lamp, and names the lamp once', () => {
    expect(fit(usingLamps(['1', '2']))).toMatchObject({
        droppedCount: 5,
        missingLights: [PORCH],
    })
})

it('does not miss a lamp that nothing refers to', () => {
    expect(fit(usingLamps(['1']))).toMatchObject({
        droppedCount: 0,
        missingLights: [],
    })
})

it.each([
    ['lamps', switchingOff(['2'])],
    ['group’s lamps', switchingOff([], ['group'])],
    ['preset’s lamps', applying('preset')],
])('switches off an alarm and a profile whose %s are all gone', (_, action) => {
    const { library } = fit({
        ...usingLamps(['2']),
        schedules: [anAlarm({ action })],
        geoProfiles: [aProfile({ leave: action })],
    }).belongings

    expect(library).toMatchObject({
        schedules: [{ enabled: false }],
        geoProfiles: [{ enabled: false }],
    })
})

it.each([
    ['can still act on leaving', aProfile({ arrivePresetId: 'preset' })],
    ['does nothing on purpose', aProfile({ leave: null })],
])('leaves a profile on that %s', (_, profile) => {
    const { library } = fit({
        ...usingLamps(['2']),
        geoProfiles: [profile],
    }).belongings

    expect(library.geoProfiles).toEqual([profile])
})
