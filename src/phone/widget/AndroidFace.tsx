// The library calls these components as plain functions, which React
// Compiler's output does not survive.
'use no memo'

import { chunk } from 'es-toolkit'
import type { JSX } from 'react'
import {
    FlexWidget,
    SvgWidget,
    TextWidget,
    type FlexWidgetStyle,
    type WidgetInfo,
    type WidgetRepresentation,
} from 'react-native-android-widget'
import type { WidgetButton, WidgetContent } from '../../services/widget'
import { badgeSvg, DARK, LIGHT, type Palette } from './artwork'

type Size = Pick<WidgetInfo, 'width' | 'height'>

interface FaceProps {
    content: WidgetContent
    size: Size
    palette: Palette
}

interface TileProps {
    button: Omit<WidgetButton, 'key'>
    size: Size
    palette: Palette
    clickAction: 'PRESS' | 'OPEN_URI'
    clickActionData: Record<string, string>
}

const SETTINGS_LINK = 'evenglow://widget-settings'

// Lengths are in dp.
const GAP = 6
const FAILURE_HEIGHT = 18
const MIN_HEIGHT_FOR_TWO_ROWS = 140
const MIN_ROOMY_TILE_HEIGHT = 84

export function drawFace(
    content: WidgetContent,
    size: Size,
): WidgetRepresentation {
    return {
        light: <Face content={content} size={size} palette={LIGHT} />,
        dark: <Face content={content} size={size} palette={DARK} />,
    }
}

function Face({ content, size, palette }: Readonly<FaceProps>): JSX.Element {
    const { buttons, failure, texts } = content
    const style = { ...styles.face, backgroundColor: palette.background }

    if (buttons.length === 0) {
        return (
            <FlexWidget style={{ ...style, flexDirection: 'row' }}>
                <Tile
                    button={{ kind: 'toggle', label: texts.setUp, colors: [] }}
                    size={size}
                    palette={palette}
                    clickAction="OPEN_URI"
                    clickActionData={{ uri: SETTINGS_LINK }}
                />
            </FlexWidget>
        )
    }

    const hasTwoRows =
        buttons.length > 2 && size.height >= MIN_HEIGHT_FOR_TWO_ROWS
    const rows = hasTwoRows ? chunk(buttons, 2) : [buttons]
    const height = size.height - (failure === null ? 0 : FAILURE_HEIGHT + GAP)
    const share = (length: number, count: number): number =>
        (length - GAP) / count - GAP

    return (
        <FlexWidget style={style} accessibilityLabel={failure ?? undefined}>
            {rows.map((row) => (
                <FlexWidget key={row[0]?.key} style={styles.row}>
                    {row.map((button) => (
                        <Tile
                            key={button.key}
                            button={button}
                            size={{
                                width: share(size.width, row.length),
                                height: share(height, rows.length),
                            }}
                            palette={palette}
                            clickAction="PRESS"
                            clickActionData={{ key: button.key }}
                        />
                    ))}
                </FlexWidget>
            ))}
            {failure !== null && (
                <TextWidget
                    text={failure}
                    maxLines={hasTwoRows ? 2 : 1}
                    truncate="END"
                    style={{
                        color: palette.error,
                        fontSize: 12,
                        textAlign: 'center',
                        paddingHorizontal: 12,
                    }}
                />
            )}
        </FlexWidget>
    )
}

function Tile({
    button,
    size,
    palette,
    ...click
}: Readonly<TileProps>): JSX.Element {
    const isRoomy = size.height >= MIN_ROOMY_TILE_HEIGHT
    const isWide = size.width >= 2 * size.height
    const badge = isRoomy ? 36 : 26
    return (
        <FlexWidget
            {...click}
            accessibilityLabel={button.label}
            style={{
                ...styles.tile,
                flexDirection: isWide ? 'row' : 'column',
                flexGap: isWide ? 10 : 4,
                backgroundColor: palette.tile,
            }}
        >
            <SvgWidget
                svg={badgeSvg(button, palette)}
                style={{ width: badge, height: badge }}
            />
            <TextWidget
                text={button.label}
                maxLines={isRoomy || isWide ? 2 : 1}
                truncate="END"
                style={{
                    color: palette.text,
                    fontSize: isWide ? 14 : 12,
                    fontWeight: '500',
                    textAlign: isWide ? 'left' : 'center',
                }}
            />
        </FlexWidget>
    )
}

// A length of 0 with `flex` shares the room evenly, whatever the labels say.
const styles = {
    face: {
        width: 'match_parent',
        height: 'match_parent',
        alignItems: 'center',
        padding: GAP,
        flexGap: GAP,
        borderRadius: 24,
    },
    row: {
        width: 'match_parent',
        height: 0,
        flex: 1,
        flexDirection: 'row',
        flexGap: GAP,
    },
    tile: {
        width: 0,
        height: 'match_parent',
        flex: 1,
        alignItems: 'center',
        justifyContent: 'center',
        paddingHorizontal: 4,
        borderRadius: 18,
    },
} satisfies Record<string, FlexWidgetStyle>
