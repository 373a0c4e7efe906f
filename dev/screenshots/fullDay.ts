import { compact } from 'es-toolkit'
import type { BackupFile, FilePreset } from '../../src/domain/backup/fileSchema'
import { WEEKDAYS } from '../../src/domain/time/time'
import type { FakeBridge } from '../fake-bridge/fakeBridge'
import { demoBackup } from './demoBackup'

const EVERY_DAY = { weekdays: [...WEEKDAYS], fadeMin: 0, enabled: true }

/** The demo backup with a fuller day, in which All off cuts the night light short. */
export function aFullDay(): BackupFile {
    const backup = demoBackup()
    const [, sunrise] = backup.presets
    const presets = compact([sunrise]).flatMap((preset): FilePreset[] => [
        {
            ...preset,
            id: 'breakfast',
            name: 'Breakfast',
            states: {
                5: { on: true, bri: 254, ct: 250 },
                6: { on: true, bri: 254, ct: 250 },
                7: { on: true, bri: 200 },
            },
        },
        {
            ...preset,
            id: 'lantern',
            name: 'Lantern',
            states: { 10: { on: true, bri: 120 }, 11: { on: true, bri: 120 } },
        },
    ])
    return {
        ...backup,
        version: 2,
        presets: [...backup.presets, ...presets],
        alarms: [
            {
                ...EVERY_DAY,
                id: 'wake',
                name: 'Wake up',
                time: '07:20',
                presetId: 'sunrise',
                fadeMin: 30,
                isSunrise: true,
                end: { kind: 'after', minutes: 60 },
            },
            {
                ...EVERY_DAY,
                id: 'kitchen',
                name: 'Breakfast',
                time: '07:30',
                presetId: 'breakfast',
                end: { kind: 'time', time: '10:00' },
            },
            {
                ...EVERY_DAY,
                id: 'cosy',
                name: 'Evening',
                time: '18:30',
                presetId: 'evening',
                fadeMin: 30,
            },
            {
                ...EVERY_DAY,
                id: 'hall',
                name: 'Night light',
                time: '18:00',
                sun: { event: 'dusk', delayMin: 0 },
                presetId: 'lantern',
                end: { kind: 'dawn' },
            },
            {
                ...EVERY_DAY,
                id: 'night',
                name: 'Good night',
                time: '23:00',
                fadeMin: 30,
                target: { all: true, lightIds: [], groupIds: [] },
            },
        ],
    }
}

/** The bridge needs a location for the alarm at dusk. */
export function locateBridge(bridge: FakeBridge): void {
    bridge.call('PUT', '/sensors/1/config', {
        lat: '052.5200N',
        long: '013.4050E',
    })
}
