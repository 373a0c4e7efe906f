import { addBackgroundLaunch } from './withBackgroundLaunch'

const APP_DELEGATE = `
    let factory = ExpoReactNativeFactory(delegate: delegate)
    reactNativeFactory = factory

    return super.application(application, didFinishLaunchingWithOptions: launchOptions)
`

it('starts JavaScript once the factory exists and before the launch returns', () => {
    expect(addBackgroundLaunch(APP_DELEGATE)).toMatch(
        /reactNativeFactory = factory.*initializeReactHost.*return super/s,
    )
})

it('leaves debug builds to their launcher', () => {
    expect(addBackgroundLaunch(APP_DELEGATE)).toMatch(
        /#if !DEBUG.*initializeReactHost.*#endif/s,
    )
})

it('changes nothing when prebuild runs again', () => {
    const once = addBackgroundLaunch(APP_DELEGATE)

    expect(addBackgroundLaunch(once)).toBe(once)
})

it('stops the build when the app delegate has another shape', () => {
    expect(() => addBackgroundLaunch('class AppDelegate {}')).toThrow(
        'Failed to match',
    )
})
