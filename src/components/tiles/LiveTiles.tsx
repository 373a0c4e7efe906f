import { chunk } from 'es-toolkit'
import { Fragment, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { useAppSelector } from '../../context/RuntimeProvider'
import type { Tile } from '../../domain/presets/tile'
import { hasTile, tileKey } from '../../domain/presets/tileRef'
import { useDisclosure } from '../../hooks/useDisclosure'
import { useRun } from '../../hooks/useRun'
import { selectIsReadOnly } from '../../store/core/connection/selectors'
import { selectLayout } from '../../store/core/home/selectors'
import { selectPinnedTiles } from '../../store/core/userData/selectors'
import {
    applyTile,
    selectIsTileApplied,
} from '../../store/features/presets/tiles'
import { describeFavorite, describePlace, describeTile } from './describeTile'
import { PresetNotes } from './PresetNotes'
import { TileFace } from './TileFace'
import { TileMenu } from './TileMenu'
import { TileRow, useTileColumns } from './TileRow'
import { useTileStates } from './useTiles'

interface Props {
    tiles: Tile[]
    /** For the favourites, which stand under no room's heading and are all pinned. */
    areFavorites?: boolean
}

/** A grid of tiles that light their room when tapped. */
export function LiveTiles({
    tiles,
    areFavorites = false,
}: Readonly<Props>): ReactElement {
    const rows = chunk(tiles, useTileColumns())
    return (
        <View>
            {rows.map((row, index) => (
                <Fragment key={String(index)}>
                    <TileRow>
                        {row.map((tile) => (
                            <LiveTile
                                key={tileKey(tile.ref)}
                                tile={tile}
                                isFavorite={areFavorites}
                            />
                        ))}
                    </TileRow>
                    {row
                        .filter((tile) => tile.kind === 'preset')
                        .map(({ preset }) => (
                            <PresetNotes key={preset.id} preset={preset} />
                        ))}
                </Fragment>
            ))}
        </View>
    )
}

function LiveTile({
    tile,
    isFavorite,
}: Readonly<{ tile: Tile; isFavorite: boolean }>): ReactElement {
    const { t } = useTranslation()
    const run = useRun()
    const menu = useDisclosure()
    const states = useTileStates(tile)
    const layout = useAppSelector(selectLayout)
    const isReadOnly = useAppSelector(selectIsReadOnly)
    const isApplied = useAppSelector((state) =>
        selectIsTileApplied(state, tile),
    )
    const isPinned = hasTile(useAppSelector(selectPinnedTiles), tile.ref)
    const place = describePlace(tile, layout, t)

    return (
        <>
            <TileFace
                name={tile.name}
                place={place}
                caption={
                    isFavorite
                        ? describeFavorite(tile, layout, t)
                        : describeTile(tile, states, layout, t)
                }
                states={states}
                icons={isPinned && !isFavorite ? ['pin'] : []}
                isSelected={isApplied}
                disabled={isReadOnly}
                onPress={() => void run(applyTile(tile))}
                onOpenMenu={menu.open}
            />
            {menu.isOpen && <TileMenu tile={tile} onDismiss={menu.close} />}
        </>
    )
}
