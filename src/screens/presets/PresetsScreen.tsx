import { FlashList, type FlashListRef } from '@shopify/flash-list'
import { useRouter } from 'expo-router'
import { useRef, useState, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { Searchbar } from 'react-native-paper'
import { RetryNotice } from '../../components/connection/RetryNotice'
import { StatusNotices } from '../../components/connection/StatusNotices'
import { Heading } from '../../components/layout/Heading'
import { ListCell } from '../../components/layout/ListCell'
import { Panel } from '../../components/layout/Panel'
import { Placeholder } from '../../components/layout/Placeholder'
import { Row } from '../../components/layout/Row'
import { SceneRow } from '../../components/light/SceneRow'
import {
    selectOtherAppsScenesByName,
    selectPresetsByName,
} from '../../components/light/sortedByName'
import { TabScreen } from '../../components/screen/TabScreen'
import { useRefreshControl } from '../../components/screen/useRefreshControl'
import { useAppSelector } from '../../context/RuntimeProvider'
import { GAP, GUTTER } from '../../context/theme'
import { useDisclosure, type Disclosure } from '../../hooks/useDisclosure'
import { selectGroups } from '../../store/core/home/selectors'
import { LeftoversRow } from './LeftoversRow'
import { listItems, type ListItem } from './listItems'
import { PresetRow } from './PresetRow'
import { ReadyLooks } from './ReadyLooks'

/** Fewer presets and scenes than this are found sooner by scrolling. */
const MIN_ROWS_FOR_SEARCH = 16

export function PresetsScreen(): ReactElement {
    const { t } = useTranslation()
    const router = useRouter()
    const refreshControl = useRefreshControl()
    const presets = useAppSelector(selectPresetsByName)
    const scenes = useAppSelector(selectOtherAppsScenesByName)
    const groups = useAppSelector(selectGroups)
    const list = useRef<FlashListRef<ListItem>>(null)
    const leftovers = useDisclosure()
    const [search, setSearch] = useState('')
    const hasSearch =
        search !== '' || presets.length + scenes.length >= MIN_ROWS_FOR_SEARCH

    function changeSearch(text: string): void {
        setSearch(text)
        list.current?.scrollToOffset({ offset: 0, animated: false })
    }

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
            {hasSearch && (
                <Searchbar
                    value={search}
                    placeholder={t('presets.search')}
                    accessibilityLabel={t('presets.search')}
                    searchAccessibilityLabel={t('presets.search')}
                    clearAccessibilityLabel={t('presets.clearSearch')}
                    autoCorrect={false}
                    style={styles.search}
                    onChangeText={changeSearch}
                />
            )}
            <FlashList
                ref={list}
                data={listItems({
                    presets,
                    scenes,
                    groups,
                    search,
                    showsLeftovers: leftovers.isOpen,
                })}
                keyExtractor={({ key }) => key}
                getItemType={({ type }) => type}
                CellRendererComponent={ListCell}
                renderItem={({ item }) => (
                    <View style={styles.item}>
                        <Item item={item} leftovers={leftovers} />
                    </View>
                )}
                keyboardShouldPersistTaps="handled"
                keyboardDismissMode="on-drag"
                refreshControl={refreshControl}
                maintainVisibleContentPosition={{ disabled: true }}
                contentContainerStyle={styles.list}
                ListHeaderComponent={
                    <View style={styles.item}>
                        <StatusNotices />
                        <RetryNotice />
                    </View>
                }
                ListEmptyComponent={
                    <Placeholder
                        icon="magnify"
                        title={t('presets.noMatchTitle')}
                        text={t('presets.noMatchText')}
                    />
                }
            />
        </TabScreen>
    )
}

function Item({
    item,
    leftovers,
}: Readonly<{ item: ListItem; leftovers: Disclosure }>): ReactElement {
    const { t } = useTranslation()
    switch (item.type) {
        case 'preset':
            return <PresetRow preset={item.preset} />
        case 'noPresets':
            return (
                <Row
                    isProminent
                    leading="palette-outline"
                    title={t('presets.emptyTitle')}
                    detail={t('presets.emptyText')}
                />
            )
        case 'leftovers':
            return <LeftoversRow count={item.count} disclosure={leftovers} />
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
    search: { marginHorizontal: GUTTER, marginBottom: 4 },
    list: { paddingHorizontal: GUTTER, paddingBottom: GUTTER },
    item: { gap: GAP, paddingBottom: 8 },
})
