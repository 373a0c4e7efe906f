import fc from 'fast-check'
import { applying, aSnapshot, switchingOff } from '../../test/backup'
import { aGroup, aLight, anAlarm, aPreset, aProfile } from '../../test/builders'
import savedV1 from '../../test/samples/saved-v1.json'
import type { Group } from '../lights/group'
import { presentGroup } from '../lights/knownGroups'
import type { LightIdentity } from '../lights/light'
import type { Selection } from '../lights/target'
import type { Schedule } from '../schedules/schedule'
import { EMPTY_USER_DATA } from '../userData/userData'
import { planInstall } from './planInstall'
import type { Destination } from './preview'

const DESK = { id: '1', name: 'Desk', uniqueId: 'a' }
const PORCH = { id: '2', name: 'Porch', uniqueId: 'b' }

function aDestination(
    lights: LightIdentity[],
    groups: Group[] = [],
): Destination {
    const { abilities } = aLight()
    return {
        bridge: { ...savedV1.bridge, id: 'NEW' },
        knownLights: Object.fromEntries(
            lights.map((light) => [
                light.id,
                { ...light, bridgeLightId: light.id, abilities, absence: null },
            ]),
        ),
        knownGroups: groups.map(presentGroup),
        freeGroupSlots: 64,
        daylight: null,
    }
}

/** The desk light is now number 7, and the porch light is gone. */
const fit = (contents: Parameters<typeof aSnapshot>[0]) =>
    planInstall({
        kind: 'import',
        snapshot: aSnapshot({ ...contents, lights: [DESK, PORCH] }),
        destination: aDestination([{ ...DESK, id: '7' }]),
        current: EMPTY_USER_DATA,
        now: 0,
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
    const { userData, groups } = fit(usingLights(['1', '2']))

    expect({ ...userData, groups: groups.map(({ group }) => group) }).toEqual({
        ...EMPTY_USER_DATA,
        ...usingLights(['7']),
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
    })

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
    })

    expect(userData.geoProfiles).toEqual([profile])
})

it('leaves an alarm exactly its lights, whatever the new bridge has under the same names and numbers', () => {
    const RADIOS = ['a', 'b', 'c', 'd', 'e']
    const anyHome = (prefix: string) =>
        fc.shuffledSubarray(RADIOS).chain((radios) => {
            const lights = radios.map((uniqueId, index) => ({
                id: String(index),
                name: `Light ${String(index)}`,
                uniqueId,
            }))
            const group = fc.record({
                name: fc.constantFrom('Bedroom', 'Bedroom 1', 'Hall'),
                kind: fc.constantFrom('room', 'zone', 'group', 'fixed'),
                lightIds: fc.subarray(lights.map(({ id }) => id)),
            })
            return fc.array(group, { maxLength: 4 }).map((drafts) => ({
                lights,
                groups: drafts.map((draft, index) =>
                    aGroup({
                        ...draft,
                        id: prefix + String(index),
                        bridgeGroupId: String(index),
                    }),
                ),
            }))
        })
    function radiosOf(
        { action }: Schedule,
        lights: LightIdentity[],
        groups: Group[],
    ) {
        const { lightIds, groupIds } = (action as { target: Selection }).target
        const ids = [
            ...lightIds,
            ...groups
                .filter(({ id }) => groupIds.includes(id))
                .flatMap((group) => group.lightIds),
        ]
        return new Set(
            ids.map((id) => lights.find((light) => light.id === id)?.uniqueId),
        )
    }

    fc.assert(
        fc.property(anyHome('old'), anyHome('new'), (old, next) => {
            const schedules = old.groups.map(({ id }) =>
                anAlarm({ id, action: switchingOff([], [id]) }),
            )

            const { userData, knownLights, knownGroups } = planInstall({
                kind: 'bridgeChange',
                snapshot: aSnapshot({ ...old, schedules }),
                destination: aDestination(next.lights, next.groups),
                current: EMPTY_USER_DATA,
                now: 0,
            })

            const groups = knownGroups.map(({ group }) => group)
            expect(
                userData.schedules.map((each) =>
                    radiosOf(each, Object.values(knownLights), groups),
                ),
            ).toEqual(
                schedules.map((each) => radiosOf(each, old.lights, old.groups)),
            )
        }),
        { seed: 1, numRuns: 300 },
    )
})
