import {
    CodeGenerator,
    withAppDelegate,
    type ConfigPlugin,
} from 'expo/config-plugins'

const END_OF_LAUNCH =
    /return super\.application\(application, didFinishLaunchingWithOptions/

// A debug build is left alone: its launcher chooses the bundle, in a window.
const START_WITHOUT_WINDOW = `#if !DEBUG
    DispatchQueue.main.async {
      guard self.window == nil else { return }
      factory.rootViewFactory.initializeReactHost(
        launchOptions: launchOptions,
        bundleConfiguration: factory.bundleConfiguration,
        devMenuConfiguration: RCTDevMenuConfiguration.default()
      )
    }
#endif`

/** Throws if the app delegate no longer has the line that it builds on. */
export function addBackgroundLaunch(appDelegate: string): string {
    return CodeGenerator.mergeContents({
        src: appDelegate,
        newSrc: START_WITHOUT_WINDOW,
        tag: 'background-launch',
        anchor: END_OF_LAUNCH,
        offset: 0,
        comment: '//',
    }).contents
}

/**
 * Expo starts JavaScript only when a window scene connects, and none does when
 * iOS launches the app for a geofence event. A later scene reuses this runtime.
 */
const withBackgroundLaunch: ConfigPlugin = (config) =>
    withAppDelegate(config, (mod) => {
        mod.modResults.contents = addBackgroundLaunch(mod.modResults.contents)
        return mod
    })

export default withBackgroundLaunch
