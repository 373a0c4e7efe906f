const APP_GROUPS = 'com.apple.security.application-groups'

/** @type {import('@bacons/apple-targets/app.plugin').ConfigFunction} */
module.exports = (config) => ({
    type: 'widget',
    name: 'EvenglowWidget',
    displayName: config.name,
    // Buttons in a widget need iOS 17.
    deploymentTarget: '17.0',
    entitlements: { [APP_GROUPS]: config.ios.entitlements[APP_GROUPS] },
})
