const { getSentryExpoConfig } = require('@sentry/react-native/metro')

// Expo's config, plus the id by which a crash report finds its source map.
module.exports = getSentryExpoConfig(__dirname, {
    includeWebReplay: false,
    includeWebFeedback: false,
})
