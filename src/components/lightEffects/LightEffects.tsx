import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { Icon, Text, TouchableRipple, useTheme } from 'react-native-paper'
import { shallowEqual } from 'react-redux'
import { useAppSelector } from '../../context/RuntimeProvider'
import { DISABLED_OPACITY, TOUCH_SIZE } from '../../context/theme'
import type { Target } from '../../domain/lights/target'
import { useRun } from '../../hooks/useRun'
import { selectIsReadOnly } from '../../store/core/connection/selectors'
import {
    selectLightEffects,
    selectRunningLightEffects,
    setLightEffect,
} from '../../store/core/lights/lightEffects'
import { Heading } from '../layout/Heading'
import { Wrap } from '../layout/Wrap'
import { lightEffectIcon, lightEffectName } from '../light/lightEffects'

/** The effects that a light, or the lights of a group, can run by themselves. */
export function LightEffects({
    target,
}: Readonly<{ target: Target }>): ReactElement | null {
    const { t } = useTranslation()
    const run = useRun()
    const effects = useAppSelector(
        (state) => selectLightEffects(state, target),
        shallowEqual,
    )
    const running = useAppSelector(
        (state) => selectRunningLightEffects(state, target),
        shallowEqual,
    )
    if (effects.length === 0) return null

    return (
        <>
            <Heading>{t('lightEffects.title')}</Heading>
            <Wrap>
                <EffectChip
                    name={t('lightEffects.none')}
                    icon="cancel"
                    isSelected={running.length === 0}
                    onPress={() => void run(setLightEffect(target, null))}
                />
                {effects.map((effect) => (
                    <EffectChip
                        key={effect}
                        name={lightEffectName(effect, t)}
                        icon={lightEffectIcon(effect)}
                        isSelected={running.includes(effect)}
                        onPress={() => void run(setLightEffect(target, effect))}
                    />
                ))}
            </Wrap>
        </>
    )
}

interface ChipProps {
    name: string
    icon: string
    isSelected: boolean
    onPress: () => void
}

function EffectChip({
    name,
    icon,
    isSelected,
    onPress,
}: Readonly<ChipProps>): ReactElement {
    const { colors } = useTheme()
    const isReadOnly = useAppSelector(selectIsReadOnly)
    const [backgroundColor, color] = isSelected
        ? [colors.primaryContainer, colors.onPrimaryContainer]
        : [colors.elevation.level1, colors.onSurfaceVariant]

    return (
        <TouchableRipple
            borderless
            role="button"
            aria-label={name}
            aria-selected={isSelected}
            disabled={isReadOnly}
            style={[styles.chip, { backgroundColor }]}
            onPress={onPress}
        >
            <View style={[styles.content, isReadOnly && styles.disabled]}>
                <Icon
                    source={isSelected ? 'check' : icon}
                    size={20}
                    color={color}
                />
                <Text variant="labelLarge" style={{ color }}>
                    {name}
                </Text>
            </View>
        </TouchableRipple>
    )
}

const styles = StyleSheet.create({
    chip: { borderRadius: 16 },
    content: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: 6,
        minHeight: TOUCH_SIZE,
        paddingHorizontal: 14,
    },
    disabled: { opacity: DISABLED_OPACITY },
})
