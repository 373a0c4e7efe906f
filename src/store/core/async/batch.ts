/** Adds an item, and resolves once its batch has been handled. */
export type AddToBatch<Item> = (item: Item) => Promise<void>

/** Collects the items that arrive together, and handles them in one microtask. */
export function createBatch<Item>(
    handle: (items: Item[]) => void,
): AddToBatch<Item> {
    const items: Item[] = []
    let handled = Promise.resolve()

    return (item) => {
        if (items.length === 0)
            handled = Promise.resolve().then(() => {
                handle(items.splice(0))
            })
        items.push(item)
        return handled
    }
}
