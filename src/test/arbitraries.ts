import fc from 'fast-check'
import type { LightAction } from '../domain/presets/action'
import { MINUTES_PER_DAY, timeAt, WEEKDAYS } from '../domain/time/time'

export const LIGHT_IDS = ['1', '2', '3', '17']

export const GROUP_IDS = ['group-0', 'group-1']

export const PRESET_IDS = ['preset-0', 'preset-1']

export const record = <T>(model: { [Key in keyof T]: fc.Arbitrary<T[Key]> }) =>
    fc.record(model, { noNullPrototype: true }) as fc.Arbitrary<T>

export const whole = (min: number, max: number) => fc.integer({ min, max })

export const anyName = fc
    .string({
        unit: fc.constantFrom('a', 'Z', ' ', 'ü', '灯', '💡', '"', '\\'),
        maxLength: 32,
        size: 'max',
    })
    .map((text) => text.trim() || 'Light')

export const anyInstant = fc
    .date({
        min: new Date('2020-01-01'),
        max: new Date('2040-01-01'),
        noInvalidDate: true,
    })
    .map((date) => date.toISOString())

export const anyDate = anyInstant.map((text) => text.slice(0, 10))

export const anyTime = whole(0, MINUTES_PER_DAY - 1).map(timeAt)

export const anyWeekdays = fc.subarray([...WEEKDAYS], { minLength: 1 })

export const anyLightIds = fc.subarray(LIGHT_IDS)

export const anyGroupId = fc.constantFrom(...GROUP_IDS)

export const anyPresetId = fc.constantFrom(...PRESET_IDS)

export const anySelection = record({
    lightIds: anyLightIds,
    groupIds: fc.subarray(GROUP_IDS),
})

export const anyAction = fc.oneof<fc.Arbitrary<LightAction>[]>(
    record({ kind: fc.constant('preset'), presetId: anyPresetId }),
    fc.constant({ kind: 'off', target: 'all' }),
    record({
        kind: fc.constant('off'),
        target: anySelection,
    }),
)
