import { useRouter } from 'expo-router'
import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import { Icon, Text, useTheme } from 'react-native-paper'
import { Panel } from '../../components/layout/Panel'
import { Row } from '../../components/layout/Row'
import { GAP } from '../../context/theme'
import type { AccessoryView } from '../../domain/accessories/accessoryView'
import { AccessoryDrawing } from './AccessoryDrawing'
import { AccessorySentence } from './AccessorySentence'
import { useAccessoryFacts } from './useAccessoryFacts'
import { useActivePart } from './useLiveAccessories'

export function AccessoryCard({
    view,
}: Readonly<{ view: AccessoryView }>): ReactElement {
    const { colors } = useTheme()
    const router = useRouter()
    const facts = useAccessoryFacts(view)
    const activePart = useActivePart(view.state)
    const { accessory } = view

    return (
        <Panel>
            <Row
                isProminent
                title={accessory.name}
                leading={
                    <AccessoryDrawing
                        accessory={accessory}
                        size={56}
                        highlighted={activePart}
                    />
                }
                note={
                    <>
                        <AccessorySentence view={view} />
                        <View style={styles.facts}>
                            {facts.map(({ icon, label, value, isWarning }) => {
                                const color = isWarning
                                    ? colors.error
                                    : colors.onSurfaceVariant
                                return (
                                    <View key={label} style={styles.fact}>
                                        <Icon
                                            source={icon}
                                            size={16}
                                            color={color}
                                        />
                                        <Text
                                            variant="bodySmall"
                                            aria-label={`${label}: ${value}`}
                                            style={{ color }}
                                        >
                                            {value}
                                        </Text>
                                    </View>
                                )
                            })}
                        </View>
                    </>
                }
                onPress={() => {
                    router.push({
                        pathname: '/accessory',
                        params: { id: accessory.id },
                    })
                }}
            />
        </Panel>
    )
}

const styles = StyleSheet.create({
    facts: {
        flexDirection: 'row',
        flexWrap: 'wrap',
        columnGap: GAP,
        rowGap: 4,
        marginVertical: 6,
    },
    fact: { flexDirection: 'row', alignItems: 'center', gap: 4 },
})
