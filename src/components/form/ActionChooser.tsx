import { compact } from 'es-toolkit'
import { useState, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { ScrollView, StyleSheet, View } from 'react-native'
import { useAppSelector } from '../../context/RuntimeProvider'
import { GAP, GUTTER } from '../../context/theme'
import { lightsWithoutRoom } from '../../domain/lights/home'
import {
    groupTarget,
    lightTarget,
    targetLights,
    type Target,
} from '../../domain/lights/target'
import { targetOfAction, type LightAction } from '../../domain/presets/action'
import { LOOKS, ON_LOOK, type Look } from '../../domain/presets/looks'
import { lookTiles, type Tile } from '../../domain/presets/tile'
import { selectLayout } from '../../store/core/home/selectors'
import { selectPresets } from '../../store/core/userData/selectors'
import { Notice } from '../controls/Notice'
import { Sheet } from '../controls/Sheet'
import { Muted } from '../layout/Muted'
import { sortByName } from '../light/sortByName'
import { NO_ROOM_SECTION, type TileSection } from '../tiles/sections'
import { TileList } from '../tiles/TileList'
import { useTileSections } from '../tiles/useTiles'
import { ChoiceTiles, type ButtonTile, type ChoiceTile } from './ChoiceTiles'
import { LightChips } from './LightChips'
import { NO_LIGHTS, TargetField } from './TargetField'
import { useChooseTile } from './useChooseTile'

interface Props {
    title: string
    value: LightAction | null
    /** The neutral tiles that come first for a room or some lights, such as Off. */
    buttonsFor: (target: Target) => ButtonTile[]
    /** If set, "Nothing" is offered too. */
    onClear?: () => void
    onChoose: (presetId: string) => void
    onDismiss: () => void
}

/** Every room's tiles, each room with its lights under them. A light leads to tiles for it alone. */
export function ActionChooser({
    title,
    value,
    buttonsFor,
    onClear,
    onChoose,
    onDismiss,
}: Readonly<Props>): ReactElement {
    const { t } = useTranslation()
    const layout = useAppSelector(selectLayout)
    const presets = useAppSelector(selectPresets)
    const sections = useTileSections()
    const [target, setTarget] = useState<Target | null>(null)
    const [chooseTile, errorCode] = useChooseTile(onChoose)

    const looksFor = (looks: Look[], lights: Target): Tile[] =>
        lookTiles(looks, lights, layout, (id) => t(`presets.look.${id}`))
    const renderTiles = (tiles: ChoiceTile[]): ReactElement => (
        <ChoiceTiles tiles={tiles} value={value} onChoose={chooseTile} />
    )

    const shortcuts: ButtonTile[] = compact([
        onClear && {
            kind: 'button',
            name: t('action.kind.none'),
            icon: 'cancel',
            isSelected: value === null,
            onPress: onClear,
        },
        ...buttonsFor('all'),
        {
            kind: 'button',
            name: t('presets.chooser.someLights'),
            icon: 'format-list-checks',
            onPress: () => {
                setTarget(targetOfAction(value, presets) ?? NO_LIGHTS)
            },
        },
    ])

    function withChoices(section: TileSection): TileSection<ChoiceTile> {
        const { key, group, tiles } = section
        if (key === NO_ROOM_SECTION)
            return { ...section, lights: sortByName(lightsWithoutRoom(layout)) }
        if (!group) return section

        const lights = groupTarget(group.id)
        return {
            ...section,
            tiles: [
                ...buttonsFor(lights),
                ...tiles,
                ...looksFor([ON_LOOK], lights),
            ],
            lights:
                group.kind === 'room'
                    ? sortByName(targetLights(lights, layout))
                    : [],
        }
    }

    return (
        <Sheet
            title={title}
            onBack={
                target === null
                    ? undefined
                    : () => {
                          setTarget(null)
                      }
            }
            onDismiss={onDismiss}
        >
            {errorCode && (
                <View style={styles.body}>
                    <Notice tone="error" text={t(`errorCode.${errorCode}`)} />
                </View>
            )}
            {target === null ? (
                <TileList
                    sections={[
                        {
                            key: 'shortcuts',
                            heading: null,
                            tiles: shortcuts,
                            folded: [],
                        },
                        ...sections.map(withChoices),
                    ]}
                    renderRow={renderTiles}
                    renderLights={(lights) => (
                        <LightChips
                            key={lights[0]?.id}
                            lights={lights}
                            onPress={(id) => {
                                setTarget(lightTarget(id))
                            }}
                        />
                    )}
                />
            ) : (
                <ScrollView contentContainerStyle={styles.body}>
                    <TargetField value={target} onChange={setTarget} />
                    {targetLights(target, layout).length > 0 ? (
                        renderTiles([
                            ...buttonsFor(target),
                            ...looksFor([ON_LOOK, ...LOOKS], target),
                        ])
                    ) : (
                        <Muted>{t('presets.chooser.noLightYet')}</Muted>
                    )}
                </ScrollView>
            )}
        </Sheet>
    )
}

const styles = StyleSheet.create({
    body: { gap: GAP, paddingHorizontal: GUTTER, paddingBottom: GAP },
})
