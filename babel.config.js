// Metro tells Babel about Hermes and React Compiler. Jest does not, so tests get both
// here, and exercise the code that ships. Reanimated is mocked, so nothing runs worklets.
const forTests = {
    presets: [
        [
            'babel-preset-expo',
            { unstable_transformProfile: 'hermes-stable', reanimated: false },
        ],
    ],
    overrides: [
        {
            exclude: /node_modules|\.test\./,
            plugins: ['babel-plugin-react-compiler'],
        },
    ],
}

module.exports = (api) =>
    api.env('test') ? forTests : { presets: ['babel-preset-expo'] }
