import { lightTarget } from '../../../domain/lights/target'
import { aBackup, homeWithLights, importText } from '../../../test/backup'
import { anAway } from '../../../test/builders'
import { aPairedHarness } from '../../../test/harness'

it.each([
    ['a coming Away', {}, true],
    ['an Away that has been ended', { enabled: false }, false],
    [
        'an Away that only pauses alarms',
        { target: { groupIds: [], lightIds: [] } },
        false,
    ],
])(
    'tells whether the bridge lacks a location for %s',
    async (_what, changes, expected) => {
        const harness = await aPairedHarness({ home: homeWithLights(['A']) })
        const away = anAway({ target: lightTarget('1'), ...changes })

        const { lacksLocation } = await importText(harness, aBackup({ away }))

        expect(lacksLocation).toBe(expected)
    },
)
