import { readdirSync } from 'node:fs'
import { join } from 'node:path'

// Within each parent, a folder may import only the folders listed after it, so no
// two can form a cycle. A folder that is not listed comes first: nothing imports it.
const ORDER = {
    src: [
        'screens',
        'components',
        'hooks',
        'context',
        'store',
        'bridge',
        'services',
        'domain',
        'i18n',
    ],
    'src/screens': [],
    'src/components': [
        'form',
        'sleepTimer',
        'tiles',
        'light',
        'screen',
        'connection',
        'controls',
        'layout',
    ],
    'src/store': ['features', 'sync', 'core'],
    'src/store/features': [
        'bridgeChange',
        'snapshot',
        'accessories',
        'effects',
        'officialAutomations',
        'schedules',
        'away',
        'presets',
        'allOff',
    ],
    'src/store/core': [
        'lights',
        'v2',
        'bridgeResources',
        'home',
        'connection',
        'userData',
        'persistence',
        'async',
    ],
    'src/bridge': ['queue', 'connection', 'v2', 'v1', 'commands', 'http'],
    'src/domain': [
        'snapshot',
        'userData',
        'accessories',
        'widget',
        'geofence',
        'away',
        'schedules',
        'presets',
        'rules',
        'sync',
        'v2',
        'lights',
        'connection',
        'time',
        'common',
    ],
}

// A parent's own files only assemble its folders, so these do not import them.
// The store's root types are the one exception.
const SHARED_FILES = ['src/store/types.ts']

function zonesOf(parent, order) {
    const entries = readdirSync(join(import.meta.dirname, parent), {
        withFileTypes: true,
    })
    return entries
        .filter((entry) => entry.isDirectory())
        .map(({ name }) => {
            const allowed = [name, ...order.slice(order.indexOf(name) + 1)]
            return {
                target: `${parent}/${name}`,
                from: entries
                    .filter((entry) => !allowed.includes(entry.name))
                    .map((entry) => `${parent}/${entry.name}`)
                    .filter((path) => !SHARED_FILES.includes(path)),
                message:
                    'Imports point down the layers: see eslint.layers.mjs.',
            }
        })
        .filter(({ from }) => from.length > 0)
}

export const importZones = [
    ...Object.entries(ORDER).flatMap(([parent, order]) =>
        zonesOf(parent, order),
    ),
    {
        target: ['src/screens', 'src/components', 'src/hooks', 'src/store'],
        from: ['src/bridge/v1', 'src/bridge/v2', 'src/bridge/queue'],
        message: 'Paths and wire shapes stay behind BridgeApi.',
    },
]
