// Metro runs React Compiler by the app config. Jest reads no app config, so
// tests get the compiler here and exercise the code that ships.
const compilerForTests = [
    'babel-plugin-react-compiler',
    { sources: (file) => !/node_modules|\.test\./.test(file) },
]

module.exports = (api) => ({
    presets: ['babel-preset-expo'],
    plugins: api.env('test') ? [compilerForTests] : [],
})
