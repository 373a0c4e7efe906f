import type { BackupFile, FilePreset } from '../../src/domain/backup/fileSchema'
import { DAY, HOUR } from '../../src/domain/time/time'

const EVERYTHING = { all: true, lightIds: [], groupIds: [] }

function preset(
    id: string,
    name: string,
    states: FilePreset['states'],
): FilePreset {
    return {
        id,
        name,
        states,
        targetType: 'lights',
        targetIds: Object.keys(states),
        transitionSec: 1,
        createdAt: new Date().toISOString(),
    }
}

/** A backup for the demo home, with some of each kind of item. */
export function demoBackup(): BackupFile {
    const inTwoDays = Math.floor(Date.now() / DAY + 2) * DAY + 19 * HOUR
    return {
        version: 1,
        exportedAt: new Date().toISOString(),
        groups: [
            {
                id: 'living',
                name: 'Living room',
                lightIds: ['1', '2', '3', '4'],
            },
        ],
        presets: [
            {
                ...preset('evening', 'Evening', {
                    1: { on: true, bri: 183, xy: [0.5612, 0.4042] },
                    2: { on: true, bri: 140, ct: 400 },
                    3: { on: true, bri: 102, xy: [0.38, 0.18] },
                    4: { on: true },
                }),
                targetType: 'group',
                targetIds: ['living'],
            },
            preset('sunrise', 'Sunrise', {
                8: { on: true, bri: 254, xy: [0.5, 0.42] },
                9: { on: true, bri: 200, ct: 280 },
            }),
            preset('party', 'Party', {
                1: { on: true, bri: 254, xy: [0.17, 0.2] },
                2: { on: true, bri: 254, xy: [0.24, 0.1] },
                12: { on: true, bri: 254, xy: [0.45, 0.22] },
            }),
        ],
        alarms: [
            {
                id: 'wake',
                time: '06:45',
                weekdays: [1, 2, 3, 4, 5],
                presetId: 'sunrise',
                fadeMin: 20,
                enabled: true,
            },
            {
                id: 'lie-in',
                time: '09:00',
                weekdays: [0, 6],
                presetId: 'sunrise',
                fadeMin: 0,
                enabled: false,
            },
            {
                id: 'night',
                time: '23:30',
                weekdays: [0, 1, 2, 3, 4],
                target: EVERYTHING,
                fadeMin: 0,
                enabled: true,
            },
        ],
        events: [
            {
                id: 'guests',
                at: new Date(inTwoDays).toISOString(),
                action: 'preset',
                presetId: 'party',
                targetIds: [],
                enabled: true,
            },
        ],
        geoHome: { lat: 52.52, lng: 13.405, radiusM: 200, enabled: false },
        geoProfiles: [
            {
                id: 'work',
                name: 'After work',
                weekdays: [1, 2, 3, 4, 5],
                startTime: '17:00',
                endTime: '23:00',
                arrivePresetId: 'evening',
                leaveAction: 'off',
                priority: 2,
            },
            {
                id: 'weekend',
                name: 'Weekend',
                weekdays: [0, 6],
                startTime: '00:00',
                endTime: '00:00',
                onlyAfterDark: true,
                arrivePresetId: 'party',
                leaveAction: 'none',
                priority: 1,
            },
        ],
        widgetSlots: [
            { index: 0, kind: 'preset', refId: 'evening' },
            { index: 1, kind: 'group', refId: 'living' },
            { index: 2, kind: 'allOff' },
        ],
    }
}
