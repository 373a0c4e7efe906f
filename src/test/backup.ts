import type {
    FakeBridge,
    FakeBridgeOptions,
} from '../../dev/fake-bridge/fakeBridge'
import { aLamp, homeOf } from '../../dev/fake-bridge/homes'
import type { HomeParts } from '../../dev/fake-bridge/homes/homeOf'
import type { RunningApp } from '../../dev/world/runningApp'
import { pairAt, type World } from '../../dev/world/world'
import type { Belongings } from '../domain/backup/belongings'
import { toFile } from '../domain/backup/toFile'
import { EMPTY_LIBRARY, type Library } from '../domain/library'
import type { LightAction } from '../domain/target'
import { exportBackup } from '../store/backup/export'
import { pickBackup } from '../store/backup/import'
import { installBelongings } from '../store/backup/install'
import {
    geoHomeSaved,
    presetSaved,
    profileSaved,
    scheduleSaved,
    widgetSlotsSaved,
} from '../store/library/librarySlice'
import { saveNow } from '../store/persistence/savedData'
import { syncBridge } from '../store/placements/sync'
import { selectScheduleViews } from '../store/schedules/selectors'
import { aStrangerAt } from './connection'
import { numbered } from './lights'

const NEW_HOST = '192.0.2.30'

type Phone = Pick<World, 'phone' | 'clock'> & { app: RunningApp }
type Contents = Partial<Library> & Partial<Omit<Belongings, 'library'>>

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

export function someBelongings({
    bridgeId = null,
    lights = [],
    groups = [],
    doneIds = [],
    remoteAddress = null,
    ...library
}: Contents = {}): Belongings {
    return {
        bridgeId,
        lights,
        groups,
        doneIds,
        remoteAddress,
        library: { ...EMPTY_LIBRARY, ...library },
    }
}

/** The text of an export. */
export function aBackup(contents?: Contents) {
    return JSON.stringify(
        toFile(someBelongings(contents), Date.parse('2027-01-10T12:00:00Z')),
    )
}

/** Colour lamps, numbered from 1. One name is the same lamp in every home. */
export function homeWithLamps(
    names: string[],
    groups: HomeParts['groups'] = {},
) {
    const lights = numbered(names.map((name) => aLamp('color', name)))
    return homeOf({ lights, groups })
}

/** Saves these as the editors do, and waits until the bridge holds them. */
export async function furnish(
    { app }: Pick<Phone, 'app'>,
    library: Partial<Library>,
) {
    const { presets, schedules, geoHome, geoProfiles, widgetSlots } = {
        ...EMPTY_LIBRARY,
        ...library,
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

export async function importText(world: Phone, text: string) {
    const preview = await previewOf(world, text)
    await world.app.dispatch(installBelongings(preview.belongings))
    await world.app.dispatch(syncBridge())
    return preview
}

export function uninstall({ phone, killApp }: World) {
    killApp()
    phone.storage.items.clear()
    phone.secrets.items.clear()
}

export function aNewBridge(world: World, options?: FakeBridgeOptions) {
    return aStrangerAt(world, NEW_HOST, { name: 'New bridge', ...options })
}

export function pairWith({ app }: Phone, bridge: FakeBridge, host = NEW_HOST) {
    return pairAt(host, app, bridge)
}

/** By schedule id. */
export function statusesIn({ app, clock }: Phone) {
    return Object.fromEntries(
        selectScheduleViews(app.state(), clock.now()).map(
            ({ schedule, status }) => [schedule.id, status.kind],
        ),
    )
}

export const libraryIn = ({ app }: Phone) => app.state().saved.library
