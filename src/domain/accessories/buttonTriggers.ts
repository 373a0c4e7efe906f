import { becomes, sensorEquals, whenUpdated } from '../rules/conditions'
import type { Condition } from '../sync/resource'
import type { Accessory } from './accessory'
import { buttonEventCode, type ButtonEvent } from './buttonEvents'
import { isDimming, type ButtonGesture, type ButtonSetup } from './setup'

/** The conditions under which a button's press or hold sets its action off. */
export function buttonTrigger(
    accessory: Accessory,
    index: number,
    { press, hold }: ButtonSetup,
    gesture: ButtonGesture,
): Condition[] {
    if (gesture === 'press') {
        // A hold begins with a press, so only the release tells the two apart.
        const actsAtOnce =
            hold.kind === 'none' ||
            (isDimming(hold) && hold.kind === press.kind)
        return actsAtOnce
            ? onEach(accessory, index, 'press')
            : onFirstEvent(accessory, index, 'shortRelease')
    }
    if (isDimming(hold)) return onEach(accessory, index, 'repeat')
    // Some switches report a long press between two repeats. These actions must not run twice.
    const mustRunOnce = hold.kind === 'toggle' || hold.kind === 'cycle'
    return onFirstEvent(
        accessory,
        index,
        mustRunOnce ? 'longRelease' : 'repeat',
    )
}

/** Unlike `onEach`, this also catches an event in the same second as the one before it. */
export function onFirstEvent(
    { model, sensorIds }: Accessory,
    index: number,
    event: ButtonEvent,
): Condition[] {
    return becomes(
        sensorIds.switch ?? '',
        'buttonevent',
        buttonEventCode(model, index, event),
    )
}

function onEach(
    { model, sensorIds }: Accessory,
    index: number,
    event: ButtonEvent,
): Condition[] {
    const sensorId = sensorIds.switch ?? ''
    return [
        sensorEquals(
            sensorId,
            'buttonevent',
            buttonEventCode(model, index, event),
        ),
        whenUpdated(sensorId),
    ]
}
