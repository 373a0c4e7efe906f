import { mapValues } from 'es-toolkit'
import type { RunningApp } from '../../dev/harness/runningApp'
import type { GeoProfile } from '../domain/geofence/geofence'
import { SECOND } from '../domain/time/time'
import { slotKey, type WidgetSlot } from '../domain/widget/widgetSlot'
import type { RegionSide } from '../services/location'
import {
    geoHomeSaved,
    presetSaved,
    profileSaved,
    widgetSlotsSaved,
} from '../store/core/userData/userDataSlice'
import { aPreset, aProfile, BERLIN } from './builders'
import { setUpRemote } from './connection'
import { BALCONY, BEDSIDE } from './demoHome'
import { aPairedHarness, type TestHarnessOptions } from './harness'
import { groupNamed } from './presets'

export const REGION = { ...BERLIN, radiusM: 200 }

/** Switches on the bedside light, which is off in the demo home. */
export const EVENING = aPreset({
    id: 'evening',
    states: { [BEDSIDE]: { on: true, bri: 200, ct: 400 } },
})

/** Evening on arriving and all off on leaving, at any time. */
export const ANY_TIME = aProfile({ arrivePresetId: EVENING.id })

export const outcomesIn = (app: RunningApp) =>
    app.state().saved.presence.activity.map(({ outcome }) => outcome)

export function addProfiles(app: RunningApp, ...profiles: GeoProfile[]) {
    app.dispatch(presetSaved(EVENING))
    for (const profile of profiles) app.dispatch(profileSaved(profile))
}

interface Options extends TestHarnessOptions {
    hasRemote?: boolean
}

async function aHome({ hasRemote = true, ...options }: Options) {
    const harness = await aPairedHarness(options)
    if (hasRemote) await setUpRemote(harness)
    return harness
}

/** The app is open, and the geofence has just been enabled with one profile. */
export async function aGeofenceHarness(options: Options = {}) {
    const harness = await aHome(options)
    harness.phone.location.setAccess('granted')
    addProfiles(harness.app, ANY_TIME)
    harness.app.dispatch(geoHomeSaved({ ...REGION, enabled: true }))
    await harness.clock.delay(5 * SECOND)
    return harness
}

/** The app knows on which side the phone is, and has been closed. The phone is on mobile data. */
export async function aHarnessWithPhone(side: RegionSide, options?: Options) {
    const harness = await aGeofenceHarness(options)
    await harness.phone.location.report(side)
    await harness.closeApp()
    harness.phone.network.join('other')

    /** The system starts the app with no screen, and ends it as soon as the task ends. */
    async function wakeWith(reported: RegionSide) {
        harness.start('background')
        await harness.phone.location.report(reported)
        harness.killApp()
    }
    return { ...harness, wakeWith }
}

/** The app is open, and its widget has a button of each kind. The kitchen is lit, the balcony is not. */
export async function aWidgetHarness(options: Options = {}) {
    const harness = await aHome(options)
    const kitchen = groupNamed(harness.app, 'Kitchen')
    const slots = {
        preset: { kind: 'preset', presetId: EVENING.id },
        kitchen: { kind: 'group', groupId: kitchen.id },
        balcony: { kind: 'lights', name: 'Balcony', lightIds: [BALCONY] },
        allOff: { kind: 'allOff' },
    } satisfies Record<string, WidgetSlot>
    harness.app.dispatch(presetSaved(EVENING))
    harness.app.dispatch(widgetSlotsSaved(Object.values(slots)))
    await harness.clock.delay(5 * SECOND)
    return { ...harness, keys: mapValues(slots, slotKey) }
}
