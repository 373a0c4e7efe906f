import { aGroup, aLight, anAlarm, aPreset } from '../../test/builders'
import { suggestedAway } from './suggestedAway'

it('ticks the wake-ups, but neither an outdoor light nor an evening alarm', () => {
    const layout = {
        lights: { 1: aLight({ id: '1' }), 2: aLight({ id: '2' }) },
        groups: [
            aGroup({
                id: 'bedroom',
                kind: 'room',
                roomClass: 'Bedroom',
                lightIds: ['1'],
            }),
            aGroup({
                id: 'garden',
                kind: 'room',
                roomClass: 'Garden',
                lightIds: ['2'],
            }),
        ],
    }
    const presets = [
        aPreset({ id: 'inside' }),
        aPreset({ id: 'outside', states: { 2: { on: true } } }),
    ]
    const inside = { kind: 'preset', presetId: 'inside' } as const
    const schedules = [
        anAlarm({ id: 'wakeUp', action: inside }),
        anAlarm({
            id: 'path',
            action: { kind: 'preset', presetId: 'outside' },
        }),
        anAlarm({
            id: 'evening',
            action: inside,
            trigger: { kind: 'dusk', delayMin: 0 },
        }),
        anAlarm({ id: 'allOff' }),
    ]

    expect(
        suggestedAway(null, { layout, presets, schedules, today: '2027-01-12' })
            .pausedAlarmIds,
    ).toEqual(['wakeUp'])
})
