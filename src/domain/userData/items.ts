import { mapValues } from 'es-toolkit'
import { EMPTY_ITEM_LISTS, type ItemLists, type UserData } from './userData'

type Item = ItemLists[keyof ItemLists][number]

/** Filters every list. One that loses nothing keeps its identity, so that it sets off no sync. */
export function filterItems(
    lists: ItemLists,
    isKept: (item: Item, listName: keyof ItemLists) => boolean,
): ItemLists {
    return mapValues(EMPTY_ITEM_LISTS, (_empty, listName) => {
        const items = lists[listName]
        const kept = items.filter((item) => isKept(item, listName))
        return kept.length < items.length ? kept : items
    }) as ItemLists
}

export function withoutItems(data: UserData, ids: string[]): UserData {
    return { ...data, ...filterItems(data, ({ id }) => !ids.includes(id)) }
}

export function itemsOf(lists: ItemLists): Item[] {
    const listNames = Object.keys(EMPTY_ITEM_LISTS) as (keyof ItemLists)[]
    return listNames.flatMap((listName): Item[] => lists[listName])
}
