import type { Group } from '../../domain/lights/group'
import type { Layout } from '../../domain/lights/home'
import type { Choice } from '../controls/ChoiceDialog'
import { groupIcon } from '../light/icons'
import { lightsByRoom } from '../light/lightsByRoom'
import { roomsFirst } from '../light/roomsFirst'
import type { ChecklistItem } from './Checklist'

export function groupChoices(groups: Group[]): Choice<string>[] {
    return roomsFirst(groups).map((group) => ({
        value: group.id,
        label: group.name,
        leading: groupIcon(group),
    }))
}

/** Room by room, each with its room, since lights often share a name. */
export function lightItems(layout: Layout): ChecklistItem[] {
    return lightsByRoom(layout).flatMap(({ room, lights }) =>
        lights.map(({ id, name }) => ({ id, name, detail: room?.name })),
    )
}
