import { isBody } from '../api/checks'
import { parseBody } from '../api/router'
import type { FakeHome } from '../wire'
import { homeOf, type HomeParts } from './homeOf'

const LISTS = [
    'groups',
    'scenes',
    'schedules',
    'rules',
    'sensors',
    'resourcelinks',
]

function isLightList(value: unknown): value is HomeParts['lights'] {
    return (
        isBody(value) &&
        Object.values(value).every(
            (light) => isBody(light) && isBody(light.state),
        )
    )
}

/** Reads a bridge's full state or its /lights reply, as text or parsed. */
export function parseHome(json: unknown): FakeHome {
    const capture = typeof json === 'string' ? parseBody(json.trim()) : json
    if (typeof capture === 'string')
        throw new Error('The home is not valid JSON.')
    if (isLightList(capture)) return homeOf({ lights: capture })
    if (!isBody(capture) || !isLightList(capture.lights)) {
        throw new Error(
            "The home is neither a bridge's full state nor its /lights reply.",
        )
    }
    for (const name of LISTS) {
        const list = capture[name] ?? {}
        if (!isBody(list) || !Object.values(list).every(isBody)) {
            throw new Error(`The home's "${name}" must be objects keyed by id.`)
        }
    }
    return homeOf({ ...capture, lights: capture.lights })
}
