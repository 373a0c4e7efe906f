import { useIsFocused, useRouter } from 'expo-router'
import { useState, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { RetryNotice } from '../../components/connection/RetryNotice'
import { StatusNotices } from '../../components/connection/StatusNotices'
import { PlayingScenes } from '../../components/dynamicScenes/DynamicScenes'
import { TabScreen } from '../../components/screen/TabScreen'
import { useRefreshControl } from '../../components/screen/useRefreshControl'
import { LiveTiles } from '../../components/tiles/LiveTiles'
import { TileList } from '../../components/tiles/TileList'
import { useTileSections } from '../../components/tiles/useTiles'
import { useAppSelector } from '../../context/RuntimeProvider'
import { GAP } from '../../context/theme'
import type { Tile } from '../../domain/presets/tile'
import { selectPresets } from '../../store/core/userData/selectors'

export function PresetsScreen(): ReactElement {
    const { t } = useTranslation()
    const router = useRouter()
    const refreshControl = useRefreshControl()
    const sections = useTileSections()
    const isFocused = useIsFocused()
    const presets = useAppSelector(selectPresets)
    const [seen, setSeen] = useState(presets)
    const seenIds = new Set(seen.map(({ id }) => id))

    // A new preset's room may be several screens down.
    const isNew = (tile: Tile): boolean =>
        isFocused && tile.kind === 'preset' && !seenIds.has(tile.preset.id)

    return (
        <TabScreen
            title={t('presets.title')}
            add={{
                label: t('presets.new'),
                onPress: () => {
                    router.push('/preset')
                },
            }}
        >
            <TileList
                sections={sections}
                renderRow={(tiles) => <LiveTiles tiles={tiles} />}
                shouldReveal={isNew}
                onRevealed={() => {
                    setSeen(presets)
                }}
                refreshControl={refreshControl}
                header={
                    <View style={styles.notices}>
                        <StatusNotices />
                        <RetryNotice />
                        <PlayingScenes />
                    </View>
                }
            />
        </TabScreen>
    )
}

const styles = StyleSheet.create({
    notices: { gap: GAP },
})
