import { isEqual, isSubset, sortBy } from 'es-toolkit'
import fc from 'fast-check'
import { recalledSceneIds } from './contents'
import { diff, type Actual } from './diff'
import { resolveTags, tagKeyOf } from './resolveTags'
import type { DesiredResource } from './resource'

/** A fade: its start ("s") and its main part ("m") fire at `minute`, each with a scene. */
interface Version {
    minute: number
    bri: number
    lightIds: string[]
    parts: string[]
}

const aVersion = fc.record<Version>({
    minute: fc.nat(2),
    bri: fc.constantFrom(50, 200),
    lightIds: fc.subarray(['1', '2', '3'], { minLength: 1 }),
    parts: fc.constantFrom([], ['m'], ['s', 'm'], ['m', 'e', 's']),
})
/** Earlier edits, each cut off after some operations. */
const aHistory = fc.array(fc.tuple(aVersion, fc.nat(12)), { maxLength: 4 })

function resourcesOf({ minute, bri, lightIds, parts }: Version) {
    const changes = Object.fromEntries(
        lightIds.map((id) => [id, { on: true, bri }]),
    )
    return parts.flatMap((tag): DesiredResource[] => [
        {
            type: 'schedule',
            tag,
            timing: { kind: 'weekly', weekdays: [1], secondOfDay: minute * 60 },
            actions: [{ kind: 'recallScene', sceneId: tag }],
        },
        { type: 'scene', tag, changes },
    ])
}

/** The least that can stand in for a bridge and the executor. */
function aBridgeAfter(history: [Version, number][]) {
    const actual: Actual = {
        resources: [],
        sceneChanges: {},
        goneLightIds: [],
        skewMs: 0,
        isOutOfScenes: false,
    }
    let lastId = 0

    function store(desired: DesiredResource, id: string) {
        const listed = {
            id,
            tag: desired.tag,
            name: '',
            hasOurCredential: true,
        }
        if (desired.type === 'schedule')
            actual.resources.push({
                ...desired,
                ...listed,
                enabled: true,
                createdAt: null,
            })
        if (desired.type === 'scene') {
            actual.sceneChanges[id] = desired.changes
            actual.resources.push({
                ...listed,
                type: 'scene',
                lightIds: Object.keys(desired.changes),
                bridgeGroupId: null,
                revision: null,
                isLocked: false,
                isRecyclable: false,
            })
        }
    }

    function write(version: Version, operationCount = Infinity) {
        const { operations, ids } = diff(resourcesOf(version), actual)
        for (const operation of operations.slice(0, operationCount)) {
            lastId += 1
            const id = 'held' in operation ? operation.held.id : String(lastId)
            actual.resources = actual.resources.filter((each) => each.id !== id)
            if (operation.kind === 'delete') continue
            store(resolveTags(operation.desired, ids), id)
            ids[tagKeyOf(operation.desired)] = id
        }
    }

    const firings = () =>
        sortBy(actual.resources, ['tag'])
            .filter((resource) => resource.type === 'schedule')
            .map((schedule) => ({
                tag: schedule.tag,
                timing: schedule.timing,
                changes:
                    actual.sceneChanges[recalledSceneIds(schedule).join()] ??
                    {},
                hasScene: actual.resources.some(({ id }) =>
                    recalledSceneIds(schedule).includes(id),
                ),
            }))

    for (const [version, operationCount] of history)
        write(version, operationCount)
    return { actual, write, firings }
}

const OPTIONS = { seed: 11, numRuns: 300 }

it('leads from any half-written state to just what is desired', () => {
    fc.assert(
        fc.property(aHistory, aVersion, (history, version) => {
            const { minute, bri, lightIds, parts } = version
            const bridge = aBridgeAfter([...history, [version, Infinity]])

            expect(bridge.actual.resources).toHaveLength(2 * parts.length)
            expect(bridge.firings()).toEqual(
                ['e', 'm', 's']
                    .filter((tag) => parts.includes(tag))
                    .map((tag) => ({
                        tag,
                        timing: {
                            kind: 'weekly',
                            weekdays: [1],
                            secondOfDay: minute * 60,
                        },
                        changes: Object.fromEntries(
                            lightIds.map((id) => [id, { on: true, bri }]),
                        ),
                        hasScene: true,
                    })),
            )
        }),
        OPTIONS,
    )
})

it('finds nothing to do once its operations are done', () => {
    fc.assert(
        fc.property(aHistory, aVersion, (history, version) => {
            const { actual } = aBridgeAfter([...history, [version, Infinity]])

            expect(diff(resourcesOf(version), actual).operations).toEqual([])
        }),
        OPTIONS,
    )
})

it('never leaves a schedule without its scene', () => {
    fc.assert(
        fc.property(aHistory, (history) => {
            const firings = aBridgeAfter(history).firings()

            expect(firings.filter(({ hasScene }) => !hasScene)).toEqual([])
        }),
        OPTIONS,
    )
})

it('never leaves a light with the start of a fade and no main part', () => {
    fc.assert(
        fc.property(aHistory, (history) => {
            const firings = aBridgeAfter(history).firings()

            for (const start of firings.filter(({ tag }) => tag === 's')) {
                const fadedIds = firings
                    .filter(
                        ({ tag, timing }) =>
                            tag === 'm' && isEqual(timing, start.timing),
                    )
                    .flatMap(({ changes }) => Object.keys(changes))
                expect(isSubset(fadedIds, Object.keys(start.changes))).toBe(
                    true,
                )
            }
        }),
        { ...OPTIONS, numRuns: 2000 },
    )
})

it('keeps a main part through any edits that want one', () => {
    const anEnabledVersion = aVersion.filter(({ parts }) => parts.length > 0)
    fc.assert(
        fc.property(
            anEnabledVersion,
            fc.array(fc.tuple(anEnabledVersion, fc.nat(12)), { maxLength: 4 }),
            (first, edits) => {
                const firings = aBridgeAfter([
                    [first, Infinity],
                    ...edits,
                ]).firings()

                expect(firings.map(({ tag }) => tag)).toContain('m')
            },
        ),
        OPTIONS,
    )
})
