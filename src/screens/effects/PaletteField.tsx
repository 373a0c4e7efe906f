import { isEqual } from 'es-toolkit'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { Text, TouchableRipple, useTheme } from 'react-native-paper'
import type { Field } from '../../components/form/useField'
import { Muted } from '../../components/layout/Muted'
import { Swatch } from '../../components/light/Swatch'
import { TOUCH_SIZE } from '../../context/theme'
import { PALETTES } from '../../domain/effects/settings'
import { ColorRibbon } from './ColorRibbon'

const PALETTE_NAMES = Object.keys(PALETTES) as (keyof typeof PALETTES)[]

/** Chooses a ready palette, and edits its colours. */
export function PaletteField({
    value,
    onChange,
}: Readonly<Field<string[]>>): ReactElement {
    const { t } = useTranslation()
    const { colors } = useTheme()
    const chosen =
        PALETTE_NAMES.find((name) => isEqual(PALETTES[name], value)) ?? 'own'

    return (
        <View style={styles.field}>
            <View style={styles.row}>
                <Text variant="titleSmall">{t('effects.palette')}</Text>
                <Muted>{t(`effects.palettes.${chosen}`)}</Muted>
            </View>
            <View role="radiogroup" style={styles.row}>
                {PALETTE_NAMES.map((name) => (
                    <TouchableRipple
                        key={name}
                        borderless
                        role="radio"
                        aria-label={t(`effects.palettes.${name}`)}
                        aria-checked={name === chosen}
                        style={[
                            styles.choice,
                            name === chosen && { borderColor: colors.primary },
                        ]}
                        onPress={() => {
                            onChange(PALETTES[name])
                        }}
                    >
                        <Swatch colors={PALETTES[name]} size={38} />
                    </TouchableRipple>
                ))}
            </View>
            <ColorRibbon value={value} onChange={onChange} />
        </View>
    )
}

const styles = StyleSheet.create({
    field: { gap: 8 },
    row: {
        flexDirection: 'row',
        flexWrap: 'wrap',
        alignItems: 'center',
        justifyContent: 'space-between',
    },
    choice: {
        width: TOUCH_SIZE,
        height: TOUCH_SIZE,
        borderRadius: TOUCH_SIZE / 2,
        borderWidth: 2,
        borderColor: 'transparent',
        alignItems: 'center',
        justifyContent: 'center',
    },
})
