import type { WireConfig, WireUpdate } from '../wire'
import { lightOf, type Model } from './model'
import { restart } from './restart'

// Far shorter than on a real bridge, so that the preview shows a whole update.
const CHECK_MS = 2000
const TRANSFER_MS = 3000
const BEFORE_RESTART_MS = 2000
const RESTART_MS = 40_000
const LIGHT_INSTALL_MS = 60_000

export interface Update {
    /** The bridge's new `swversion`. */
    bridge?: string
    lightIds?: string[]
}

export interface FirmwareState {
    offered: Update
    bridge: WireUpdate & { version?: string }
    isChecking: boolean
    /** Until then the bridge answers nothing. */
    restartsUntil: number
}

function updatesIn(model: Model, state: string): WireUpdate[] {
    const ofLights = [...model.lights.values()].flatMap(
        ({ info }) => info.swupdate ?? [],
    )
    return [model.firmware.bridge, ...ofLights].filter(
        (update) => update.state === state,
    )
}

function overallState(model: Model): string {
    const hasAny = (state: string): boolean =>
        updatesIn(model, state).length > 0
    if (hasAny('installing')) return 'installing'
    if (hasAny('transferring'))
        return hasAny('readytoinstall') ? 'anyreadytoinstall' : 'transferring'
    return hasAny('readytoinstall') ? 'allreadytoinstall' : 'noupdates'
}

export function viewUpdates(model: Model): WireConfig['swupdate2'] {
    const { isChecking, bridge } = model.firmware
    return {
        checkforupdate: isChecking,
        state: overallState(model),
        bridge: { state: bridge.state },
    }
}

export function canInstall(model: Model): boolean {
    return overallState(model).endsWith('readytoinstall')
}

function advance(model: Model, from: string, to: string): void {
    for (const update of updatesIn(model, from)) update.state = to
}

function after(model: Model, ms: number, run: () => void): void {
    model.events.add(model.now + ms, 'firmware', run)
}

export function checkForUpdate(model: Model): void {
    const { firmware } = model
    firmware.isChecking = true
    after(model, CHECK_MS, () => {
        const { bridge: version, lightIds = [] } = firmware.offered
        firmware.isChecking = false
        firmware.offered = {}
        if (version) firmware.bridge = { state: 'transferring', version }
        for (const id of lightIds)
            lightOf(model, id).info.swupdate = { state: 'transferring' }
    })
    after(model, CHECK_MS + TRANSFER_MS, () => {
        advance(model, 'transferring', 'readytoinstall')
    })
}

export function install(model: Model): void {
    const { firmware, identity } = model
    advance(model, 'readytoinstall', 'installing')
    after(model, LIGHT_INSTALL_MS, () => {
        advance(model, 'installing', 'noupdates')
    })
    if (firmware.bridge.state !== 'installing') return

    after(model, BEFORE_RESTART_MS, () => {
        identity.swversion = firmware.bridge.version ?? identity.swversion
        firmware.bridge = { state: 'noupdates' }
        firmware.restartsUntil = model.now + RESTART_MS
        restart(model)
    })
}
