import { compact, isEqual } from 'es-toolkit'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { Icon, Text, TouchableRipple, useTheme } from 'react-native-paper'
import { useAppSelector } from '../../context/RuntimeProvider'
import { CORNER, GAP, GUTTER } from '../../context/theme'
import type { LightStates } from '../../domain/lights/light'
import type { Target } from '../../domain/lights/target'
import {
    presetOfAction,
    targetOfAction,
    type LightAction,
} from '../../domain/presets/action'
import { singleTap } from '../../hooks/singleTap'
import { useDisclosure } from '../../hooks/useDisclosure'
import { selectLayout } from '../../store/core/home/selectors'
import { selectPresets } from '../../store/core/userData/selectors'
import { describeTarget } from '../light/describe'
import { FadingGradient } from '../light/FadingGradient'
import { TILE_RIM, useTileSurface } from '../tiles/useTileSurface'
import { ActionChooser } from './ActionChooser'
import type { ButtonTile } from './ChoiceTiles'
import { FieldError } from './FieldError'
import type { InputErrorCode } from './inputRules'

interface Props {
    /** Defaults to "Light". */
    label?: string
    /** Null until the owner has chosen. */
    value: LightAction | null
    errorCode?: InputErrorCode
    withoutOff?: boolean
    /** A chosen scene or look is already stored as a preset when this is called. */
    onChange: (action: LightAction) => void
    /** If set, "Nothing" is offered too. */
    onClear?: () => void
}

/** Shows what the lights will do, in its colours, and opens the chooser. */
export function ActionField({
    label,
    value,
    errorCode,
    withoutOff = false,
    onChange,
    onClear,
}: Readonly<Props>): ReactElement {
    const { t } = useTranslation()
    const chooser = useDisclosure()
    const presets = useAppSelector(selectPresets)
    const layout = useAppSelector(selectLayout)
    const preset = presetOfAction(value, presets)
    const target = targetOfAction(value, presets)
    const emptyName = t(onClear ? 'action.kind.none' : 'common.choose')

    function choose(action: LightAction): void {
        chooser.close()
        onChange(action)
    }

    function offTile(lights: Target): ButtonTile {
        const action: LightAction = { kind: 'off', target: lights }
        return {
            kind: 'button',
            name: t('lights.off'),
            place: describeTarget(lights, layout, t),
            icon: 'power',
            isSelected: isEqual(value, action),
            onPress: () => {
                choose(action)
            },
        }
    }

    return (
        <View>
            <ActionCard
                label={label ?? t('presets.chooser.label')}
                name={
                    value?.kind === 'off'
                        ? t('lights.off')
                        : (preset?.name ?? emptyName)
                }
                place={target && describeTarget(target, layout, t)}
                states={preset?.states}
                hasError={errorCode !== undefined}
                onPress={chooser.open}
            />
            <FieldError errorCode={errorCode} />
            {chooser.isOpen && (
                <ActionChooser
                    title={label ?? t('presets.chooser.title')}
                    value={value}
                    buttonsFor={(lights) =>
                        withoutOff ? [] : [offTile(lights)]
                    }
                    onClear={
                        onClear &&
                        (() => {
                            chooser.close()
                            onClear()
                        })
                    }
                    onChoose={(presetId) => {
                        choose({ kind: 'preset', presetId })
                    }}
                    onDismiss={chooser.close}
                />
            )}
        </View>
    )
}

interface CardProps {
    label: string
    name: string
    place?: string
    states?: LightStates
    hasError: boolean
    onPress: () => void
}

function ActionCard({
    label,
    name,
    place,
    states,
    hasError,
    onPress,
}: Readonly<CardProps>): ReactElement {
    const { colors } = useTheme()
    const { background, text: color } = useTileSurface(states)
    return (
        <View style={styles.card}>
            <FadingGradient colors={background} />
            <TouchableRipple
                role="button"
                aria-label={`${label}: ${compact([name, place]).join(', ')}`}
                onPress={singleTap(onPress)}
            >
                <View
                    style={[
                        styles.content,
                        hasError && { borderColor: colors.error },
                    ]}
                >
                    <View style={styles.texts}>
                        <Text variant="bodySmall" style={{ color }}>
                            {label}
                        </Text>
                        <Text variant="titleMedium" style={{ color }}>
                            {name}
                        </Text>
                        {place !== undefined && (
                            <Text variant="bodyMedium" style={{ color }}>
                                {place}
                            </Text>
                        )}
                    </View>
                    <Icon source="chevron-right" size={24} color={color} />
                </View>
            </TouchableRipple>
        </View>
    )
}

const styles = StyleSheet.create({
    card: { borderRadius: CORNER, overflow: 'hidden' },
    content: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: GAP,
        minHeight: 76,
        paddingHorizontal: GUTTER,
        paddingVertical: GAP,
        borderWidth: 1,
        borderRadius: CORNER,
        borderColor: TILE_RIM,
    },
    texts: { flex: 1 },
})
