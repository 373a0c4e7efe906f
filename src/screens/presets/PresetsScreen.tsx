import { FlashList } from '@shopify/flash-list'
import { useRouter } from 'expo-router'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { StatusNotices } from '../../components/connection/StatusNotices'
import { Heading } from '../../components/layout/Heading'
import { Panel } from '../../components/layout/Panel'
import { Placeholder } from '../../components/layout/Placeholder'
import { TabScreen } from '../../components/layout/TabScreen'
import { useRefreshControl } from '../../components/layout/useRefreshControl'
import { SceneRow } from '../../components/light/SceneRow'
import { useAppSelector } from '../../context/RuntimeProvider'
import { GAP, GUTTER } from '../../context/theme'
import { selectOwnersScenes } from '../../store/home/scenes'
import { selectGroups } from '../../store/home/selectors'
import { selectPresets } from '../../store/library/selectors'
import { listItems, type ListItem } from './listItems'
import { PresetRow } from './PresetRow'
import { ReadyLooks } from './ReadyLooks'

export function PresetsScreen(): ReactElement {
    const { t } = useTranslation()
    const router = useRouter()
    const refreshControl = useRefreshControl()
    const presets = useAppSelector(selectPresets)
    const scenes = useAppSelector(selectOwnersScenes)
    const groups = useAppSelector(selectGroups)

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
            <FlashList
                data={listItems(presets, scenes, groups)}
                keyExtractor={({ key }) => key}
                getItemType={({ type }) => type}
                renderItem={({ item }) => (
                    <View style={styles.item}>
                        <Item item={item} />
                    </View>
                )}
                refreshControl={refreshControl}
                maintainVisibleContentPosition={{ disabled: true }}
                contentContainerStyle={styles.list}
                ListHeaderComponent={
                    <View style={styles.item}>
                        <StatusNotices />
                        {presets.length === 0 && (
                            <Placeholder
                                icon="palette-outline"
                                title={t('presets.emptyTitle')}
                                text={t('presets.emptyText')}
                            />
                        )}
                    </View>
                }
            />
        </TabScreen>
    )
}

function Item({ item }: Readonly<{ item: ListItem }>): ReactElement {
    const { t } = useTranslation()
    switch (item.type) {
        case 'preset':
            return <PresetRow preset={item.preset} />
        case 'looks':
            return <ReadyLooks />
        case 'room':
            return (
                <Heading>
                    {item.name === null
                        ? t('presets.otherScenes')
                        : t('presets.scenesOf', { name: item.name })}
                </Heading>
            )
        case 'scene':
            return (
                <Panel>
                    <SceneRow scene={item.scene} />
                </Panel>
            )
    }
}

const styles = StyleSheet.create({
    list: { paddingHorizontal: GUTTER, paddingBottom: GUTTER },
    item: { gap: GAP, paddingBottom: 8 },
})
