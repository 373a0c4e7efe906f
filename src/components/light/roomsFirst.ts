import { sortBy } from 'es-toolkit'
import type { Group } from '../../domain/lights/group'

/** The rooms, then the zones and other groups, each in the order that they had. */
export function roomsFirst(groups: Group[]): Group[] {
    return sortBy(groups, [({ kind }) => kind !== 'room'])
}
