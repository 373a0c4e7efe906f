import { mapValues } from 'es-toolkit'
import { aFakeLight, homeOf } from '../../dev/fake-bridge/homes'
import type { HomeParts } from '../../dev/fake-bridge/homes/homeOf'
import { inProcessDevice } from '../../dev/harness/devices'
import { MINUTE } from '../domain/time/time'
import { CACHE_KEY, SAVED_KEY } from '../store/core/persistence/document'
import { REGION } from './background'
import { locateInBerlin } from './demoHome'
import { aHarness, type TestHarnessOptions } from './harness'

/** What the app had stored on a phone and on its bridge when it was closed. */
interface InstallationSample {
    at: string
    credential: string
    saved: { bridge: { id: string; address: { host: string } } }
    cache: object
    /** Its scenes, schedules and rules. */
    bridge: { scenes: Record<string, object> }
}

/** The home in which the samples were made. All its lights are off. */
export const SAMPLE_HOME = {
    lights: {
        1: aFakeLight('color', 'Bedside'),
        2: aFakeLight('plug', 'Radio'),
        3: aFakeLight('white', 'Sofa'),
        4: aFakeLight('dimmable', 'Shelf'),
        5: aFakeLight('dimmable', 'Porch'),
    },
    groups: { 1: { name: 'Bedroom', class: 'Bedroom', lights: ['1', '2'] } },
}

/** A phone and a bridge five minutes after the sample was taken. The app is not running. */
export async function anInstallation(
    { at, credential, saved, cache, bridge: resources }: InstallationSample,
    options: TestHarnessOptions & { parts?: HomeParts } = {},
) {
    const whitelist = { [credential]: { name: 'Evenglow', 'create date': at } }
    const harness = aHarness({
        ...options,
        now: at,
        bridgeId: saved.bridge.id,
        home: homeOf({
            ...(options.parts ?? SAMPLE_HOME),
            ...resources,
            // The fake bridge works out by itself which scenes are in use.
            scenes: mapValues(resources.scenes, (scene) => ({
                ...scene,
                locked: false,
            })),
            config: { whitelist },
        }),
    })
    const { bridge, clock, net, phone } = harness
    net.wifi.set(saved.bridge.address.host, inProcessDevice(bridge, clock))
    locateInBerlin(bridge)
    phone.secrets.items.set(bridge.id, credential)
    phone.storage.items.set(SAVED_KEY, JSON.stringify(saved))
    phone.storage.items.set(CACHE_KEY, JSON.stringify(cache))
    phone.location.setAccess('granted')
    await phone.location.watch(REGION)
    await clock.delay(5 * MINUTE)

    /** Opens the app, and gives it time to sync. */
    async function open() {
        const app = await harness.launch()
        await clock.delay(MINUTE)
        return { ...harness, app }
    }
    return { ...harness, open }
}
