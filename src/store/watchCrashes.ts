import { selectBridge, selectStatus } from './connection/selectors'
import { selectGeoHome } from './library/selectors'
import type { Watcher } from './watcher'

/** Starts the crash reports, and tells them what must never appear in one. */
export const watchCrashes: Watcher = ({ getState, onChange, services }) => {
    // Pairing again leaves the earlier credential valid.
    const credentials = new Set<string>()

    async function learnCredential(): Promise<void> {
        const bridge = selectBridge(getState())
        const credential =
            bridge && (await services.secrets.read(bridge.id).catch(() => null))
        if (credential !== null) credentials.add(credential)
    }

    services.crashReports.start(() => {
        const bridge = selectBridge(getState())
        const home = selectGeoHome(getState())
        const texts = [
            ...credentials,
            bridge?.id,
            bridge?.address.host,
            bridge?.remote?.address.host,
            home?.lat,
            home?.lng,
        ]
        return texts.flatMap((text) => text?.toString() ?? [])
    })

    return [
        onChange(selectBridge, () => void learnCredential()),
        onChange(selectStatus, () => void learnCredential()),
    ]
}
