import { chunk } from 'es-toolkit'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { useAppSelector } from '../../context/RuntimeProvider'
import { presetOfAction, type LightAction } from '../../domain/presets/action'
import type { Preset } from '../../domain/presets/preset'
import { isPresetOfTile, type Tile } from '../../domain/presets/tile'
import { tileKey } from '../../domain/presets/tileRef'
import { selectLayout } from '../../store/core/home/selectors'
import { selectPresets } from '../../store/core/userData/selectors'
import { describePlace, describeTile } from '../tiles/describeTile'
import { TileFace } from '../tiles/TileFace'
import { TileRow, useTileColumns } from '../tiles/TileRow'
import { useTileStates } from '../tiles/useTiles'

/** A neutral tile among the coloured ones, such as Off. */
export interface ButtonTile {
    kind: 'button'
    name: string
    place?: string
    icon: string
    isSelected?: boolean
    onPress: () => void
}

export type ChoiceTile = Tile | ButtonTile

interface Props {
    tiles: ChoiceTile[]
    value: LightAction | null
    onChoose: (tile: Tile) => void
}

/** A grid of tiles to choose from. A tap changes no light. */
export function ChoiceTiles({
    tiles,
    value,
    onChoose,
}: Readonly<Props>): ReactElement {
    const chosen = presetOfAction(value, useAppSelector(selectPresets))
    const rows = chunk(tiles, useTileColumns())

    function renderTile(tile: ChoiceTile): ReactElement {
        return tile.kind === 'button' ? (
            <TileFace
                key={tile.name}
                name={tile.name}
                place={tile.place}
                caption={tile.place}
                icons={tile.isSelected ? [] : [tile.icon]}
                isSelected={tile.isSelected}
                onPress={tile.onPress}
            />
        ) : (
            <ColorTile
                key={tileKey(tile.ref)}
                tile={tile}
                chosen={chosen}
                onChoose={onChoose}
            />
        )
    }

    return (
        <View>
            {rows.map((row, index) => (
                <TileRow key={String(index)}>{row.map(renderTile)}</TileRow>
            ))}
        </View>
    )
}

function ColorTile({
    tile,
    chosen,
    onChoose,
}: Readonly<{
    tile: Tile
    chosen?: Preset
    onChoose: Props['onChoose']
}>): ReactElement {
    const { t } = useTranslation()
    const layout = useAppSelector(selectLayout)
    const states = useTileStates(tile)
    return (
        <TileFace
            name={tile.name}
            place={describePlace(tile, layout, t)}
            caption={describeTile(tile, states, layout, t)}
            states={states}
            isSelected={chosen && isPresetOfTile(chosen, tile, states)}
            onPress={() => {
                onChoose(tile)
            }}
        />
    )
}
