import fc from 'fast-check'
import { keyBy } from 'es-toolkit'
import { switchingOff } from '../test/backup'
import { aGroup, aLight, anAlarm, aPreset, aProfile } from '../test/builders'
import { firstIds, statesOf } from '../test/presets'
import { actionChanges } from './action'
import { EMPTY_LIBRARY, type Library } from './library'
import {
    usesOfPreset,
    withoutGroup,
    withoutLights,
    withoutPreset,
} from './references'
import type { Home, LightAction } from './target'

const preset = aPreset()
const applyIt: LightAction = { kind: 'preset', presetId: preset.id }

describe('a preset that goes', () => {
    const wakeUp = anAlarm({ action: applyIt })
    const bedtime = anAlarm({ id: 'bedtime' })
    const arriving = aProfile({ arrivePresetId: preset.id })
    const leaving = aProfile({ id: 'leaving', leave: applyIt })
    const library: Library = {
        ...EMPTY_LIBRARY,
        presets: [preset],
        schedules: [wakeUp, bedtime],
        geoProfiles: [arriving, leaving],
        widgetSlots: [
            { kind: 'preset', presetId: preset.id },
            { kind: 'allOff' },
        ],
    }

    it('is known by all that uses it', () => {
        expect(usesOfPreset(library, preset.id)).toEqual({
            schedules: [wakeUp],
            profiles: [arriving, leaving],
            isOnWidget: true,
        })
    })

    it('turns its schedules to off and disables them', () => {
        expect(withoutPreset(library, preset).schedules).toEqual([
            { ...wakeUp, action: switchingOff(['1']), enabled: false },
            bedtime,
        ])
    })

    it('leaves its profiles doing nothing in its place', () => {
        expect(withoutPreset(library, preset).geoProfiles).toEqual([
            { ...arriving, arrivePresetId: null },
            { ...leaving, leave: null },
        ])
    })

    it('takes its button off the widget', () => {
        expect(withoutPreset(library, preset).widgetSlots).toEqual([
            { kind: 'allOff' },
        ])
    })
})

describe('a group that goes', () => {
    it('changes nothing in what any schedule does', () => {
        const ids = firstIds(6)
        const lights = keyBy(
            ids.map((id) => aLight({ id })),
            ({ id }) => id,
        )
        const some = fc.subarray(ids)
        const effects = ({ schedules, presets }: Library, home: Home) =>
            schedules.map(({ action }) => actionChanges(action, presets, home))

        fc.assert(
            fc.property(some, some, some, (members, inPreset, picked) => {
                const group = aGroup({ lightIds: ['1', ...members] })
                const states = statesOf(['1', ...inPreset], { on: true })
                const library = {
                    ...EMPTY_LIBRARY,
                    presets: [aPreset({ groupId: group.id, states })],
                    schedules: [applyIt, switchingOff(picked, [group.id])].map(
                        (action) => anAlarm({ action }),
                    ),
                }

                expect(
                    effects(withoutGroup(library, group), {
                        lights,
                        groups: [],
                    }),
                ).toEqual(effects(library, { lights, groups: [group] }))
            }),
            { seed: 1 },
        )
    })

    it('leaves a preset its lamps although the room was emptied first', () => {
        const library = {
            ...EMPTY_LIBRARY,
            presets: [aPreset({ groupId: 'group' })],
        }

        expect(withoutGroup(library, aGroup({ lightIds: [] })).presets).toEqual(
            [preset],
        )
    })

    it('leaves its widget button the name and the lamps', () => {
        const library: Library = {
            ...EMPTY_LIBRARY,
            widgetSlots: [{ kind: 'group', groupId: 'group' }],
        }

        expect(withoutGroup(library, aGroup()).widgetSlots).toEqual([
            { kind: 'lights', name: 'Study', lightIds: ['1'] },
        ])
    })
})

describe('a lamp that goes', () => {
    it('leaves the presets', () => {
        const states = statesOf(['1', '2'], { on: true })
        const library = { ...EMPTY_LIBRARY, presets: [aPreset({ states })] }

        expect(withoutLights(library, ['1']).presets[0]?.states).toEqual({
            2: { on: true },
        })
    })

    it('leaves a schedule that had no other with no lamp, not with all', () => {
        const library = {
            ...EMPTY_LIBRARY,
            schedules: [anAlarm({ action: switchingOff(['1']) })],
        }

        expect(withoutLights(library, ['1']).schedules[0]?.action).toEqual(
            switchingOff([]),
        )
    })
})
