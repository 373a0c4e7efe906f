import { groupBy, range } from 'es-toolkit'
import type { FakeBridge } from '../fakeBridge'
import { radioAddressOf } from '../simulation/device'
import type { WireSensor } from '../wire'

const HOLD_MS = 2000
const LIGHT_LEVELS = { Dark: 10_001, Bright: 25_000 }

interface Control {
    id: string
    label: string
    operate: () => void
}

function controlsOf(
    bridge: FakeBridge,
    id: string,
    sensor: WireSensor,
): Control[] {
    const control = (label: string, operate: () => void): Control => ({
        id: `${id} ${label}`,
        label,
        operate,
    })
    const buttons = (verb: string, forMs?: number): Control[] =>
        range(1, 5).map((button) =>
            control(`${verb} ${String(button)}`, () => {
                bridge.pressButton(id, button, forMs)
            }),
        )

    switch (sensor.type) {
        case 'ZLLSwitch':
            return [...buttons('Press'), ...buttons('Hold', HOLD_MS)]
        case 'ZGPSwitch':
            return buttons('Press')
        case 'ZLLPresence':
            return [
                control('Walk past', () => {
                    bridge.walkPast(id)
                }),
            ]
        case 'ZLLLightLevel':
            return Object.entries(LIGHT_LEVELS).map(([label, lightlevel]) =>
                control(label, () => {
                    bridge.setSensor(id, { lightlevel })
                }),
            )
        default:
            return []
    }
}

/** Each switch and motion sensor, with what the page can do to it. */
export function panelAccessories(
    bridge: FakeBridge,
): { name?: string; controls: Control[] }[] {
    const devices = groupBy(
        Object.entries(bridge.sensors()),
        ([id, sensor]) => radioAddressOf(sensor) ?? id,
    )
    return Object.values(devices)
        .map((sensors) => ({
            name: sensors[0]?.[1].name,
            controls: sensors.flatMap(([id, sensor]) =>
                controlsOf(bridge, id, sensor),
            ),
        }))
        .filter(({ controls }) => controls.length > 0)
}

/** False if there is no such control. */
export function operateAccessory(
    bridge: FakeBridge,
    controlId: string | null,
): boolean {
    const control = panelAccessories(bridge)
        .flatMap(({ controls }) => controls)
        .find(({ id }) => id === controlId)
    control?.operate()
    return control !== undefined
}
