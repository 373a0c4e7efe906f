'use no memo'

import type { JSX } from 'react'
import { PixelRatio } from 'react-native'
import {
    FlexWidget,
    SvgWidget,
    TextWidget,
    type FlexWidgetStyle,
    type WidgetInfo,
} from 'react-native-android-widget'
import { badgeSvg, MEASURES, type Palette } from '../../screens/widget/artwork'
import { fitLabel } from '../../screens/widget/fitLabel'
import type { WidgetButton } from '../../services/widget'

/** In dp. */
export type Size = Pick<WidgetInfo, 'width' | 'height'>

interface TileProps {
    button: Omit<WidgetButton, 'key'>
    size: Size
    palette: Palette
    clickAction: 'PRESS' | 'OPEN_URI'
    clickActionData: Record<string, string>
}

const MIN_ROOMY_TILE_HEIGHT = 84
const MIN_WIDTH_FOR_LARGE_TEXT = 130

export function AndroidTile({
    button,
    size,
    palette,
    ...click
}: Readonly<TileProps>): JSX.Element {
    const isRoomy = size.height >= MIN_ROOMY_TILE_HEIGHT
    const isWide = size.width >= 2 * size.height
    const badge = isRoomy ? MEASURES.badge : 26
    const spacing = isWide ? 8 : 4
    const labelWidth = size.width - 2 * spacing - (isWide ? badge + spacing : 0)
    const { fontSize, maxLines } = fitLabel(
        button.label,
        labelWidth / PixelRatio.getFontScale(),
        {
            fontSize: size.width >= MIN_WIDTH_FOR_LARGE_TEXT ? 14 : 12,
            maxLines: isRoomy || isWide ? 2 : 1,
        },
    )
    return (
        <FlexWidget
            {...click}
            accessibilityLabel={button.label}
            style={{
                ...styles.tile,
                flexDirection: isWide ? 'row' : 'column',
                flexGap: spacing,
                paddingHorizontal: spacing,
                backgroundColor: palette.tile,
            }}
        >
            <SvgWidget
                svg={badgeSvg(button, palette)}
                style={{ width: badge, height: badge }}
            />
            <TextWidget
                text={button.label}
                maxLines={maxLines}
                truncate="END"
                style={{
                    color: palette.text,
                    fontSize,
                    fontWeight: '500',
                    textAlign: isWide ? 'left' : 'center',
                }}
            />
        </FlexWidget>
    )
}

const styles = {
    tile: {
        width: 0,
        height: 'match_parent',
        flex: 1,
        alignItems: 'center',
        justifyContent: 'center',
        borderRadius: MEASURES.tileCorner,
    },
} satisfies Record<string, FlexWidgetStyle>
