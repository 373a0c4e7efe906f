import { uniqBy } from 'es-toolkit'
import { object, string, type InferType } from 'yup'
import { LOOKS } from '../presets/looks'
import { tileKey, type TileRef } from '../presets/tileRef'

export const fileTile = object({
    kind: string().oneOf(['preset', 'scene', 'look']).required(),
    /** The id of the preset, of the scene on the bridge, or of the ready-made look. */
    refId: string().required(),
    groupId: string().nullable(),
})

type FileTile = InferType<typeof fileTile>

export function writeTile(ref: TileRef): FileTile {
    switch (ref.kind) {
        case 'preset':
            return { kind: 'preset', refId: ref.presetId }
        case 'scene':
            return { kind: 'scene', refId: ref.sceneId }
        case 'look':
            return { kind: 'look', refId: ref.lookId, groupId: ref.groupId }
    }
}

type IdsInFile = Record<'presets' | 'groups', Set<string>>

/** Leaves out the tiles whose preset, group or look does not exist. */
export function readTiles(
    tiles: FileTile[] | undefined,
    ids: IdsInFile,
): TileRef[] {
    return uniqBy(
        (tiles ?? []).flatMap((tile) => readTile(tile, ids) ?? []),
        tileKey,
    )
}

function readTile(
    { kind, refId, groupId = null }: FileTile,
    { presets, groups }: IdsInFile,
): TileRef | null {
    if (kind === 'scene') return { kind, sceneId: refId }
    if (kind === 'preset')
        return presets.has(refId) ? { kind, presetId: refId } : null

    const look = LOOKS.find(({ id }) => id === refId)
    const hasGroup = groupId === null || groups.has(groupId)
    return look && hasGroup ? { kind, lookId: look.id, groupId } : null
}
