import { actionChanges } from '../action'
import { hasSameLights, type Group } from '../group'
import type { Library } from '../library'
import type { Lights, LightStates } from '../light'
import { mapSelections, withoutGroup, withoutPreset } from '../references'
import type { Home } from '../target'
import type { Belongings } from './belongings'
import { matchLights } from './matchLights'

export interface Fitted {
    belongings: Belongings
    /** How many references to lamps that the bridge does not have were dropped. */
    droppedCount: number
}

/** The belongings with the light ids of the paired bridge. */
export function fitToLights(
    belongings: Belongings,
    bridgeId: string,
    lights: Lights,
): Fitted {
    const idNow = matchLights(
        belongings.lights,
        Object.values(lights),
        belongings.bridgeId === bridgeId,
    )
    let droppedCount = 0
    const renumber = (ids: string[]): string[] => {
        const kept = ids.flatMap((id) => idNow(id) ?? [])
        droppedCount += ids.length - kept.length
        return kept
    }
    const renumberStates = (states: LightStates): LightStates =>
        Object.fromEntries(
            Object.entries(states).flatMap(([id, state]) =>
                renumber([id]).map((newId) => [newId, state] as const),
            ),
        )

    const { presets, widgetSlots } = belongings.library
    const groups = belongings.groups.map((group) => ({
        ...group,
        lightIds: renumber(group.lightIds),
    }))
    const library: Library = {
        ...mapSelections(belongings.library, (selection) => ({
            ...selection,
            lightIds: renumber(selection.lightIds),
        })),
        presets: presets.map((preset) => ({
            ...preset,
            states: renumberStates(preset.states),
        })),
        widgetSlots: widgetSlots.map((slot) =>
            slot.kind === 'lights'
                ? { ...slot, lightIds: renumber(slot.lightIds) }
                : slot,
        ),
    }
    return {
        droppedCount,
        belongings: {
            ...belongings,
            bridgeId,
            lights: Object.values(lights),
            groups,
            library: disableAimless(library, { lights, groups }),
        },
    }
}

/** The bridge's group that stands for one of the backup: the same, or else one of that name that shares a lamp. */
export function matchGroup(group: Group, groups: Group[]): Group | undefined {
    const namesakes = groups.filter(
        ({ name }) =>
            name.trim().toLowerCase() === group.name.trim().toLowerCase(),
    )
    const isTwin = ({ lightIds }: Group): boolean =>
        hasSameLights(lightIds, group.lightIds)
    return (
        groups.find(({ id }) => id === group.id) ??
        namesakes.find(isTwin) ??
        groups.find(
            (other) =>
                other.bridgeGroupId === group.bridgeGroupId && isTwin(other),
        ) ??
        namesakes.find(({ lightIds }) =>
            lightIds.some((id) => group.lightIds.includes(id)),
        )
    )
}

/** Points what aimed at a group of the backup at the bridge's group, or with none at its lamps. */
export function repointGroup(
    library: Library,
    from: Group,
    to: Group | undefined,
): Library {
    if (!to || from.lightIds.length === 0) return withoutGroup(library, from)

    const repoint = (id: string): string => (id === from.id ? to.id : id)
    return {
        ...mapSelections(library, (selection) => ({
            ...selection,
            groupIds: selection.groupIds.map(repoint),
        })),
        presets: library.presets.map((preset) =>
            preset.groupId === from.id ? { ...preset, groupId: to.id } : preset,
        ),
        widgetSlots: library.widgetSlots.map((slot) =>
            slot.kind === 'group'
                ? { ...slot, groupId: repoint(slot.groupId) }
                : slot,
        ),
    }
}

/** A backup holds no timers, so those on the phone stay. One whose preset goes is cancelled. */
export function keepTimers(incoming: Library, current: Library): Library {
    const incomingIds = new Set(
        [...incoming.presets, ...incoming.schedules].map(({ id }) => id),
    )
    const timers = current.schedules.filter(
        ({ kind, id }) => kind === 'timer' && !incomingIds.has(id),
    )
    const gonePresets = current.presets.filter(({ id }) => !incomingIds.has(id))
    const merged = {
        ...incoming,
        schedules: [...incoming.schedules, ...timers],
    }
    return gonePresets.reduce(
        (library, preset) => withoutPreset(library, preset),
        merged,
    )
}

function disableAimless(library: Library, home: Home): Library {
    return {
        ...library,
        schedules: library.schedules.map((schedule) => {
            const hasLights =
                Object.keys(
                    actionChanges(schedule.action, library.presets, home),
                ).length > 0
            return hasLights ? schedule : { ...schedule, enabled: false }
        }),
    }
}
