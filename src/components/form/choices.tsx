import type { Group } from '../../domain/lights/group'
import type { Layout } from '../../domain/lights/home'
import type { Choice } from '../controls/ChoiceDialog'
import { groupIcon } from '../light/icons'
import type { ChecklistItem } from './Checklist'

export function groupChoices(groups: Group[]): Choice<string>[] {
    return groups.map((group) => ({
        value: group.id,
        label: group.name,
        leading: groupIcon(group),
    }))
}

/** Each with its room, since lights often share a name. */
export function lightItems({ lights, groups }: Layout): ChecklistItem[] {
    const rooms = groups.filter(({ kind }) => kind === 'room')
    return Object.values(lights).map(({ id, name }) => ({
        id,
        name,
        detail: rooms.find(({ lightIds }) => lightIds.includes(id))?.name,
    }))
}
