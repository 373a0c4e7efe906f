import { mapValues } from 'es-toolkit'
import type { RunningApp } from '../../dev/world/runningApp'
import type { GeoProfile } from '../domain/geofence'
import { SECOND } from '../domain/time'
import { slotKey, type WidgetSlot } from '../domain/widgetSlot'
import type { RegionSide } from '../services/location'
import {
    geoHomeSaved,
    presetSaved,
    profileSaved,
    widgetSlotsSaved,
} from '../store/library/librarySlice'
import { aPreset, aProfile, BERLIN } from './builders'
import { setUpRemote } from './connection'
import { groupNamed } from './presets'
import { aPairedWorld, type TestWorldOptions } from './world'

export const FENCE = { ...BERLIN, radiusM: 200 }

/** Lights the bedside lamp, which is off in the demo home. */
export const EVENING = aPreset({
    id: 'evening',
    states: { 8: { on: true, bri: 200, ct: 400 } },
})

/** Evening on arriving and all off on leaving, at any time. */
export const ANY_TIME = aProfile({ arrivePresetId: EVENING.id })

export const outcomesIn = (app: RunningApp) =>
    app.state().saved.presence.activity.map(({ outcome }) => outcome)

export function addProfiles(app: RunningApp, ...profiles: GeoProfile[]) {
    app.dispatch(presetSaved(EVENING))
    for (const profile of profiles) app.dispatch(profileSaved(profile))
}

interface Options extends TestWorldOptions {
    hasRemote?: boolean
}

async function aHome({ hasRemote = true, ...options }: Options) {
    const world = await aPairedWorld(options)
    if (hasRemote) await setUpRemote(world)
    return world
}

/** The app is open, and the fence has just been enabled with one profile. */
export async function aFencedWorld(options: Options = {}) {
    const world = await aHome(options)
    world.phone.location.setAccess('granted')
    addProfiles(world.app, ANY_TIME)
    world.app.dispatch(geoHomeSaved({ ...FENCE, enabled: true }))
    await world.clock.delay(5 * SECOND)
    return world
}

/** The app knows on which side the phone is, and has been closed. The phone is on mobile data. */
export async function aWorldWithPhone(side: RegionSide, options?: Options) {
    const world = await aFencedWorld(options)
    await world.phone.location.report(side)
    await world.closeApp()
    world.phone.network.join('other')

    /** The system starts the app with no screen, and ends it as soon as the task ends. */
    async function wakeWith(reported: RegionSide) {
        world.start('background')
        await world.phone.location.report(reported)
        world.killApp()
    }
    return { ...world, wakeWith }
}

/** The app is open, and its widget has a button of each kind. The kitchen is lit, the balcony is not. */
export async function aWidgetWorld(options: Options = {}) {
    const world = await aHome(options)
    const kitchen = groupNamed(world.app, 'Kitchen')
    const slots = {
        preset: { kind: 'preset', presetId: EVENING.id },
        kitchen: { kind: 'group', groupId: kitchen.id },
        balcony: { kind: 'lights', name: 'Balcony', lightIds: ['12'] },
        allOff: { kind: 'allOff' },
    } satisfies Record<string, WidgetSlot>
    world.app.dispatch(presetSaved(EVENING))
    world.app.dispatch(widgetSlotsSaved(Object.values(slots)))
    await world.clock.delay(5 * SECOND)
    return { ...world, keys: mapValues(slots, slotKey) }
}
