import {
    createFakeBridge,
    type FakeBridge,
    type FakeBridgeOptions,
} from './fakeBridge'
import { aFakeLight } from './homes'
import {
    serveFakeBridge,
    type FakeBridgeServer,
    type ServerOptions,
} from './server'

export type StartOptions = FakeBridgeOptions & ServerOptions

/** A fake bridge for a developer to use by hand, on port 8090 unless told. */
export async function startFakeBridge(
    options: StartOptions = {},
): Promise<{ bridge: FakeBridge; server: FakeBridgeServer }> {
    const { home, host, port = 8090 } = options
    const bridge = createFakeBridge({
        ...options,
        // The browser preview can only speak HTTP.
        generation: options.generation ?? 'both',
        timeZone:
            options.timeZone ??
            home?.config.timezone ??
            Intl.DateTimeFormat().resolvedOptions().timeZone,
    })
    if (!home) {
        bridge.addNewLight(
            aFakeLight('color', 'Hue color lamp 1', { on: true }),
        )
        bridge.offerUpdate({ bridge: '1973038060', lightIds: ['1', '5'] })
    }
    return { bridge, server: await serveFakeBridge(bridge, { host, port }) }
}
