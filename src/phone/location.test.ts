import { delay } from 'es-toolkit'
import { GeofencingEventType, GeofencingRegionState } from 'expo-location'

import { location } from './location'

type Task = (body: object) => Promise<void>

const HOME = { lat: 52.5, lng: 13.4, radiusM: 200 }

const mockRegions = new Map<string, object[]>()
const mockTasks = new Map<string, Task>()

// As on Android: the geofencing queries need access, and an unknown task throws.
jest.mock('expo-location', () => ({
    ...jest.requireActual<object>('expo-location'),
    getCurrentPositionAsync: () =>
        Promise.resolve({ coords: { latitude: 48.1, longitude: 11.6 } }),
    startGeofencingAsync: (name: string, regions: object[]) =>
        Promise.resolve(mockRegions.set(name, regions)),
    stopGeofencingAsync: () => Promise.reject(new Error('No access')),
    hasStartedGeofencingAsync: () => Promise.reject(new Error('No access')),
}))
jest.mock('../../modules/bridge-transport', () => ({}))
jest.mock('expo-task-manager', () => ({
    defineTask: (name: string, task: Task) => mockTasks.set(name, task),
    isTaskRegisteredAsync: (name: string) =>
        Promise.resolve(mockRegions.has(name)),
    unregisterTaskAsync: (name: string) =>
        mockRegions.delete(name)
            ? Promise.resolve()
            : Promise.reject(new Error('Task not found')),
}))

/** The sides that a slow handler has dealt with by the time the task ends. */
async function sidesHandledFor(body: object) {
    const sides: string[] = []
    location.onReport(async (side) => {
        await delay(1)
        sides.push(side)
    })
    await location.watch(HOME)
    for (const name of mockRegions.keys()) await mockTasks.get(name)?.(body)
    return sides
}

function report(eventType: GeofencingEventType, state: GeofencingRegionState) {
    return { data: { eventType, region: { state } }, error: null }
}

beforeEach(() => {
    mockRegions.clear()
    mockTasks.clear()
})

it('the position is the latitude and longitude of the phone', async () => {
    expect(await location.position()).toEqual({ lat: 48.1, lng: 11.6 })
})

it('a new region replaces the one watched so far', async () => {
    await location.watch({ lat: 1, lng: 2, radiusM: 100 })
    await location.watch(HOME)

    expect([...mockRegions.values()]).toMatchObject([
        [{ latitude: 52.5, longitude: 13.4, radius: 200 }],
    ])
})

it('a watch can be ended after access was revoked', async () => {
    await location.watch(HOME)

    await location.unwatch()

    expect(mockRegions.size).toBe(0)
})

it('ending a watch that never began is harmless', async () => {
    await expect(location.unwatch()).resolves.toBeUndefined()
})

it('ending a watch twice at once is harmless', async () => {
    await location.watch(HOME)

    await Promise.all([location.unwatch(), location.unwatch()])

    expect(mockRegions.size).toBe(0)
})

it('the task is defined before onReport returns', () => {
    location.onReport(jest.fn())

    expect(mockTasks.size).toBe(1)
})

it.each([
    ['inside', report(GeofencingEventType.Enter, GeofencingRegionState.Inside)],
    [
        'outside',
        report(GeofencingEventType.Exit, GeofencingRegionState.Outside),
    ],
])('the task lasts until "%s" has been handled', async (side, body) => {
    expect(await sidesHandledFor(body)).toEqual([side])
})

it('an exit into an unknown state is ignored', async () => {
    const body = report(GeofencingEventType.Exit, GeofencingRegionState.Unknown)

    expect(await sidesHandledFor(body)).toEqual([])
})

it('an error from the phone is ignored', async () => {
    const body = {
        data: null,
        error: { code: 5, message: 'Monitoring failed' },
    }

    expect(await sidesHandledFor(body)).toEqual([])
})
