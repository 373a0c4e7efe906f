import type { ReactElement } from 'react'
import { View } from 'react-native'
import { useDisclosure } from '../../hooks/useDisclosure'
import { FoldButton } from './FoldButton'
import { LiveTiles } from './LiveTiles'
import { useTileSections } from './useTiles'

/** The presets, scenes and ready-made looks of one room or group. */
export function TileGrid({
    groupId,
}: Readonly<{ groupId: string }>): ReactElement | null {
    const hidden = useDisclosure()
    const section = useTileSections().find(({ key }) => key === groupId)
    if (!section || section.tiles.length + section.folded.length === 0)
        return null

    return (
        <View>
            <LiveTiles tiles={section.tiles} />
            {section.folded.length > 0 && (
                <FoldButton
                    sectionKey={section.key}
                    count={section.folded.length}
                    isOpen={hidden.isOpen}
                    onPress={hidden.isOpen ? hidden.close : hidden.open}
                />
            )}
            {hidden.isOpen && <LiveTiles tiles={section.folded} />}
        </View>
    )
}
