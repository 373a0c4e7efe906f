const { default: DefaultSequencer } = require('@jest/test-sequencer')
const { sortBy } = require('es-toolkit')

// The acceptance checks compile the app, once for each platform, while the other workers
// test the store. With a cold cache, workers that all began on screens would each compile
// it. The short files come last, so that the workers end together.
const ORDER = [/acceptance\.test/, /src.store/, /\.tsx$/, /\.ts$/]

module.exports = class Sequencer extends DefaultSequencer {
    sort(tests) {
        return sortBy(super.sort(tests), [
            ({ path }) => ORDER.findIndex((pattern) => pattern.test(path)),
        ])
    }
}
