import { omit } from 'es-toolkit'
import type {
    FakeBridge,
    FakeBridgeOptions,
} from '../../dev/fake-bridge/fakeBridge'
import { aFakeLight, homeOf } from '../../dev/fake-bridge/homes'
import type { HomeParts } from '../../dev/fake-bridge/homes/homeOf'
import { pairAt, type Harness } from '../../dev/harness/harness'
import type { RunningApp } from '../../dev/harness/runningApp'
import { toFile } from '../domain/backup/toFile'
import type { LightAction } from '../domain/presets/action'
import { planInstall } from '../domain/snapshot/planInstall'
import { NO_CHOICES, type Choices } from '../domain/snapshot/preview'
import type { Snapshot } from '../domain/snapshot/snapshot'
import { EMPTY_USER_DATA, type UserData } from '../domain/userData/userData'
import { saveNow } from '../store/core/persistence/savedData'
import {
    geoHomeSaved,
    presetSaved,
    profileSaved,
    scheduleSaved,
    widgetSlotsSaved,
} from '../store/core/userData/userDataSlice'
import { exportBackup } from '../store/features/backup/export'
import { pickBackup } from '../store/features/backup/import'
import { previewSetUpAgain } from '../store/features/bridgeChange/reset'
import { lookUpBridge, pairBridge } from '../store/features/pairing/pairing'
import { selectScheduleViews } from '../store/features/schedules/selectors'
import { installSnapshot } from '../store/features/snapshot/install'
import { syncBridge } from '../store/sync/syncBridge'
import { aStrangerAt } from './connection'
import { numbered } from './lights'

const NEW_HOST = '192.0.2.30'

type Phone = Pick<Harness, 'phone' | 'clock'> & { app: RunningApp }
type Contents = Partial<UserData> & Partial<Omit<Snapshot, 'userData'>>

export const applying = (presetId: string): LightAction => ({
    kind: 'preset',
    presetId,
})

export const switchingOff = (
    lightIds: string[],
    groupIds: string[] = [],
): LightAction => ({
    kind: 'off',
    target: { lightIds, groupIds },
})

export function aSnapshot({
    bridgeId = null,
    lights = [],
    groups = [],
    doneIds = [],
    remoteAddress = null,
    ...userData
}: Contents = {}): Snapshot {
    return {
        bridgeId,
        lights,
        groups,
        doneIds,
        remoteAddress,
        userData: { ...EMPTY_USER_DATA, ...userData },
    }
}

/** The text of an export. */
export function aBackup(contents?: Contents) {
    return JSON.stringify(
        toFile(aSnapshot(contents), Date.parse('2027-01-10T12:00:00Z')),
    )
}

/** The text of an export without the fields that version 2 added. */
export function aVersion1Backup(contents?: Contents) {
    const file = omit(toFile(aSnapshot(contents), 0), [
        'roomOrder',
        'exemptLightIds',
        'pinnedTiles',
        'hiddenTiles',
        'accessories',
        'away',
    ])
    return JSON.stringify({ ...file, version: 1 })
}

/** Colour lights, numbered from 1. One name is the same light in every home. */
export function homeWithLights(
    names: string[],
    groups: HomeParts['groups'] = {},
) {
    const lights = numbered(names.map((name) => aFakeLight('color', name)))
    return homeOf({ lights, groups })
}

/** Saves these as the editors do, and waits until the bridge holds them. */
export async function seed(
    { app }: Pick<Phone, 'app'>,
    userData: Partial<UserData>,
) {
    const { presets, schedules, geoHome, geoProfiles, widgetSlots } = {
        ...EMPTY_USER_DATA,
        ...userData,
    }
    for (const preset of presets) app.dispatch(presetSaved(preset))
    for (const schedule of schedules) app.dispatch(scheduleSaved(schedule))
    for (const profile of geoProfiles) app.dispatch(profileSaved(profile))
    if (geoHome) app.dispatch(geoHomeSaved(geoHome))
    if (widgetSlots.length > 0) app.dispatch(widgetSlotsSaved(widgetSlots))
    await app.dispatch(syncBridge())
    await app.dispatch(saveNow())
}

export async function exportText({ app, phone }: Phone) {
    await app.dispatch(exportBackup())
    return phone.files.shared.at(-1)?.text ?? ''
}

export async function previewOf({ app, phone }: Phone, text: string) {
    phone.files.offer('backup.json', text)
    const preview = await app.dispatch(pickBackup())
    if (preview === null) throw new Error('The picker was cancelled.')
    return preview
}

/** Gives what the preview showed. */
export async function importText(
    harness: Phone,
    text: string,
    answers: Partial<Choices> = {},
) {
    const preview = await previewOf(harness, text)
    const choices = { ...NO_CHOICES, ...answers }
    await harness.app.dispatch(installSnapshot(preview, choices))
    await harness.app.dispatch(syncBridge())
    return { ...preview, ...planInstall(preview, choices) }
}

export function uninstall({ phone, killApp }: Harness) {
    killApp()
    phone.storage.items.clear()
    phone.secrets.items.clear()
}

export function aNewBridge(harness: Harness, options?: FakeBridgeOptions) {
    return aStrangerAt(harness, NEW_HOST, { name: 'New bridge', ...options })
}

export function pairWith({ app }: Phone, bridge: FakeBridge, host = NEW_HOST) {
    return pairAt(host, app, bridge)
}

/** Presses the link button of the bridge from `aNewBridge`, and goes no further than the preview. */
export async function previewMoveTo(
    { app }: Phone,
    bridge: FakeBridge,
    signal = new AbortController().signal,
) {
    const found = await app.dispatch(
        lookUpBridge({ host: NEW_HOST, port: null }),
    )
    bridge.pressLinkButton()
    const preview = await app.dispatch(pairBridge(found, signal))
    if (preview === null) throw new Error('The pairing was cancelled.')
    return preview
}

export async function setUpAgain(
    app: RunningApp,
    answers: Partial<Choices> = {},
) {
    const preview = await app.dispatch(previewSetUpAgain())
    await app.dispatch(installSnapshot(preview, { ...NO_CHOICES, ...answers }))
    await app.dispatch(syncBridge())
}

/** By schedule id. */
export function statusesIn({ app, clock }: Phone) {
    return Object.fromEntries(
        selectScheduleViews(app.state(), clock.now()).map(
            ({ schedule, status }) => [schedule.id, status.kind],
        ),
    )
}

export const userDataIn = ({ app }: Phone) => app.state().saved.userData

/** Closes the app with every light on, and names the lights that are off after this time. */
export async function switchedOffWithin(
    { bridge, clock, closeApp }: Pick<Harness, 'bridge' | 'clock' | 'closeApp'>,
    ms: number,
) {
    await closeApp()
    const lights = Object.entries(bridge.lights())
    for (const [id] of lights) bridge.setLight(id, { on: true })
    await clock.delay(ms)
    return lights
        .filter(([id]) => !bridge.light(id).on)
        .map(([, { name }]) => name)
}
