import { intersection, keyBy } from 'es-toolkit'
import fc from 'fast-check'
import { switchingOff } from '../../test/backup'
import { aGroup, aLight, anAlarm, aPreset, aProfile } from '../../test/builders'
import { firstIds, statesOf } from '../../test/presets'
import type { Home } from '../lights/home'
import { actionChanges, type LightAction } from '../presets/action'
import { withoutGroup, withoutLights, withoutPresets } from './removals'
import { EMPTY_USER_DATA, type UserData } from './userData'
import { usesOfPreset } from './uses'

const preset = aPreset()
const applyIt: LightAction = { kind: 'preset', presetId: preset.id }

describe('a preset that goes', () => {
    const wakeUp = anAlarm({ action: applyIt })
    const bedtime = anAlarm({ id: 'bedtime' })
    const arriving = aProfile({ arrivePresetId: preset.id })
    const leaving = aProfile({ id: 'leaving', leave: applyIt })
    const userData: UserData = {
        ...EMPTY_USER_DATA,
        presets: [preset],
        schedules: [wakeUp, bedtime],
        geoProfiles: [arriving, leaving],
        widgetSlots: [
            { kind: 'preset', presetId: preset.id },
            { kind: 'allOff' },
        ],
    }

    it('is known by all that uses it', () => {
        expect(usesOfPreset(userData, preset.id)).toEqual({
            schedules: [wakeUp],
            profiles: [arriving, leaving],
            accessorySetups: [],
            isOnWidget: true,
        })
    })

    it('turns its schedules to off and disables them', () => {
        expect(withoutPresets(userData, [preset.id]).schedules).toEqual([
            { ...wakeUp, action: switchingOff(['1']), enabled: false },
            bedtime,
        ])
    })

    it('leaves its profiles doing nothing in its place', () => {
        expect(withoutPresets(userData, [preset.id]).geoProfiles).toEqual([
            { ...arriving, arrivePresetId: null },
            { ...leaving, leave: null },
        ])
    })

    it('takes its button off the widget', () => {
        expect(withoutPresets(userData, [preset.id]).widgetSlots).toEqual([
            { kind: 'allOff' },
        ])
    })
})

describe('a group that goes', () => {
    it('leaves each schedule the lights that it reached through the group', () => {
        const ids = firstIds(6)
        const lights = keyBy(
            ids.map((id) => aLight({ id })),
            ({ id }) => id,
        )
        const some = fc.subarray(ids)
        const effects = ({ schedules, presets }: UserData, home: Home) =>
            schedules.map(({ action }) => actionChanges(action, presets, home))

        fc.assert(
            fc.property(some, some, some, (members, inPreset, picked) => {
                const group = aGroup({ lightIds: ['1', ...members] })
                const states = statesOf(['1', ...inPreset], { on: true })
                const userData = {
                    ...EMPTY_USER_DATA,
                    presets: [aPreset({ groupId: group.id, states })],
                    schedules: [applyIt, switchingOff(picked, [group.id])].map(
                        (action) => anAlarm({ action }),
                    ),
                }

                expect(
                    effects(withoutGroup(userData, group), {
                        lights,
                        groups: [],
                    }),
                ).toEqual([
                    statesOf(['1', ...intersection(members, inPreset)], {
                        on: true,
                    }),
                    statesOf(['1', ...members, ...picked], { on: false }),
                ])
            }),
            { seed: 1 },
        )
    })

    it('leaves a preset its lights although the room was emptied first', () => {
        const userData = {
            ...EMPTY_USER_DATA,
            presets: [aPreset({ groupId: 'group' })],
        }

        expect(
            withoutGroup(userData, aGroup({ lightIds: [] })).presets,
        ).toEqual([preset])
    })

    it('leaves its widget button the name and the lights', () => {
        const userData: UserData = {
            ...EMPTY_USER_DATA,
            widgetSlots: [{ kind: 'group', groupId: 'group' }],
        }

        expect(withoutGroup(userData, aGroup()).widgetSlots).toEqual([
            { kind: 'lights', name: 'Study', lightIds: ['1'] },
        ])
    })
})

describe('a light that goes', () => {
    it('leaves the presets', () => {
        const states = statesOf(['1', '2'], { on: true })
        const userData = { ...EMPTY_USER_DATA, presets: [aPreset({ states })] }

        expect(withoutLights(userData, ['1']).presets[0]?.states).toEqual({
            2: { on: true },
        })
    })

    it('leaves a schedule that had no other with no light, not with all', () => {
        const userData = {
            ...EMPTY_USER_DATA,
            schedules: [anAlarm({ action: switchingOff(['1']) })],
        }

        expect(withoutLights(userData, ['1']).schedules[0]?.action).toEqual(
            switchingOff([]),
        )
    })
})
