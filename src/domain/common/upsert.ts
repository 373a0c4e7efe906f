/** Replaces the item with the same id in place, or adds it at the end. */
export function upsert<Item extends { id: string }>(
    items: Item[],
    item: Item,
): void {
    const index = items.findIndex(({ id }) => id === item.id)
    if (index === -1) items.push(item)
    else items[index] = item
}
