const collator = new Intl.Collator(undefined, { numeric: true })

/** Sorts alphabetically, with "Light 2" before "Light 10". */
export function sortByName<Item extends { name: string }>(
    items: Item[],
): Item[] {
    return [...items].sort((a, b) => collator.compare(a.name, b.name))
}
