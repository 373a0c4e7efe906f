export function idOf({ id }: { id: string }): string {
    return id
}
