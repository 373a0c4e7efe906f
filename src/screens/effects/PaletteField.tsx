import { colord } from 'colord'
import { isEqual } from 'es-toolkit'
import { useState, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { IconButton, TouchableRipple } from 'react-native-paper'
import { AppDialog } from '../../components/AppDialog'
import { SelectField } from '../../components/form/SelectField'
import type { Field } from '../../components/form/useField'
import { ColorWheel } from '../../components/light/ColorWheel'
import { Swatch } from '../../components/light/Swatch'
import { TOUCH_SIZE } from '../../context/theme'
import {
    MAX_PALETTE_SIZE,
    MIN_PALETTE_SIZE,
    PALETTES,
} from '../../domain/effects/settings'

const PALETTE_NAMES = Object.keys(PALETTES) as (keyof typeof PALETTES)[]

/** Chooses a ready palette, and edits its colours. */
export function PaletteField({
    value,
    onChange,
}: Readonly<Field<string[]>>): ReactElement {
    const { t } = useTranslation()
    const [edited, setEdited] = useState<number | null>(null)
    const ready =
        PALETTE_NAMES.find((name) => isEqual(PALETTES[name], value)) ?? null
    const choices = PALETTE_NAMES.map((name) => ({
        value: name,
        label: t(`effects.palettes.${name}`),
        leading: <Swatch colors={PALETTES[name]} size={24} />,
    }))
    const own = ready
        ? []
        : [
              {
                  value: null,
                  label: t('effects.palettes.own'),
                  leading: <Swatch colors={value} size={24} />,
              },
          ]

    function closeEditor(): void {
        setEdited(null)
    }

    function addColor(): void {
        onChange([
            ...value,
            colord(value.at(-1) ?? '')
                .rotate(40)
                .toHex(),
        ])
        setEdited(value.length)
    }

    function removeColor(): void {
        closeEditor()
        onChange(value.filter((_, index) => index !== edited))
    }

    return (
        <>
            <SelectField
                label={t('effects.palette')}
                choices={[...own, ...choices]}
                value={ready}
                onChange={(name) => {
                    onChange(name ? PALETTES[name] : value)
                }}
            />
            <View style={styles.colors}>
                {value.map((color, index) => (
                    <TouchableRipple
                        key={index}
                        borderless
                        role="button"
                        aria-label={t('effects.color', { number: index + 1 })}
                        style={styles.color}
                        onPress={() => {
                            setEdited(index)
                        }}
                    >
                        <Swatch colors={[color]} size={38} />
                    </TouchableRipple>
                ))}
                {value.length < MAX_PALETTE_SIZE && (
                    <IconButton
                        icon="plus"
                        mode="outlined"
                        size={22}
                        accessibilityLabel={t('effects.addColor')}
                        onPress={addColor}
                    />
                )}
            </View>
            {edited !== null && (
                <AppDialog
                    title={t('effects.color', { number: edited + 1 })}
                    dismissLabel={t('common.done')}
                    confirm={
                        value.length > MIN_PALETTE_SIZE
                            ? {
                                  label: t('common.remove'),
                                  isDestructive: true,
                                  onPress: removeColor,
                              }
                            : undefined
                    }
                    onDismiss={closeEditor}
                >
                    <ColorWheel
                        color={value[edited] ?? ''}
                        size={210}
                        onChange={(picked) => {
                            onChange(
                                value.map((color, index) =>
                                    index === edited ? picked : color,
                                ),
                            )
                        }}
                    />
                </AppDialog>
            )}
        </>
    )
}

const styles = StyleSheet.create({
    colors: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center' },
    color: {
        width: TOUCH_SIZE,
        height: TOUCH_SIZE,
        borderRadius: TOUCH_SIZE / 2,
        alignItems: 'center',
        justifyContent: 'center',
    },
})
