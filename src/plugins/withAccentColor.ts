import {
    AndroidConfig,
    withAndroidColors,
    withAndroidColorsNight,
    withAndroidStyles,
    type ConfigPlugin,
    type Mod,
} from 'expo/config-plugins'

type ResourceMod = Mod<AndroidConfig.Resources.ResourceXML>

const { Colors, Styles } = AndroidConfig

function defineAccent(value: string): ResourceMod {
    return (mod) => {
        mod.modResults = Colors.assignColorValue(mod.modResults, {
            name: 'accent',
            value,
        })
        return mod
    }
}

const applyAccent: ResourceMod = (mod) => {
    mod.modResults = Styles.assignStylesValue(mod.modResults, {
        add: true,
        parent: Styles.getAppThemeGroup(),
        name: 'colorAccent',
        value: '@color/accent',
    })
    return mod
}

/**
 * Colours Android's date and time pickers and its text handles. The pickers'
 * own plugin would do it only by making them light in dark mode too.
 */
const withAccentColor: ConfigPlugin<{ light: string; dark: string }> = (
    config,
    { light, dark },
) => {
    const byDay = withAndroidColors(config, defineAccent(light))
    const byNight = withAndroidColorsNight(byDay, defineAccent(dark))
    return withAndroidStyles(byNight, applyAccent)
}

export default withAccentColor
