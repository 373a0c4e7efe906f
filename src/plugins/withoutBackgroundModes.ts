import { withInfoPlist, type ConfigPlugin } from 'expo/config-plugins'

/**
 * expo-task-manager always claims background fetch. Geofences need no
 * background mode, and App Review refuses one that is unused.
 */
const withoutBackgroundModes: ConfigPlugin = (config) =>
    withInfoPlist(config, (mod) => {
        delete mod.modResults.UIBackgroundModes
        return mod
    })

export default withoutBackgroundModes
