import { keyBy } from 'es-toolkit'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { useAppSelector } from '../../context/RuntimeProvider'
import { tileKey } from '../../domain/presets/tileRef'
import { selectPinnedTiles } from '../../store/core/userData/selectors'
import { Heading } from '../layout/Heading'
import { LiveTiles } from './LiveTiles'
import { useTiles } from './useTiles'

/** The owner's favourites under their heading, in the order in which they were pinned. */
export function PinnedTiles(): ReactElement | null {
    const { t } = useTranslation()
    const byKey = keyBy(useTiles(), ({ ref }) => tileKey(ref))
    const tiles = useAppSelector(selectPinnedTiles).flatMap(
        (ref) => byKey[tileKey(ref)] ?? [],
    )
    if (tiles.length === 0) return null

    return (
        <View style={styles.favorites}>
            <Heading>{t('presets.favorites')}</Heading>
            <LiveTiles areFavorites tiles={tiles} />
        </View>
    )
}

const styles = StyleSheet.create({
    favorites: { gap: 4 },
})
