import { LinearGradient } from 'expo-linear-gradient'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { TouchableRipple } from 'react-native-paper'
import { AppButton } from '../../components/controls/AppButton'
import { Heading } from '../../components/layout/Heading'
import { Muted } from '../../components/layout/Muted'
import { Panel } from '../../components/layout/Panel'
import { Wrap } from '../../components/layout/Wrap'
import { ColorControls } from '../../components/light/ColorControls'
import { xyToHex } from '../../components/light/screenColor'
import { useAppSelector } from '../../context/RuntimeProvider'
import { TOUCH_SIZE } from '../../context/theme'
import type { Light } from '../../domain/lights/light'
import {
    gradientColors,
    hasGradient,
    MIN_GRADIENT_COLORS,
} from '../../domain/v2/gradient'
import { useColorList } from '../../hooks/useColorList'
import { useRun } from '../../hooks/useRun'
import { setGradient } from '../../store/core/lights/gradients'
import { selectV2Light } from '../../store/core/v2/selectors'

/** The colours along a gradient light. The wheel changes the one that is chosen. */
export function GradientPanel({
    light,
    disabled,
}: Readonly<{ light: Light; disabled: boolean }>): ReactElement | null {
    const { t } = useTranslation()
    const run = useRun()
    const v2Light = useAppSelector((state) => selectV2Light(state, light.id))
    const colors = v2Light ? gradientColors(light, v2Light) : []
    const { chosen, chosenIndex, choose, add, changeChosen, removeChosen } =
        useColorList(colors, (next) => void run(setGradient(light.id, next)))
    if (!v2Light || !hasGradient(v2Light)) return null

    return (
        <>
            <Heading>{t('gradient.title')}</Heading>
            <Panel padded>
                <Strip
                    colors={colors.map(xyToHex)}
                    chosenIndex={chosenIndex}
                    onChoose={choose}
                />
                {chosen ? (
                    <>
                        <ColorControls
                            key={chosenIndex}
                            state={{ on: true, xy: chosen }}
                            abilities={{ ...light.abilities, ct: null }}
                            disabled={disabled}
                            onChange={({ xy = chosen }) => {
                                changeChosen(xy)
                            }}
                        />
                        <Wrap>
                            <AppButton
                                icon="plus"
                                disabled={
                                    disabled ||
                                    colors.length >= v2Light.maxGradientColors
                                }
                                onPress={() => {
                                    add(chosen)
                                }}
                            >
                                {t('effects.addColor')}
                            </AppButton>
                            <AppButton
                                icon="minus"
                                disabled={
                                    disabled ||
                                    colors.length <= MIN_GRADIENT_COLORS
                                }
                                onPress={removeChosen}
                            >
                                {t('effects.removeColor')}
                            </AppButton>
                        </Wrap>
                    </>
                ) : (
                    <Muted>{t('gradient.hint')}</Muted>
                )}
            </Panel>
        </>
    )
}

interface StripProps {
    colors: string[]
    chosenIndex: number
    onChoose: (index: number) => void
}

function Strip({
    colors,
    chosenIndex,
    onChoose,
}: Readonly<StripProps>): ReactElement {
    const { t } = useTranslation()
    const [first = 'transparent', second = first, ...rest] = colors
    return (
        <LinearGradient
            colors={[first, second, ...rest]}
            start={{ x: 0, y: 0.5 }}
            end={{ x: 1, y: 0.5 }}
            style={styles.strip}
        >
            {colors.map((backgroundColor, index) => (
                <TouchableRipple
                    key={index}
                    borderless
                    role="button"
                    aria-label={t('effects.color', { number: index + 1 })}
                    aria-selected={index === chosenIndex}
                    style={styles.spot}
                    onPress={() => {
                        onChoose(index)
                    }}
                >
                    <View
                        style={[
                            styles.dot,
                            index === chosenIndex && styles.chosen,
                            { backgroundColor },
                        ]}
                    />
                </TouchableRipple>
            ))}
        </LinearGradient>
    )
}

const styles = StyleSheet.create({
    strip: {
        flexDirection: 'row',
        justifyContent: 'space-between',
        borderRadius: TOUCH_SIZE / 2,
    },
    spot: {
        width: TOUCH_SIZE,
        height: TOUCH_SIZE,
        borderRadius: TOUCH_SIZE / 2,
        alignItems: 'center',
        justifyContent: 'center',
    },
    dot: {
        width: 24,
        height: 24,
        borderRadius: TOUCH_SIZE / 2,
        borderWidth: 3,
        borderColor: 'white',
        boxShadow: '0 1px 4px rgba(0, 0, 0, 0.45)',
    },
    chosen: { width: 38, height: 38 },
})
