import { FlashList, type FlashListRef } from '@shopify/flash-list'
import { useRouter } from 'expo-router'
import { useRef, useState, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { Searchbar } from 'react-native-paper'
import { AwayNotice } from '../../components/away/AwayNotice'
import { RetryNotice } from '../../components/connection/RetryNotice'
import { StatusNotices } from '../../components/connection/StatusNotices'
import { Heading } from '../../components/layout/Heading'
import { ListCell } from '../../components/layout/ListCell'
import { PlayingEffectNotice } from '../../components/light/PlayingEffectNotice'
import { LightRow } from '../../components/lightCards/LightRow'
import { TabScreen } from '../../components/screen/TabScreen'
import { useRefreshControl } from '../../components/screen/useRefreshControl'
import { useAppSelector } from '../../context/RuntimeProvider'
import { GAP, GUTTER } from '../../context/theme'
import { selectIsReadOnly } from '../../store/core/connection/selectors'
import { selectLayout } from '../../store/core/home/selectors'
import { selectCollapsedRoomIds } from '../../store/features/overview/rooms'
import { EmptyList } from './EmptyList'
import { GroupCard } from './GroupCard'
import { listItems, type ListItem } from './listItems'
import { LowBatteryNotice } from './LowBatteryNotice'
import { Overview } from './Overview'

export function LightsScreen(): ReactElement {
    const { t } = useTranslation()
    const router = useRouter()
    const refreshControl = useRefreshControl()
    const layout = useAppSelector(selectLayout)
    const isReadOnly = useAppSelector(selectIsReadOnly)
    const collapsedIds = useAppSelector(selectCollapsedRoomIds)
    const list = useRef<FlashListRef<ListItem>>(null)
    // Null while the search field is closed.
    const [search, setSearch] = useState<string | null>(null)
    const hasLights = Object.keys(layout.lights).length > 0

    function changeSearch(text: string | null): void {
        setSearch(text)
        list.current?.scrollToOffset({ offset: 0, animated: false })
    }

    return (
        <TabScreen
            title={t('lights.title')}
            add={{
                label: t('light.add'),
                disabled: isReadOnly,
                onPress: () => {
                    router.push('/add-lights')
                },
            }}
        >
            {search !== null && (
                <Searchbar
                    autoFocus
                    value={search}
                    icon="arrow-left"
                    placeholder={t('lights.searchHint')}
                    accessibilityLabel={t('lights.searchHint')}
                    searchAccessibilityLabel={t('lights.closeSearch')}
                    clearAccessibilityLabel={t('presets.clearSearch')}
                    autoCorrect={false}
                    style={styles.search}
                    onChangeText={changeSearch}
                    onIconPress={() => {
                        changeSearch(null)
                    }}
                />
            )}
            <FlashList
                ref={list}
                data={
                    hasLights
                        ? listItems(layout, collapsedIds, search ?? '')
                        : []
                }
                keyExtractor={({ key }) => key}
                getItemType={({ type }) => type}
                CellRendererComponent={ListCell}
                // Without the key, a recycled row would carry a drag or a fade over to other lights.
                renderItem={({ item }) => <Item key={item.key} item={item} />}
                keyboardShouldPersistTaps="handled"
                keyboardDismissMode="on-drag"
                refreshControl={refreshControl}
                // A banner that appears must push the list down, not hide above it.
                maintainVisibleContentPosition={{ disabled: true }}
                contentContainerStyle={styles.list}
                ListHeaderComponent={
                    <View style={styles.header}>
                        <StatusNotices />
                        <RetryNotice />
                        <AwayNotice />
                        <PlayingEffectNotice />
                        <LowBatteryNotice />
                        {hasLights && search === null && (
                            <Overview
                                onSearch={() => {
                                    changeSearch('')
                                }}
                            />
                        )}
                    </View>
                }
                ListEmptyComponent={<EmptyList hasLights={hasLights} />}
            />
        </TabScreen>
    )
}

function Item({ item }: Readonly<{ item: ListItem }>): ReactElement {
    const { t } = useTranslation()
    switch (item.type) {
        case 'heading':
            return (
                <View style={styles.header}>
                    <Heading>{t(`lights.${item.text}`)}</Heading>
                </View>
            )
        case 'group':
            return (
                <GroupCard
                    group={item.group}
                    isCollapsed={item.isCollapsed}
                    isLast={item.isLast}
                />
            )
        case 'light':
            return (
                <LightRow
                    id={item.id}
                    isFirst={item.isFirst}
                    isLast={item.isLast}
                />
            )
    }
}

const styles = StyleSheet.create({
    search: { marginHorizontal: GUTTER },
    list: { paddingHorizontal: GUTTER, paddingBottom: 8 },
    header: { gap: GAP, paddingBottom: GAP },
})
