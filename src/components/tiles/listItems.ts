import { chunk } from 'es-toolkit'
import { matchesSearch } from '../../domain/common/search'
import type { LightInfo } from '../../domain/lights/light'
import type { TileSection } from './sections'

export type TileListItem<Item> = { key: string } & (
    | { type: 'heading'; title: string; icon: string }
    | { type: 'row'; tiles: Item[] }
    | { type: 'lights'; lights: LightInfo[] }
    | { type: 'fold'; sectionKey: string; count: number; isOpen: boolean }
)

interface Options {
    columns: number
    search: string
    /** The keys of the sections whose folded tiles are shown. */
    openKeys: string[]
}

/** The rows of a section. It has none if the search finds nothing in it. */
export function tileListItems<Item extends { name: string }>(
    section: TileSection<Item>,
    { columns, search, openKeys }: Options,
): TileListItem<Item>[] {
    const { key, heading } = section
    const isFound = ({ name }: { name: string }): boolean =>
        matchesSearch(search, [name, heading?.title ?? ''])
    const rows = (part: string, tiles: Item[]): TileListItem<Item>[] =>
        chunk(tiles, columns).map((row, index) => ({
            key: `${key}/${part}/${String(index)}`,
            type: 'row',
            tiles: row,
        }))
    const lights = section.lights?.filter(isFound) ?? []
    const folded = section.folded.filter(isFound)
    const isOpen = openKeys.includes(key)

    const items = rows('tiles', section.tiles.filter(isFound))
    if (lights.length > 0)
        items.push({ key: `${key}/lights`, type: 'lights', lights })
    if (folded.length > 0)
        items.push({
            key: `${key}/fold`,
            type: 'fold',
            sectionKey: key,
            count: folded.length,
            isOpen,
        })
    if (isOpen) items.push(...rows('folded', folded))

    return heading && items.length > 0
        ? [{ key, type: 'heading', ...heading }, ...items]
        : items
}
