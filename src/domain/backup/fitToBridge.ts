import { uniq } from 'es-toolkit'
import { actionChanges } from '../action'
import type { Library } from '../library'
import type { LightIdentity, Lights, LightStates } from '../light'
import { actionsOf } from '../profileChoice'
import { mapSelections } from '../references'
import type { Home, LightAction } from '../target'
import type { Belongings } from './belongings'
import { matchLights, type LightMatch } from './matchLights'

export interface Fitted {
    belongings: Belongings
    /** How many references to lamps that the bridge does not have were dropped. */
    droppedCount: number
    /** The lamps of those references, as far as the belongings describe them. */
    missingLights: LightIdentity[]
}

/** The belongings with the light ids of the paired bridge. */
export function fitToBridge(
    belongings: Belongings,
    bridgeId: string,
    lights: Lights,
): Fitted {
    const match = matchLights(
        belongings.lights,
        Object.values(lights),
        belongings.bridgeId === bridgeId,
    )
    const droppedIds: string[] = []
    const { library, groups } = renumberLights(belongings, (id) => {
        const idNow = match(id)
        if (idNow === null) droppedIds.push(id)
        return idNow
    })
    const missingIds = new Set(droppedIds)
    return {
        droppedCount: droppedIds.length,
        missingLights: belongings.lights.filter(({ id }) => missingIds.has(id)),
        belongings: {
            ...belongings,
            bridgeId,
            lights: Object.values(lights),
            groups,
            library: disableAimless(library, { lights, groups }),
        },
    }
}

/** Changes each reference to a lamp, and drops those that have no match. */
export function renumberLights(
    { library, groups }: Belongings,
    match: LightMatch,
): Pick<Belongings, 'library' | 'groups'> {
    const renumber = <T extends { lightIds: string[] }>(item: T): T => ({
        ...item,
        lightIds: uniq(item.lightIds.flatMap((id) => match(id) ?? [])),
    })
    return {
        groups: groups.map(renumber),
        library: {
            ...mapSelections(library, renumber),
            presets: library.presets.map((preset) => ({
                ...preset,
                states: renumberStates(preset.states, match),
            })),
            widgetSlots: library.widgetSlots.map((slot) =>
                slot.kind === 'lights' ? renumber(slot) : slot,
            ),
        },
    }
}

function renumberStates(states: LightStates, match: LightMatch): LightStates {
    const renumbered: LightStates = {}
    for (const [id, state] of Object.entries(states)) {
        const idNow = match(id)
        if (idNow !== null) renumbered[idNow] = state
    }
    return renumbered
}

function disableAimless(library: Library, home: Home): Library {
    const isAimless = (action: LightAction): boolean =>
        Object.keys(actionChanges(action, library.presets, home)).length === 0
    return {
        ...library,
        schedules: library.schedules.map((schedule) =>
            isAimless(schedule.action)
                ? { ...schedule, enabled: false }
                : schedule,
        ),
        geoProfiles: library.geoProfiles.map((profile) => {
            // A profile that does nothing on purpose keeps those below it quiet.
            const actions = actionsOf(profile)
            return actions.length > 0 && actions.every(isAimless)
                ? { ...profile, enabled: false }
                : profile
        }),
    }
}
