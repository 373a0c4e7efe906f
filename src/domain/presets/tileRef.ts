import type { LookId } from './looks'

/** How the user data names a tile. */
export type TileRef =
    | { kind: 'preset'; presetId: string }
    /** The bridge never reuses a scene's id. */
    | { kind: 'scene'; sceneId: string }
    /** Without a group, the look is for all lights. */
    | { kind: 'look'; lookId: LookId; groupId: string | null }

export function tileKey(ref: TileRef): string {
    switch (ref.kind) {
        case 'preset':
            return `preset:${ref.presetId}`
        case 'scene':
            return `scene:${ref.sceneId}`
        case 'look':
            return `look:${ref.lookId}:${ref.groupId ?? ''}`
    }
}

export function hasTile(refs: TileRef[], ref: TileRef): boolean {
    return refs.some((other) => tileKey(other) === tileKey(ref))
}
