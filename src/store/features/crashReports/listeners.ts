import { appStarted } from '../../core/async/phoneEvents'
import { whenChanged } from '../../core/async/predicates'
import { selectBridge, selectStatus } from '../../core/connection/selectors'
import { selectGeoHome } from '../../core/userData/selectors'
import type { RootState, StartListening } from '../../types'

/** Starts the crash reports, and tells them what must never appear in one. */
export function addCrashReportListeners(startListening: StartListening): void {
    // Pairing again leaves the earlier credential valid.
    const credentials = new Set<string>()

    startListening({
        actionCreator: appStarted,
        effect: (_action, api) => {
            api.extra.services.crashReports.start(() => [
                ...credentials,
                ...selectPrivateTexts(api.getState()),
            ])
        },
    })
    startListening({
        predicate: whenChanged(selectBridge, selectStatus),
        effect: async (_action, api) => {
            const bridge = selectBridge(api.getState())
            const credential =
                bridge &&
                (await api.extra.services.secrets
                    .read(bridge.id)
                    .catch(() => null))
            if (credential !== null) credentials.add(credential)
        },
    })
}

function selectPrivateTexts(state: RootState): string[] {
    const bridge = selectBridge(state)
    const geoHome = selectGeoHome(state)
    const texts = [
        bridge?.id,
        bridge?.address.host,
        bridge?.remote?.address.host,
        geoHome?.lat,
        geoHome?.lng,
    ]
    return texts.flatMap((text) => text?.toString() ?? [])
}
