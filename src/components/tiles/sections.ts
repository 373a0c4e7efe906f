import { differenceBy, groupBy, partition } from 'es-toolkit'
import type { TFunction } from 'i18next'
import type { Group } from '../../domain/lights/group'
import type { LightInfo } from '../../domain/lights/light'
import { isLeftover } from '../../domain/presets/scene'
import type { Tile } from '../../domain/presets/tile'
import { tileKey, type TileRef } from '../../domain/presets/tileRef'
import { groupIcon } from '../light/icons'
import { roomsFirst } from '../light/roomsFirst'

export interface TileSection<Item = Tile> {
    key: string
    /** Null for a section with no heading. */
    heading: { title: string; icon: string } | null
    group?: Group
    tiles: Item[]
    /** Shown only on request. */
    folded: Item[]
    /** Offered one by one under the tiles. */
    lights?: LightInfo[]
}

export const NO_ROOM_SECTION = 'no-room'
const ALL_LIGHTS_SECTION = 'all-lights'
export const LEFTOVERS_SECTION = 'leftovers'

/** What belongs to no one room, then each room and group, all lights, and other apps' leftovers. */
export function tileSections(
    allTiles: Tile[],
    groups: Group[],
    hidden: TileRef[],
    t: TFunction,
): TileSection[] {
    const hiddenKeys = new Set(hidden.map(tileKey))
    const bySection = groupBy(allTiles, sectionKeyOf)

    function section(key: string, title: string, icon: string): TileSection {
        const [folded, tiles] = partition(
            bySection[key] ?? [],
            ({ ref }) =>
                key === LEFTOVERS_SECTION || hiddenKeys.has(tileKey(ref)),
        )
        return {
            key,
            heading: { title, icon },
            tiles: withoutNamesakeLooks(tiles),
            folded,
        }
    }

    return [
        section(NO_ROOM_SECTION, t('presets.noRoom'), 'home-outline'),
        ...roomsFirst(groups).map((group) => ({
            ...section(group.id, group.name, groupIcon(group)),
            group,
        })),
        section(
            ALL_LIGHTS_SECTION,
            t('action.allLights'),
            'lightbulb-group-outline',
        ),
        section(LEFTOVERS_SECTION, t('presets.leftovers'), 'archive-outline'),
    ]
}

function sectionKeyOf(tile: Tile): string {
    if (tile.kind === 'scene' && isLeftover(tile.scene))
        return LEFTOVERS_SECTION
    if (tile.group) return tile.group.id
    return tile.kind === 'look' ? ALL_LIGHTS_SECTION : NO_ROOM_SECTION
}

/** A look gives way to a preset or scene of its name, such as one that was saved from it. */
function withoutNamesakeLooks(tiles: Tile[]): Tile[] {
    const [looks, own] = partition(tiles, ({ kind }) => kind === 'look')
    return [...own, ...differenceBy(looks, own, ({ name }) => name)]
}
