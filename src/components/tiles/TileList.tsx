import { FlashList, type FlashListRef } from '@shopify/flash-list'
import { xor } from 'es-toolkit'
import { useEffect, useRef, useState, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View, type RefreshControlProps } from 'react-native'
import { Icon, Searchbar, Text, useTheme } from 'react-native-paper'
import { GUTTER, TOUCH_SIZE } from '../../context/theme'
import type { LightInfo } from '../../domain/lights/light'
import { ListCell } from '../layout/ListCell'
import { Placeholder } from '../layout/Placeholder'
import { FoldButton } from './FoldButton'
import { tileListItems, type TileListItem } from './listItems'
import type { TileSection } from './sections'
import { useTileColumns } from './TileRow'

interface Props<Item> {
    sections: TileSection<Item>[]
    renderRow: (tiles: Item[]) => ReactElement
    renderLights?: (lights: LightInfo[]) => ReactElement
    /** The list scrolls to the first tile that passes this test, and then calls `onRevealed`. */
    shouldReveal?: (tile: Item) => boolean
    onRevealed?: () => void
    header?: ReactElement
    refreshControl?: ReactElement<RefreshControlProps>
}

/** A grid for each section, under a search field. Only the rows in view are drawn. */
export function TileList<Item extends { name: string }>({
    sections,
    renderRow,
    renderLights,
    shouldReveal,
    onRevealed,
    header,
    refreshControl,
}: Readonly<Props<Item>>): ReactElement {
    const { t } = useTranslation()
    const columns = useTileColumns()
    const list = useRef<FlashListRef<TileListItem<Item>>>(null)
    const [search, setSearch] = useState('')
    const [openKeys, setOpenKeys] = useState<string[]>([])
    const items = sections.flatMap((section) =>
        tileListItems(section, { columns, search, openKeys }),
    )

    useEffect(() => {
        if (!shouldReveal) return
        const index = items.findIndex(
            (item) => item.type === 'row' && item.tiles.some(shouldReveal),
        )
        if (index < 0) return
        void list.current?.scrollToIndex({ index, viewPosition: 0.3 })
        onRevealed?.()
    }, [items, shouldReveal, onRevealed])

    function changeSearch(text: string): void {
        setSearch(text)
        list.current?.scrollToOffset({ offset: 0, animated: false })
    }

    function renderItem(item: TileListItem<Item>): ReactElement | null {
        switch (item.type) {
            case 'heading':
                return <SectionHeading title={item.title} icon={item.icon} />
            case 'row':
                return renderRow(item.tiles)
            case 'lights':
                return renderLights?.(item.lights) ?? null
            case 'fold':
                return (
                    <FoldButton
                        sectionKey={item.sectionKey}
                        count={item.count}
                        isOpen={item.isOpen}
                        onPress={() => {
                            setOpenKeys(xor(openKeys, [item.sectionKey]))
                        }}
                    />
                )
        }
    }

    return (
        <>
            <Searchbar
                value={search}
                placeholder={t('presets.search')}
                accessibilityLabel={t('presets.search')}
                searchAccessibilityLabel={t('presets.search')}
                clearAccessibilityLabel={t('presets.clearSearch')}
                autoCorrect={false}
                style={styles.search}
                inputStyle={styles.searchInput}
                onChangeText={changeSearch}
            />
            <FlashList
                ref={list}
                data={items}
                keyExtractor={({ key }) => key}
                getItemType={({ type }) => type}
                CellRendererComponent={ListCell}
                renderItem={({ item }) => (
                    <View style={styles.item}>{renderItem(item)}</View>
                )}
                keyboardShouldPersistTaps="handled"
                keyboardDismissMode="on-drag"
                refreshControl={refreshControl}
                maintainVisibleContentPosition={{ disabled: true }}
                contentContainerStyle={styles.list}
                ListHeaderComponent={header}
                ListHeaderComponentStyle={styles.item}
                ListEmptyComponent={
                    search === '' ? (
                        <Placeholder
                            icon="palette-outline"
                            title={t('presets.emptyTitle')}
                            text={t('presets.emptyText')}
                        />
                    ) : (
                        <Placeholder
                            icon="magnify"
                            title={t('presets.noMatchTitle')}
                            text={t('presets.noMatchText')}
                        />
                    )
                }
            />
        </>
    )
}

function SectionHeading({
    title,
    icon,
}: Readonly<{ title: string; icon: string }>): ReactElement {
    const { colors } = useTheme()
    return (
        <View style={styles.heading}>
            <Icon source={icon} size={22} color={colors.primary} />
            <Text variant="titleMedium" role="heading" style={styles.title}>
                {title}
            </Text>
        </View>
    )
}

const styles = StyleSheet.create({
    search: { marginHorizontal: GUTTER, marginBottom: 4 },
    searchInput: { minHeight: TOUCH_SIZE },
    list: { paddingTop: 4, paddingBottom: GUTTER },
    item: { paddingHorizontal: GUTTER },
    heading: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: 8,
        paddingHorizontal: 4,
        paddingTop: GUTTER,
        paddingBottom: 6,
    },
    title: { flex: 1 },
})
