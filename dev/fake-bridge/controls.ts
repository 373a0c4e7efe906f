import { addLight } from './api/membership'
import { addUser, pressLinkButton } from './api/pairing'
import { parseBody } from './api/router'
import { cloneJson } from './cloneJson'
import { jumpClock } from './simulation/clockChanges'
import type { Update } from './simulation/firmware'
import { OTHER_APP, type Model } from './simulation/model'
import { changeAtWall } from './simulation/radio'
import { factoryReset, restart } from './simulation/restart'
import { setSensorState } from './simulation/sensor'
import { v2Id } from './v2/ids'
import { putResource } from './v2/router'
import type { Body, WireLight, WireLightState, WireSensor } from './wire'

/** What people, and other apps, can do in the home. */
export interface Controls {
    pressLinkButton: () => void
    addUser: () => string
    revoke: (username: string) => void
    /** Keeps the resources. Drops unsent commands, rule delays and counters. */
    restart: () => void
    /** Keeps only the identity, the time zone and the other app's credential. */
    factoryReset: () => void
    /**
     * Moves the bridge's own clock. Schedules that it passes over do not fire.
     * Timers, fades and rule delays keep their remaining time.
     */
    jumpClock: (ms: number) => void
    /** An unlogged request by another app. The path omits `/api/<username>`. */
    call: (method: string, path: string, body?: unknown) => unknown
    /** Another app's PUT to API v2, for the resource with this id in the home. Returns the status. */
    putV2: (type: string, id: string, body: Body) => number
    /** Firmware for the next check to find. */
    offerUpdate: (update: Update) => void
    /** A wall switch or a power cut. An unreachable light is dark. */
    setLight: (id: string, state: Partial<WireLightState>) => void
    /** A switch or sensor reports, such as `{ buttonevent: 1002 }`. */
    setSensor: (id: string, state: WireSensor['state']) => void
    /** Adds a light at once, under the lowest free id, and returns that id. */
    joinLight: (light: WireLight) => string
    /** A light for a search to find. With a serial, the search must name it. */
    addNewLight: (light: WireLight, serial?: string) => void
}

export function createControls(current: () => Model): Controls {
    return {
        pressLinkButton: () => {
            pressLinkButton(current())
        },
        addUser: () => addUser(current(), 'Evenglow#test'),
        revoke: (username) => {
            current().users.delete(username)
        },
        restart: () => {
            restart(current())
        },
        factoryReset: () => {
            factoryReset(current())
        },
        jumpClock: (ms) => {
            jumpClock(current(), ms)
        },
        call: (method, path, body = null) =>
            cloneJson(
                current().perform({
                    method,
                    path: `/api/${OTHER_APP}${path}`,
                    body: parseBody(JSON.stringify(body)),
                    source: 'request',
                }),
            ),
        putV2: (type, id, body) =>
            putResource(current(), type, v2Id(type, id), body).status,
        offerUpdate: (update) => {
            current().firmware.offered = update
        },
        setLight: (id, state) => {
            changeAtWall(current(), id, state)
        },
        setSensor: (id, state) => {
            setSensorState(current(), id, state)
        },
        joinLight: (light) => addLight(current(), cloneJson(light)),
        addNewLight: (light, serial) => {
            current().search.waiting.push({ light: cloneJson(light), serial })
        },
    }
}
