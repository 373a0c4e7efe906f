import { GeofencingRegionState, type LocationRegion } from 'expo-location'
import type { World } from '../../dev/world/world'
import { SECOND } from '../domain/time'
import { setHomeHere } from '../store/geofence/fence'
import { aFencedWorld, outcomesIn } from '../test/background'
import { sentCommands } from '../test/commands'
import { location } from './location'

type Task = (body: object) => Promise<void>

const { Inside, Outside, Unknown } = GeofencingRegionState

const mockTasks = new Map<string, Task>()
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
jest.mock('expo-task-manager', () => ({
    defineTask: (name: string, task: Task) => mockTasks.set(name, task),
    unregisterTaskAsync: () => Promise.resolve(),
}))

/** The system starts a new process, runs the task at once, and ends the process with it. */
async function runTask(
    world: World,
    state: GeofencingRegionState,
    { name, region } = mockWatch,
) {
    mockTasks.clear()
    world.start('background')
    const task = mockTasks.get(name)
    if (!task) throw new Error('The start did not define the task.')
    await task({ data: { region: { ...region, state } }, error: null })
    world.killApp()
}

async function aClosedApp(state: GeofencingRegionState) {
    const world = await aFencedWorld({ services: { location } })
    await world.closeApp()
    world.phone.network.join('other')
    await runTask(world, state)
    return world
}

it('applies the preset on arriving, from stored data and with no screen', async () => {
    const world = await aClosedApp(Outside)

    await runTask(world, Inside)

    expect(world.bridge.lights()[8]?.state).toMatchObject({
        on: true,
        bri: 200,
    })
})

it('switches the lights off on leaving', async () => {
    const world = await aClosedApp(Inside)

    await runTask(world, Outside)

    expect(world.bridge.lights()[1]?.state.on).toBe(false)
})

it('switches nothing when the phone loses its position and finds it again', async () => {
    const world = await aClosedApp(Inside)

    await runTask(world, Unknown)
    await runTask(world, Inside)

    expect(sentCommands(world.bridge)).toEqual([])
})

it('has stored the failure when the bridge cannot be reached', async () => {
    const world = await aClosedApp(Inside)
    world.bridge.switches.unreachable = true

    await runTask(world, Outside)

    expect(outcomesIn(await world.launch())).toMatchObject([{ kind: 'failed' }])
})

it('tells a report about the old home from one about the new', async () => {
    const world = await aClosedApp(Outside)
    const oldWatch = mockWatch
    await (await world.launch()).dispatch(setHomeHere())
    await world.clock.delay(SECOND)
    await runTask(world, Inside)

    await runTask(world, Outside, oldWatch)

    expect(sentCommands(world.bridge)).toEqual([])
})
