import { isEqual } from 'es-toolkit'
import type { SyncStatus } from '../../src/domain/sync/syncRecord'
import { selectTakeovers } from '../../src/store/features/accessories/selectors'
import {
    selectAccessoryView,
    selectAccessoryViews,
} from '../../src/store/features/accessories/views'
import { demoV2 } from '../fake-bridge/homes/demoV2'
import { DEMO_DIMMER } from '../fake-bridge/homes/fakeAccessories'
import type { FaultRun } from './run'

const SETTLED: SyncStatus[] = [
    { kind: 'off' },
    { kind: 'failed', errorCode: 'noRoom' },
    { kind: 'failed', errorCode: 'noLights' },
]

export function failedSetupIds({ app }: FaultRun): string[] {
    return selectAccessoryViews(app.state())
        .filter(({ status }) => status?.kind === 'failed')
        .map(({ accessory }) => accessory.id)
}

export function everySetupIsSettled({ app }: FaultRun): string[] {
    return selectAccessoryViews(app.state())
        .filter(
            ({ status }) =>
                status &&
                status.kind !== 'active' &&
                !SETTLED.some((each) => isEqual(each, status)),
        )
        .map(
            ({ accessory, status }) =>
                `${accessory.name} is still ${JSON.stringify(status)}`,
        )
}

/** It is on the bridge as it always was, or else on the phone for as long as the owner has the dimmer. */
export function officialSetupIsKept({ app, bridge }: FaultRun): string[] {
    const { address } = DEMO_DIMMER
    const stored =
        selectAccessoryView(app.state(), address)?.setup &&
        selectTakeovers(app.state())[address]?.behaviors[0]?.configuration
    const copies = [
        JSON.stringify(bridge.v2().behaviors.dimmer?.configuration),
        stored,
    ]
    return copies.includes(
        JSON.stringify(demoV2().behaviors?.dimmer?.configuration),
    )
        ? []
        : ["The official app's set-up of the dimmer is lost"]
}
