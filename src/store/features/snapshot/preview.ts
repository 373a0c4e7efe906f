import { noop, pick } from 'es-toolkit'
import { createBridgeApi, type BridgeApi } from '../../../bridge/api'
import { AppError } from '../../../domain/common/appError'
import { canUseRules, type Bridge } from '../../../domain/connection/bridge'
import { presentGroup } from '../../../domain/lights/knownGroups'
import {
    createLightIdMap,
    recogniseLights,
} from '../../../domain/lights/knownLights'
import {
    hasSameLightsAndGroups,
    listedGroups,
    type Destination,
    type Preview,
} from '../../../domain/snapshot/preview'
import type { Snapshot } from '../../../domain/snapshot/snapshot'
import type { Services } from '../../../services/services'
import { requireBridge } from '../../core/connection/selectors'
import { refreshHome } from '../../core/home/refresh'
import type { AppThunk } from '../../types'
import { selectKeptUserData, selectSnapshotBeforeReset } from './selectors'

type Known = Pick<Destination, 'knownLights' | 'knownGroups'>

/**
 * Reads the bridge, and changes nothing. With no backup, the preview is of moving the
 * phone's own data there.
 */
export function readPreview(
    bridge: Bridge,
    backup: Snapshot | null = null,
): AppThunk<Promise<Preview>> {
    return async (dispatch) =>
        dispatch(previewOn(await dispatch(readDestination(bridge)), backup))
}

export function readPreviewAgain(preview: Preview): AppThunk<Promise<Preview>> {
    return readPreview(preview.destination.bridge, backupOf(preview))
}

/** The preview with what the phone knows by now. */
export function updatePreview(preview: Preview): AppThunk<Preview> {
    return (dispatch, getState) => {
        const { bridge, knownLights, knownGroups } = getState().saved
        const destination =
            bridge?.id === preview.destination.bridge.id
                ? { ...preview.destination, bridge, knownLights, knownGroups }
                : preview.destination
        return dispatch(previewOn(destination, backupOf(preview)))
    }
}

/** The owner agreed to what was shown, and to nothing else. */
export function assertStillTrue(shown: Preview, latest: Preview): void {
    if (!hasSameLightsAndGroups(shown.destination, latest.destination))
        throw new AppError('previewOutdated')
}

function backupOf({ kind, snapshot }: Preview): Snapshot | null {
    return kind === 'import' ? snapshot : null
}

function previewOn(
    destination: Destination,
    backup: Snapshot | null,
): AppThunk<Preview> {
    return (_dispatch, getState, { services }) => ({
        kind: backup ? 'import' : 'bridgeChange',
        snapshot: backup ?? selectSnapshotBeforeReset(getState()),
        destination,
        current: selectKeptUserData(getState()),
        now: services.clock.now(),
    })
}

function readDestination(bridge: Bridge): AppThunk<Promise<Destination>> {
    return async (dispatch, getState, { bridge: pairedApi, services }) => {
        if (bridge.id === requireBridge(getState()).id) {
            await dispatch(refreshHome())
            const known = pick(getState().saved, ['knownLights', 'knownGroups'])
            return readRest(pairedApi, bridge, known)
        }
        // The app stays with the paired bridge until the owner confirms.
        const api = createBridgeApi(services, {
            bridge: () => bridge,
            lightIds: () => createLightIdMap({}),
            onStatus: noop,
        })
        return readRest(api, bridge, await readLightsAndGroups(api, services))
    }
}

async function readLightsAndGroups(
    api: BridgeApi,
    { clock, newUuid }: Services,
): Promise<Known> {
    const [lights, groups] = await Promise.all([
        api.readLights(),
        api.readGroups(),
    ])
    const knownLights = recogniseLights({}, lights, clock.now())
    const { toApp } = createLightIdMap(knownLights)
    const knownGroups = groups.map(({ bridgeLightIds, ...group }) =>
        presentGroup({
            ...group,
            id: newUuid(),
            lightIds: bridgeLightIds.map(toApp),
        }),
    )
    return { knownLights, knownGroups }
}

async function readRest(
    api: BridgeApi,
    bridge: Bridge,
    known: Known,
): Promise<Destination> {
    const [freeGroupSlots, { daylight }] = await Promise.all([
        api.readFreeGroupSlots(listedGroups(known).length),
        api.readResourceLists(),
    ])
    return {
        bridge,
        ...known,
        freeGroupSlots,
        daylight: canUseRules(bridge) ? daylight : null,
    }
}
