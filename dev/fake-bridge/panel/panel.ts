import { readFileSync } from 'node:fs'
import { join } from 'node:path'
import { boolean, number, object, string, ValidationError } from 'yup'
import { parseBody } from '../api/router'
import type { FakeBridge } from '../fakeBridge'
import { jsonReply } from '../http'
import { GENERATIONS, type FakeReply, type FakeRequest } from '../network'
import { operateAccessory, panelAccessories } from './accessories'
import { glowOf } from './glow'

const SWITCH_PATCH = object({
    generation: string().oneOf(GENERATIONS),
    latencyMs: number().min(0).max(60_000),
    slow: boolean(),
    unreachable: boolean(),
    refusing: boolean(),
    redirectsHttp: boolean(),
    hasV2: boolean(),
})
    .noUnknown()
    .strict()
    .required()
    .label('The body')

function file(name: string, type: string): FakeReply {
    const body = readFileSync(join(__dirname, name), 'utf8')
    return { status: 200, body, headers: { 'Content-Type': type } }
}

function state(bridge: FakeBridge): FakeReply {
    const { name, localtime, timezone, linkbutton } = bridge.config()
    const rooms = Object.values(bridge.groups()).filter(
        ({ type }) => type === 'Room',
    )
    const { effects, gradients } = bridge.v2()
    const lights = Object.entries(bridge.lights()).map(([id, light]) => {
        const look = bridge.light(id)
        return {
            ...look,
            id,
            name: light.name,
            room: rooms.find(({ lights }) => lights.includes(id))?.name ?? null,
            reachable: light.state.reachable !== false,
            glow: glowOf(look),
            ownEffect: effects[id] === 'no_effect' ? undefined : effects[id],
            gradient: gradients[id]?.map((xy) => glowOf({ on: true, xy })),
        }
    })
    const { id, switches } = bridge
    return jsonReply({
        id,
        name,
        localtime,
        timezone,
        linkbutton,
        switches,
        lights,
        accessories: panelAccessories(bridge),
    })
}

function setSwitches(bridge: FakeBridge, body: string | null): FakeReply {
    try {
        Object.assign(
            bridge.switches,
            SWITCH_PATCH.validateSync(parseBody(body)),
        )
        return state(bridge)
    } catch (error) {
        if (!ValidationError.isError(error)) throw error
        return jsonReply({ error: error.message }, 400)
    }
}

function pressWallSwitch(bridge: FakeBridge, id: string): FakeReply {
    if (!Object.hasOwn(bridge.lights(), id))
        return jsonReply({ error: "The body must be a light's id." }, 400)
    bridge.setLight(id, { on: !bridge.light(id).on })
    return state(bridge)
}

/** Answers for the page and its controls; null for any other request. */
export function answerPanel(
    bridge: FakeBridge,
    { method, path, body }: FakeRequest,
): FakeReply | null {
    switch (`${method} ${path}`) {
        case 'GET /':
            return file('page.html', 'text/html')
        case 'GET /dev/page.css':
            return file('page.css', 'text/css')
        case 'GET /dev/state':
            return state(bridge)
        case 'POST /dev/link-button':
            bridge.pressLinkButton()
            return state(bridge)
        case 'POST /dev/switches':
            return setSwitches(bridge, body)
        case 'POST /dev/wall-switch':
            return pressWallSwitch(bridge, body ?? '')
        case 'POST /dev/accessory':
            return operateAccessory(bridge, body)
                ? state(bridge)
                : jsonReply({ error: "The body must be a control's id." }, 400)
        default:
            return null
    }
}
