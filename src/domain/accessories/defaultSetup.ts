import { LOOKS, type Look, type LookId } from '../presets/looks'
import type { Accessory, AccessoryModel } from './accessory'
import {
    DARK_LEVELS,
    IDLE_BUTTON,
    type AccessorySetup,
    type ButtonAction,
    type ButtonSetup,
} from './setup'
import { dayAndNight } from './timeSlots'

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
