import { range } from 'es-toolkit'
import type { Accessory } from './accessory'

export const MAX_CYCLE_PRESETS = 5
export const MAX_TIME_SLOTS = 6
export const MAX_MINUTES_UNTIL_OFF = 60

/** From about 1 to 1,000 lux. The default is the bridge's own, about 40 lux. */
export const DARK_LEVELS = { min: 1000, max: 30_000, default: 16_000 }

export const MORNING_TIME = '07:00'

export const BUTTON_ACTION_KINDS = [
    'toggle',
    'on',
    'off',
    'preset',
    'cycle',
    'byTime',
    'brighter',
    'dimmer',
    'allOff',
    'sleepTimer',
    'none',
] as const

export type ButtonActionKind = (typeof BUTTON_ACTION_KINDS)[number]

/** A time of day that lasts until the next one starts. */
export interface TimeSlot {
    /** "HH:MM" on the bridge's clock. */
    start: string
    presetId: string | null
}

/** Where it lacks a preset, a button simply switches its room on. */
export type ButtonAction =
    | {
          kind:
              | 'toggle'
              | 'on'
              | 'off'
              | 'brighter'
              | 'dimmer'
              | 'allOff'
              | 'none'
      }
    | { kind: 'preset'; presetId: string | null }
    | { kind: 'cycle'; presetIds: string[] }
    | { kind: 'byTime'; slots: TimeSlot[] }
    | { kind: 'sleepTimer'; minutes: number }

export const BUTTON_GESTURES = ['press', 'hold'] as const

export type ButtonGesture = (typeof BUTTON_GESTURES)[number]

export type ButtonSetup = Record<ButtonGesture, ButtonAction>

export const IDLE_BUTTON: ButtonSetup = {
    press: { kind: 'none' },
    hold: { kind: 'none' },
}

/** Without a preset, motion does nothing. */
export interface MotionSlot extends TimeSlot {
    /** From the end of the motion until the room goes off. */
    minutes: number
}

interface AnySetup {
    /** The id of the accessory, so that every phone gives its resources the same tags. */
    id: string
    /** What the accessory was called when this was saved. It is shown while the bridge lacks it. */
    name: string
    /** Null once its room has been deleted. */
    groupId: string | null
}

export interface SwitchSetup extends AnySetup {
    kind: 'switch'
    buttons: ButtonSetup[]
}

export interface MotionSetup extends AnySetup {
    kind: 'motion'
    slots: MotionSlot[]
    /** The highest light level at which it switches on. Null for any. */
    darkLevel: number | null
}

/** What the owner wants a switch or a motion sensor to do. */
export type AccessorySetup = SwitchSetup | MotionSetup

export function accessoryNameOf(
    setup: AccessorySetup,
    accessories: Accessory[],
): string {
    return (accessories.find(({ id }) => id === setup.id) ?? setup).name
}

/** The buttons as the switch has them now. A wall module's change with its mode. */
export function buttonsOn(
    { buttonCount, canHold }: Accessory,
    { buttons }: SwitchSetup,
): ButtonSetup[] {
    return range(buttonCount).map((index) => {
        const button = buttons[index] ?? IDLE_BUTTON
        return canHold ? button : { ...IDLE_BUTTON, press: button.press }
    })
}

export function isDimming({ kind }: ButtonAction): boolean {
    return kind === 'brighter' || kind === 'dimmer'
}

export function buttonActionsOf({ buttons }: SwitchSetup): ButtonAction[] {
    return buttons.flatMap(({ press, hold }) => [press, hold])
}

export function canDimRoom(
    { sensorIds }: Accessory,
    setup: SwitchSetup,
): boolean {
    return (
        sensorIds.dial !== undefined || buttonActionsOf(setup).some(isDimming)
    )
}

export function slotListsOf(setup: AccessorySetup): TimeSlot[][] {
    if (setup.kind === 'motion') return [setup.slots]
    return buttonActionsOf(setup).flatMap((action) =>
        action.kind === 'byTime' ? [action.slots] : [],
    )
}
