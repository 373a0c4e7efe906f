import type { UserData } from '../../src/domain/userData/userData'

type Item = UserData['presets' | 'schedules' | 'geoProfiles'][number]

const ABSENT = 'absent'

/** What the owner has been told is saved, kept apart from the app. */
export interface Ledger {
    /** Follows a save, or with null a deletion. Until it succeeds, the old version is as right as the new. */
    follow: (
        id: string,
        item: Item | null,
        saving: Promise<unknown>,
    ) => Promise<void>
    /** An import rightly undoes edits, so the next audit finds no fault. */
    excuse: () => void
    /** Lists what user data at rest has lost, then takes that user data as saved. */
    audit: (userData: UserData) => string[]
}

export function createLedger(): Ledger {
    let allowed = new Map<string, { version: string }[]>()
    let isExcused = false

    return {
        async follow(id, item, saving) {
            const entry = { version: item ? versionOf(item) : ABSENT }
            const versions = allowed.get(id) ?? [{ version: ABSENT }]
            versions.push(entry)
            allowed.set(id, versions)
            await saving
            versions.splice(0, versions.indexOf(entry))
        },
        excuse() {
            isExcused = true
        },
        audit({ presets, schedules, geoProfiles }) {
            const held = new Map(
                [...presets, ...schedules, ...geoProfiles].map((item) => [
                    item.id,
                    versionOf(item),
                ]),
            )
            const lost = (isExcused ? [] : [...allowed]).filter(
                ([id, versions]) =>
                    !versions.some(
                        ({ version }) => version === (held.get(id) ?? ABSENT),
                    ),
            )
            allowed = new Map(
                [...held].map(([id, version]) => [id, [{ version }]]),
            )
            isExcused = false
            return lost.map(
                ([id, versions]) =>
                    `${id} is ${held.get(id) ?? ABSENT}, but was saved as ${JSON.stringify(versions)}`,
            )
        },
    }
}

// Only what the app never changes of its own accord, as it does when a group or preset goes.
function versionOf(item: Item): string {
    if ('name' in item) return item.name
    if (item.kind === 'alarm')
        return JSON.stringify([item.trigger, item.weekdays, item.fadeMin])
    return item.kind === 'event' ? item.at : String(item.durationSec)
}
