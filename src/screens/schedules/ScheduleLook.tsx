import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { Text } from 'react-native-paper'
import { Muted } from '../../components/layout/Muted'
import { describeTarget, listNames } from '../../components/light/describe'
import { swatchColors } from '../../components/light/screenColor'
import { Swatch } from '../../components/light/Swatch'
import { useAppSelector } from '../../context/RuntimeProvider'
import { GAP } from '../../context/theme'
import {
    presetOfAction,
    targetOfAction,
    type LightAction,
} from '../../domain/presets/action'
import { selectLayout } from '../../store/core/home/selectors'
import { selectPresets } from '../../store/core/userData/selectors'

/** What a schedule's lights do, and where. Single lights are named with their rooms. */
export function ScheduleLook({
    action,
}: Readonly<{ action: LightAction }>): ReactElement {
    const { t } = useTranslation()
    const presets = useAppSelector(selectPresets)
    const layout = useAppSelector(selectLayout)
    const preset = presetOfAction(action, presets)
    const target = targetOfAction(action, presets)
    const lightIds = target && target !== 'all' ? target.lightIds : []
    const rooms = layout.groups
        .filter(
            (group) =>
                group.kind === 'room' &&
                group.lightIds.some((id) => lightIds.includes(id)),
        )
        .map(({ name }) => name)
    const lights = target
        ? describeTarget(target, layout, t)
        : t('action.noLights')

    return (
        <View style={styles.line}>
            <Swatch
                colors={swatchColors(Object.values(preset?.states ?? {}))}
                size={32}
            />
            <View style={styles.texts}>
                <Text variant="bodyLarge">
                    {preset?.name ?? t('schedules.lightsOff')}
                </Text>
                <Muted>
                    {rooms.length > 0
                        ? t('schedules.place', {
                              lights,
                              rooms: listNames(rooms, t),
                          })
                        : lights}
                </Muted>
            </View>
        </View>
    )
}

const styles = StyleSheet.create({
    line: { flexDirection: 'row', alignItems: 'center', gap: GAP },
    texts: { flex: 1, minWidth: 0 },
})
