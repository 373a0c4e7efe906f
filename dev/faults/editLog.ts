import { isEqual, isPlainObject, union } from 'es-toolkit'
import { isSleepTimer } from '../../src/domain/schedules/sleepTimer'
import type { UserData } from '../../src/domain/userData/userData'

/** The owner's edits, kept apart from the app. Items go by their id, and other parts of the user data by their name. */
export interface EditLog {
    /** Follows a save, or with null a deletion. Until it succeeds, the old value is as right as the new. */
    follow: (
        id: string,
        value: object | null,
        saving: Promise<unknown>,
    ) => Promise<void>
    /** Deleting a preset or a group rightly changes whatever refers to it. */
    allowChangesAround: (deletedId: string) => void
    /** For an edit whose result the app works out. */
    allowChangesTo: (id: string) => void
    /** An import rightly undoes any edit. */
    allowAllChanges: () => void
    /** Lists what differs from the owner's edits, then starts afresh from this user data. */
    compareWith: (userData: UserData) => string[]
}

interface Version {
    value: unknown
}

export function createEditLog(initial: UserData): EditLog {
    let allowed = versionsIn(initial)
    let deletedIds: string[] = []
    let changedIds: string[] = []
    let areAllAllowed = false
    const versionsOf = (id: string): Version[] =>
        allowed.get(id) ?? [{ value: null }]

    function isAllowed(id: string, actual: unknown): boolean {
        return versionsOf(id).some(
            ({ value }) =>
                isEqual(value, actual) ||
                deletedIds.some(
                    (deleted) =>
                        deleted !== id &&
                        JSON.stringify(value).includes(deleted),
                ),
        )
    }

    return {
        async follow(id, value, saving) {
            const version = { value }
            const versions = versionsOf(id)
            versions.push(version)
            allowed.set(id, versions)
            await saving
            versions.splice(0, versions.indexOf(version))
        },
        allowChangesAround(deletedId) {
            deletedIds.push(deletedId)
        },
        allowChangesTo(id) {
            changedIds.push(id)
        },
        allowAllChanges() {
            areAllAllowed = true
        },
        compareWith(userData) {
            const current = versionsIn(userData)
            const differences = union(
                [...allowed.keys()],
                [...current.keys()],
            ).flatMap((id) => {
                const actual = current.get(id)?.[0]?.value ?? null
                if (
                    areAllAllowed ||
                    changedIds.includes(id) ||
                    isAllowed(id, actual)
                )
                    return []
                return [
                    `${id} is ${JSON.stringify(actual)}, but was saved as ${JSON.stringify(versionsOf(id))}`,
                ]
            })
            allowed = current
            deletedIds = []
            changedIds = []
            areAllAllowed = false
            return differences
        },
    }
}

function versionsIn(userData: UserData): Map<string, Version[]> {
    const versions = new Map<string, Version[]>()
    // A sleep timer leaves the user data by itself.
    const schedules = userData.schedules.filter((each) => !isSleepTimer(each))
    for (const [name, part] of Object.entries<unknown>({
        ...userData,
        schedules,
    })) {
        if (Array.isArray(part) && part.every(hasId))
            for (const item of part) versions.set(item.id, [{ value: item }])
        else versions.set(name, [{ value: part }])
    }
    return versions
}

function hasId(value: unknown): value is { id: string } {
    return isPlainObject(value) && 'id' in value
}
