// react-native-android-widget calls these components as plain functions, so they cannot
// use the hooks that React Compiler adds.
'use no memo'

import { chunk } from 'es-toolkit'
import type { JSX } from 'react'
import {
    FlexWidget,
    TextWidget,
    type FlexWidgetStyle,
    type WidgetRepresentation,
} from 'react-native-android-widget'
import type { WidgetContent } from '../../services/widget'
import {
    DARK,
    LIGHT,
    MEASURES,
    type Palette,
} from '../../screens/widget/artwork'
import { AndroidTile, type Size } from './AndroidTile'

interface Props {
    content: WidgetContent
    size: Size
    palette: Palette
}

const SETTINGS_LINK = 'evenglow://widget-settings'

// Lengths are in dp.
const GAP = MEASURES.gap
const FAILURE_HEIGHT = 18
const MIN_HEIGHT_FOR_TWO_ROWS = 140

export function renderWidgetView(
    content: WidgetContent,
    size: Size,
): WidgetRepresentation {
    return {
        light: <WidgetView content={content} size={size} palette={LIGHT} />,
        dark: <WidgetView content={content} size={size} palette={DARK} />,
    }
}

function WidgetView({ content, size, palette }: Readonly<Props>): JSX.Element {
    const { buttons, failure, texts } = content
    const style = { ...styles.widget, backgroundColor: palette.background }

    if (buttons.length === 0) {
        return (
            <FlexWidget style={{ ...style, flexDirection: 'row' }}>
                <AndroidTile
                    button={{
                        kind: 'toggle',
                        label: failure ?? texts.setUp,
                        colors: [],
                    }}
                    size={size}
                    palette={palette}
                    clickAction="OPEN_URI"
                    clickActionData={{ uri: SETTINGS_LINK }}
                />
            </FlexWidget>
        )
    }

    const hasTwoRows =
        buttons.length > 1 && size.height >= MIN_HEIGHT_FOR_TWO_ROWS
    const rows = hasTwoRows
        ? chunk(buttons, Math.ceil(buttons.length / 2))
        : [buttons]
    const height = size.height - (failure === null ? 0 : FAILURE_HEIGHT + GAP)
    const share = (length: number, count: number): number =>
        (length - GAP) / count - GAP

    return (
        <FlexWidget style={style} accessibilityLabel={failure ?? undefined}>
            {rows.map((row) => (
                <FlexWidget key={row[0]?.key} style={styles.row}>
                    {row.map((button) => (
                        <AndroidTile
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

// A length of 0 with `flex` shares the space evenly, whatever the labels say.
const styles = {
    widget: {
        width: 'match_parent',
        height: 'match_parent',
        alignItems: 'center',
        padding: GAP,
        flexGap: GAP,
        borderRadius: MEASURES.corner,
    },
    row: {
        width: 'match_parent',
        height: 0,
        flex: 1,
        flexDirection: 'row',
        flexGap: GAP,
    },
} satisfies Record<string, FlexWidgetStyle>
