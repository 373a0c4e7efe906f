import { range } from 'es-toolkit'
import { cloneJson } from './cloneJson'
import type { Model } from './simulation/model'
import { setSensorState } from './simulation/sensor'
import { runBehaviors } from './v2/accessoryBehaviors'
import type { V2Home } from './v2/home'
import type { WireSensor } from './wire'

const SHORT_PRESS_MS = 150
const REPEAT_MS = 800
const PRESENCE_MS = 15_000

/** By model id: each button's press, then its release. */
const ZGP_CODES: Record<string, number[][] | undefined> = {
    ZGPSWITCH: [[34], [16], [17], [18]],
    FOHSWITCH: [
        [16, 20],
        [17, 21],
        [19, 23],
        [18, 22],
        [100, 101],
        [98, 99],
    ],
}

/** What people do to switches and sensors. Ids are those of the sensors. */
export interface AccessoryControls {
    /** Buttons are counted from 1. From 800 ms on, it is a hold. */
    pressButton: (id: string, button: number, forMs?: number) => void
    /** In thousandths of a turn, clockwise. */
    turnDial: (id: string, rotation: number) => void
    /** The sensor reports presence until 15 seconds after the last motion. */
    walkPast: (id: string) => void
    /** The sensors of a device, for a search to find. */
    addNewSensors: (sensors: WireSensor[]) => void
    /** Adds a contact sensor, or changes it. */
    setContact: (id: string, contact: V2Home['contacts'][string]) => void
}

function report(model: Model, id: string, state: WireSensor['state']): void {
    const sensor = model.sensors.get(id)
    if (sensor && sensor.config.on !== false) runBehaviors(model, sensor, state)
    setSensorState(model, id, state)
}

function eventsOfPress(
    modelId: string,
    button: number,
    forMs: number,
): [afterMs: number, code: number][] {
    const codes = ZGP_CODES[modelId]?.[button - 1]
    if (codes) return codes.map((code, index) => [index * forMs, code])
    const base = button * 1000
    const repeats = range(REPEAT_MS, forMs, REPEAT_MS).map(
        (ms): [number, number] => [ms, base + 1],
    )
    return [[0, base], ...repeats, [forMs, base + (repeats.length > 0 ? 3 : 2)]]
}

export function createAccessoryControls(
    current: () => Model,
): AccessoryControls {
    function reportAfter(
        ms: number,
        id: string,
        state: WireSensor['state'],
    ): void {
        const model = current()
        model.events.add(model.now + ms, `/sensors/${id}`, () => {
            report(model, id, state)
        })
    }

    return {
        pressButton(id, button, forMs = SHORT_PRESS_MS) {
            const modelId = current().sensors.get(id)?.modelid ?? ''
            for (const [ms, buttonevent] of eventsOfPress(
                modelId,
                button,
                forMs,
            ))
                reportAfter(ms, id, { buttonevent })
        },
        turnDial(id, expectedrotation) {
            report(current(), id, { expectedrotation })
        },
        walkPast(id) {
            const model = current()
            model.events.cancel(`/sensors/${id}`)
            if (!model.sensors.get(id)?.state.presence)
                report(model, id, { presence: true })
            reportAfter(PRESENCE_MS, id, { presence: false })
        },
        addNewSensors(sensors) {
            current().sensorSearch.waiting.push(...cloneJson(sensors))
        },
        setContact(id, contact) {
            current().v2.contacts[id] = { ...contact }
        },
    }
}
