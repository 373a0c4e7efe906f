import type { Body } from '../wire'
import { bridgeTime, type Model } from '../simulation/model'
import { stamp } from '../simulation/wallClock'
import { readCreation, text, type Check, type Checks } from './checks'
import { Refusal, type Entry } from './replies'

const LINK_WINDOW_MS = 30_000

const validDeviceType: Check = (value) => {
    if (typeof value !== 'string') return 7
    const [app, ...device] = value.split('#')
    return text(1, 20)(app) ?? text(0, 19)(device.join('#'))
}

export function pressLinkButton(model: Model): void {
    model.linkButtonUntil = model.now + LINK_WINDOW_MS
}

/** Credentials are as long as real ones, and the same in every run. */
export function addUser(model: Model, name: string): string {
    model.serialNumber += 1
    const tail = `-${model.identity.bridgeid}-${String(model.serialNumber)}`
    const username = tail.toLowerCase().padStart(40, 'fakeUser')
    model.users.set(username, { name, 'create date': stamp(bridgeTime(model)) })
    return username
}

export function pair(model: Model, body: Body): Entry[] {
    const checks: Checks<{ devicetype: string }> = {
        devicetype: validDeviceType,
    }
    const { devicetype } = readCreation({ address: '', body }, checks, [
        'devicetype',
    ])
    if (model.now >= model.linkButtonUntil) throw new Refusal(101, '')
    return [{ success: { username: addUser(model, devicetype) } }]
}
