import { FlashList } from '@shopify/flash-list'
import { useRouter } from 'expo-router'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { ActivityIndicator } from 'react-native-paper'
import { StatusNotices } from '../../components/connection/StatusNotices'
import { Heading } from '../../components/layout/Heading'
import { ListCell } from '../../components/layout/ListCell'
import { Placeholder } from '../../components/layout/Placeholder'
import { PlayingEffectNotice } from '../../components/light/PlayingEffectNotice'
import { TabScreen } from '../../components/screen/TabScreen'
import { useRefreshControl } from '../../components/screen/useRefreshControl'
import { RetryNotice } from '../../components/connection/RetryNotice'
import { useAppSelector } from '../../context/RuntimeProvider'
import { GAP, GUTTER } from '../../context/theme'
import { selectIsReadOnly } from '../../store/core/connection/selectors'
import {
    selectHasReadHome,
    selectLayout,
} from '../../store/core/home/selectors'
import { GroupRow } from './GroupRow'
import { LightRow } from './LightRow'
import { listItems, type ListItem } from './listItems'
import { SummaryCard } from './SummaryCard'

export function LightsScreen(): ReactElement {
    const { t } = useTranslation()
    const router = useRouter()
    const refreshControl = useRefreshControl()
    const layout = useAppSelector(selectLayout)
    const isReadOnly = useAppSelector(selectIsReadOnly)
    const collapsedIds = useAppSelector(
        (state) => state.saved.preferences.collapsedRoomIds,
    )
    const hasLights = Object.keys(layout.lights).length > 0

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
            <FlashList
                data={hasLights ? listItems(layout, collapsedIds) : []}
                keyExtractor={({ key }) => key}
                getItemType={({ type }) => type}
                CellRendererComponent={ListCell}
                renderItem={({ item }) => <Item item={item} />}
                refreshControl={refreshControl}
                // A banner that appears must push the list down, not hide above it.
                maintainVisibleContentPosition={{ disabled: true }}
                contentContainerStyle={styles.list}
                ListHeaderComponent={
                    <View style={styles.header}>
                        <StatusNotices />
                        <RetryNotice />
                        <PlayingEffectNotice />
                        {hasLights ? <SummaryCard /> : <NoLights />}
                    </View>
                }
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
                <GroupRow
                    group={item.group}
                    isCollapsed={item.isCollapsed}
                    isFirst={item.isFirst}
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

function NoLights(): ReactElement | null {
    const { t } = useTranslation()
    const hasRead = useAppSelector(selectHasReadHome)
    const isReadOnly = useAppSelector(selectIsReadOnly)

    if (hasRead)
        return (
            <Placeholder
                icon="lightbulb-outline"
                title={t('lights.emptyTitle')}
                text={t('lights.emptyText')}
            />
        )
    return isReadOnly ? null : (
        <ActivityIndicator
            accessibilityLabel={t('common.loading')}
            style={styles.loading}
        />
    )
}

const styles = StyleSheet.create({
    list: { paddingHorizontal: GUTTER, paddingBottom: GUTTER },
    header: { gap: GAP, paddingBottom: GAP },
    loading: { marginTop: 64 },
})
