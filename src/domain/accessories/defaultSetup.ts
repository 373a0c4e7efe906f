import { compact, uniq } from 'es-toolkit'
import { LOOKS, type Look, type LookId } from '../presets/looks'
import type { Accessory, AccessoryModel } from './accessory'
import {
    DARK_LEVELS,
    IDLE_BUTTON,
    MAX_CYCLE_PRESETS,
    MORNING_TIME,
    type AccessorySetup,
    type ButtonAction,
    type ButtonActionKind,
    type ButtonSetup,
    type TimeSlot,
} from './setup'
import { inTimeOrder } from './timeSlots'

const NIGHT_TIME = '23:00'
const DEFAULT_SLEEP_MINUTES = 20

const SWITCH_LOOKS: LookId[] = ['reading', 'supper', 'nightLight']
const MOTION_LOOKS: LookId[] = ['reading', 'nightLight']

/** The looks that an accessory's default is made of, the brightest first. */
export function defaultLooksFor({ model }: Accessory): Look[] {
    const ids = model === 'motion' ? MOTION_LOOKS : SWITCH_LOOKS
    return LOOKS.filter(({ id }) => ids.includes(id))
}

/** `presetIds` are the room's presets for `defaultLooksFor`. */
export function defaultSetup(
    accessory: Accessory,
    groupId: string,
    presetIds: string[],
): AccessorySetup {
    const { id, name, model, sensorIds } = accessory
    if (model !== 'motion')
        return {
            kind: 'switch',
            id,
            name,
            groupId,
            buttons: defaultButtons(model, presetIds),
        }

    const [day, night] = dayAndNight(presetIds)
    return {
        kind: 'motion',
        id,
        name,
        groupId,
        slots: [
            { ...day, minutes: 10 },
            { ...night, minutes: 3 },
        ],
        darkLevel:
            sensorIds.lightLevel === undefined ? null : DARK_LEVELS.default,
    }
}

/** The action after the owner has chosen another kind. It keeps the presets that it can. */
export function changeActionKind(
    action: ButtonAction,
    kind: ButtonActionKind,
): ButtonAction {
    if (kind === action.kind) return action
    const presetIds = presetIdsOfButton(action)
    switch (kind) {
        case 'preset':
            return { kind, presetId: presetIds[0] ?? null }
        case 'cycle':
            return { kind, presetIds: presetIds.slice(0, MAX_CYCLE_PRESETS) }
        case 'byTime':
            return { kind, slots: dayAndNight(presetIds) }
        case 'sleepTimer':
            return { kind, minutes: DEFAULT_SLEEP_MINUTES }
        default:
            return { kind }
    }
}

export function presetIdsOfButton(action: ButtonAction): string[] {
    if (action.kind === 'cycle') return action.presetIds
    if (action.kind === 'byTime')
        return uniq(
            compact(inTimeOrder(action.slots).map(({ presetId }) => presetId)),
        )
    return action.kind === 'preset' ? compact([action.presetId]) : []
}

function dayAndNight(presetIds: string[]): [TimeSlot, TimeSlot] {
    return [
        { start: MORNING_TIME, presetId: presetIds[0] ?? null },
        { start: NIGHT_TIME, presetId: presetIds.at(-1) ?? null },
    ]
}

function defaultButtons(
    model: AccessoryModel,
    presetIds: string[],
): ButtonSetup[] {
    const onPress = (press: ButtonAction): ButtonSetup => ({
        ...IDLE_BUTTON,
        press,
    })
    const toggle = onPress({ kind: 'toggle' })
    const off = onPress({ kind: 'off' })
    const cycle = onPress({ kind: 'cycle', presetIds })
    const dimming = (['brighter', 'dimmer'] as const).map((kind) => ({
        press: { kind },
        hold: { kind },
    }))

    switch (model) {
        case 'dimmer':
            return [cycle, ...dimming, off]
        case 'dimmer2021':
            return [toggle, ...dimming, cycle]
        case 'friendsOfHue':
            return [cycle, off, ...dimming]
        case 'tap':
        case 'tapDial':
            return [
                toggle,
                ...presetIds.map((presetId) =>
                    onPress({ kind: 'preset', presetId }),
                ),
            ]
        case 'wallModule':
            return [toggle, cycle]
        default:
            return [{ ...toggle, hold: cycle.press }]
    }
}
