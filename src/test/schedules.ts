import type { LoggedRequest } from '../../dev/fake-bridge/network'
import { BRIDGE_HOST, type Harness } from '../../dev/harness/harness'
import { waitForSync, type RunningApp } from '../../dev/harness/runningApp'
import { ignoreAppErrors } from '../domain/common/appError'
import { ALL_OFF, type LightAction } from '../domain/presets/action'
import type { Preset } from '../domain/presets/preset'
import type { Alarm, Timer } from '../domain/schedules/schedule'
import { bridgeNow } from '../store/core/bridgeResources/calendar'
import { saveNow } from '../store/core/persistence/savedData'
import { saveEdit } from '../store/core/userData/saveEdit'
import { geoHomeSaved, presetSaved } from '../store/core/userData/userDataSlice'
import { giveBridgeLocation } from '../store/features/schedules/manage'
import { selectScheduleViews } from '../store/features/schedules/selectors'
import { syncBridge } from '../store/sync/syncBridge'
import type { AppThunk } from '../store/types'
import { anAlarm, aPreset, BERLIN } from './builders'
import { PLUG, WARDROBE } from './demoHome'
import { aPairedHarness, type TestHarnessOptions } from './harness'

/** Where a sunrise starts. */
export const DEEP_RED = [0.67, 0.32]

export const WITH_PLUG = {
    [WARDROBE]: { on: true, bri: 254 },
    [PLUG]: { on: true },
}

export const SUNRISE: LightAction = { kind: 'preset', presetId: 'sunrise' }

export function saveSunrise(
    states: Preset['states'] = { [WARDROBE]: { on: true, bri: 254 } },
) {
    return saveEdit(
        presetSaved(aPreset({ id: 'sunrise', name: 'Sunrise', states })),
    )
}

/** Every day at 07:00, after a fade of 30 minutes. */
export function aWakeUp(changes: Partial<Alarm> = {}) {
    return anAlarm({ action: SUNRISE, fadeMin: 30, ...changes })
}

export function atTime(time: string): Pick<Alarm, 'trigger'> {
    return { trigger: { kind: 'time', time } }
}

export function aTimer(changes: Partial<Timer> = {}) {
    return { id: 'timer', action: ALL_OFF, durationSec: 600, ...changes }
}

/** Tells both the phone and the bridge where home is. */
export function settleAt(position = BERLIN): AppThunk {
    return async (dispatch) => {
        await dispatch(
            saveEdit(
                geoHomeSaved({ ...position, radiusM: 200, enabled: false }),
            ),
        )
        await dispatch(giveBridgeLocation(position))
    }
}

/** Makes the edits, and waits until they have reached the bridge or failed to. */
export async function editAndSync(
    app: RunningApp,
    ...edits: AppThunk<Promise<unknown>>[]
) {
    for (const edit of edits) await app.dispatch(edit)
    await app.dispatch(syncBridge()).catch(ignoreAppErrors)
    await app.dispatch(saveNow())
}

type Request = Pick<LoggedRequest, 'method' | 'path'>

const addedPhones: Harness[] = []

afterEach(() => {
    for (const harness of addedPhones.splice(0)) harness.killApp()
})

/** A paired harness whose helpers follow the app through its restarts. */
export async function aScheduleHarness(options?: TestHarnessOptions) {
    const { app, ...harness } = await aPairedHarness(options)
    return withScheduleHelpers(harness, app)
}

/** Another phone that is paired with the same bridge. */
export async function aSecondPhone(first: Pick<Harness, 'addPhone'>) {
    const harness = first.addPhone()
    addedPhones.push(harness)
    return withScheduleHelpers(harness, await harness.pair())
}

export type ScheduleHarness = ReturnType<typeof withScheduleHelpers>

/** For the helpers that take a harness with one run of the app. */
export const withApp = (harness: ScheduleHarness) => ({
    ...harness,
    app: harness.app(),
})

function withScheduleHelpers(harness: Harness, firstRun: RunningApp) {
    const { clock, net } = harness
    let app = firstRun
    const list = () =>
        selectScheduleViews(app.state(), bridgeNow(app.state(), clock))

    return {
        ...harness,
        app: () => app,
        edit: (...edits: AppThunk<Promise<unknown>>[]) =>
            editAndSync(app, ...edits),
        list,
        /** Of the first schedule in the list. */
        status: () => list()[0]?.status,
        firesAt: () => list()[0]?.firesAt,
        waitUntil: (instant: string) =>
            clock.delay(Date.parse(instant) - clock.now()),
        reopen: async () => {
            app = await harness.launch()
            await app.dispatch(waitForSync)
            await app.dispatch(saveNow())
        },
        pairAgain: async () => {
            app = await harness.pair()
        },
        /** Acts once, when the bridge has carried out such a request and before the app hears of it. */
        upon: (matches: (request: Request) => boolean, act: () => unknown) => {
            const device = net.wifi.get(BRIDGE_HOST)
            if (!device) throw new Error('The bridge is not on the network.')

            net.wifi.set(BRIDGE_HOST, async (request) => {
                if (!matches({ method: request.method, path: request.url }))
                    return device(request)

                net.wifi.set(BRIDGE_HOST, device)
                const reply = await device(request)
                await act()
                return reply
            })
        },
    }
}

export function aDuskAlarm(delayMin = 0, changes: Partial<Alarm> = {}) {
    return anAlarm({
        action: SUNRISE,
        trigger: { kind: 'dusk', delayMin },
        ...changes,
    })
}

/** With the preset Sunrise, and a home whose position is known. */
export async function aSunlitHarness(
    options?: TestHarnessOptions,
    position = BERLIN,
) {
    const harness = await aScheduleHarness(options)
    await harness.app().dispatch(saveSunrise())
    await harness.app().dispatch(settleAt(position))
    return harness
}
