import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { Icon, Text, TouchableRipple, useTheme } from 'react-native-paper'
import { Checklist } from '../../components/form/Checklist'
import { Muted } from '../../components/layout/Muted'
import { describeState } from '../../components/light/describe'
import { StateControls } from '../../components/light/StateControls'
import { swatchColors } from '../../components/light/screenColor'
import { Swatch } from '../../components/light/Swatch'
import { Toggle } from '../../components/controls/Toggle'
import { GAP, GUTTER, TOUCH_SIZE } from '../../context/theme'
import type { Light, LightState } from '../../domain/lights/light'
import { fitChange, stateAfter } from '../../domain/lights/lightChange'

interface Props {
    light: Light
    /** Absent while the light is not part of the preset. */
    state?: LightState
    isOpen: boolean
    onToggleChosen: () => void
    onToggleOpen: () => void
    onChange: (state: LightState) => void
}

/** One light in the preset editor. Its controls change the preset, not the light. */
export function PresetLight({
    light,
    state,
    isOpen,
    onToggleChosen,
    onToggleOpen,
    onChange,
}: Readonly<Props>): ReactElement {
    const { t } = useTranslation()
    const { colors } = useTheme()
    const { id, name, abilities } = light
    const detail = light.reachable ? undefined : t('lights.unreachable')

    return (
        <View>
            <View style={styles.line}>
                <View style={styles.fill}>
                    <Checklist
                        items={[{ id, name, detail }]}
                        value={state ? [id] : []}
                        onChange={onToggleChosen}
                    />
                </View>
                {state && (
                    <TouchableRipple
                        role="button"
                        aria-expanded={isOpen}
                        aria-label={t('presets.adjust', {
                            name,
                            state: describeState(state, t),
                        })}
                        onPress={onToggleOpen}
                    >
                        <View style={styles.summary}>
                            <Muted>{describeState(state, t)}</Muted>
                            <Swatch colors={swatchColors([state])} size={26} />
                            <Icon
                                source={isOpen ? 'chevron-up' : 'chevron-down'}
                                size={22}
                                color={colors.onSurfaceVariant}
                            />
                        </View>
                    </TouchableRipple>
                )}
            </View>
            {state && isOpen && (
                <View
                    style={[
                        styles.controls,
                        { backgroundColor: colors.elevation.level3 },
                    ]}
                >
                    <View style={styles.line}>
                        <Text variant="titleSmall" style={styles.fill}>
                            {t('lights.on')}
                        </Text>
                        <Toggle
                            name={t('presets.lightOn', { name })}
                            value={state.on}
                            onChange={(on) => {
                                onChange({ ...state, on })
                            }}
                        />
                    </View>
                    <StateControls
                        state={state}
                        abilities={abilities}
                        onChange={(change) => {
                            onChange(
                                stateAfter(
                                    state,
                                    fitChange(
                                        { ...change, on: true },
                                        abilities,
                                    ),
                                ),
                            )
                        }}
                    />
                </View>
            )}
        </View>
    )
}

const styles = StyleSheet.create({
    line: { flexDirection: 'row', alignItems: 'center' },
    fill: { flex: 1 },
    summary: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: 8,
        minHeight: TOUCH_SIZE,
        paddingHorizontal: GAP,
    },
    controls: { gap: GAP, padding: GUTTER, paddingTop: 4 },
})
