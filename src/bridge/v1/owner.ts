import hash from '@emotion/hash'
import { textOf, type Fields } from './wire'

// Some bridges give an opaque id as the `owner` of a scene or rule, not the
// credential. So the name says who wrote it too, by a hash that is far too
// short to give the credential away.

/** At most 29 of the 32 characters that a name may have. */
export function nameFor(tag: string, credential: string): string {
    return `Evenglow ${tag} ${hash(credential)}`
}

export function isOwnedBy(resource: Fields, credential: string): boolean {
    const name = textOf(resource.name) ?? ''
    return (
        resource.owner === credential || name.endsWith(` ${hash(credential)}`)
    )
}
