import { GeofencingRegionState, type LocationRegion } from 'expo-location'
import { Platform } from 'react-native'
import type { Harness } from '../../dev/harness/harness'
import { DAY, HOUR, SECOND } from '../domain/time/time'
import { setGeoHomeHere } from '../store/features/geofence/setup'
import { aGeofenceHarness, outcomesIn } from '../test/background'
import { sentCommands } from '../test/commands'
import { BEDSIDE, FLOOR_LAMP } from '../test/demoHome'
import { location } from './location'

type Task = (body: object) => Promise<void>

const { Inside, Outside, Unknown } = GeofencingRegionState

const mockTasks = new Map<string, Task>()
let mockUptimeMs = 0
let mockWatch: { name: string; region?: LocationRegion } = { name: '' }

jest.mock('expo-location', () => {
    const granted = () => Promise.resolve({ status: 'granted', granted: true })
    return {
        ...jest.requireActual<object>('expo-location'),
        hasServicesEnabledAsync: () => Promise.resolve(true),
        requestForegroundPermissionsAsync: granted,
        getForegroundPermissionsAsync: granted,
        getBackgroundPermissionsAsync: granted,
        getCurrentPositionAsync: () =>
            Promise.resolve({ coords: { latitude: 48.1, longitude: 11.6 } }),
        startGeofencingAsync: (name: string, [region]: LocationRegion[]) => {
            mockWatch = { name, region }
            return Promise.resolve()
        },
    }
})
jest.mock('../../modules/bridge-transport', () => ({
    BridgeTransport: { uptimeMs: () => Promise.resolve(mockUptimeMs) },
}))
jest.mock('expo-task-manager', () => ({
    defineTask: (name: string, task: Task) => mockTasks.set(name, task),
    unregisterTaskAsync: () => Promise.resolve(),
}))

beforeEach(() => {
    mockUptimeMs = DAY
})

/** The system starts a new process, runs the task at once, and ends the process with it. */
async function runTask(
    harness: Harness,
    state: GeofencingRegionState,
    { name, region } = mockWatch,
) {
    mockTasks.clear()
    harness.start('background')
    const task = mockTasks.get(name)
    if (!task) throw new Error('The start did not define the task.')
    await task({ data: { region: { ...region, state } }, error: null })
    harness.killApp()
}

async function aClosedApp(state: GeofencingRegionState) {
    const harness = await aGeofenceHarness({ services: { location } })
    await harness.closeApp()
    harness.phone.network.join('other')
    await runTask(harness, state)
    return harness
}

it('applies the preset on arriving, from stored data and with no screen', async () => {
    const harness = await aClosedApp(Outside)

    await runTask(harness, Inside)

    expect(harness.bridge.lights()[BEDSIDE]?.state).toMatchObject({
        on: true,
        bri: 200,
    })
})

it('switches the lights off on leaving', async () => {
    const harness = await aClosedApp(Inside)

    await runTask(harness, Outside)

    expect(harness.bridge.lights()[FLOOR_LAMP]?.state.on).toBe(false)
})

it('switches nothing when the phone loses its position and finds it again', async () => {
    const harness = await aClosedApp(Inside)

    await runTask(harness, Unknown)
    await runTask(harness, Inside)

    expect(sentCommands(harness.bridge)).toEqual([])
})

it('has stored the failure when the bridge cannot be reached', async () => {
    const harness = await aClosedApp(Inside)
    harness.bridge.switches.unreachable = true

    await runTask(harness, Outside)

    expect(outcomesIn(await harness.launch())).toMatchObject([
        { kind: 'failed' },
    ])
})

it('ignores a report about the geofence’s previous location', async () => {
    const harness = await aClosedApp(Outside)
    const oldWatch = mockWatch
    await (await harness.launch()).dispatch(setGeoHomeHere())
    await harness.clock.delay(SECOND)
    await runTask(harness, Inside)

    await runTask(harness, Outside, oldWatch)

    expect(sentCommands(harness.bridge)).toEqual([])
})

it('takes a first report an hour after a restart as a crossing only on iOS', async () => {
    const harness = await aClosedApp(Outside)
    await harness.clock.delay(DAY)
    mockUptimeMs = HOUR

    await runTask(harness, Inside)

    expect(harness.bridge.lights()[BEDSIDE]?.state.on).toBe(
        Platform.OS === 'ios',
    )
})
