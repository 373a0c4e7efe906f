import type { Group } from '../domain/lights/group'
import { aBackup, homeWithLights, switchingOff } from './backup'
import { aGroup, anAlarm, aPreset } from './builders'
import { aPairedHarness } from './harness'

export const KITCHEN = { name: 'Kitchen', class: 'Kitchen', lights: ['1', '2'] }

export const aHarnessWithKitchen = (limits = {}) =>
    aPairedHarness({
        home: homeWithLights(['A', 'B', 'C'], { 1: KITCHEN }),
        limits,
    })

export const targeting = (groupId: string) => ({
    presets: [aPreset({ groupId })],
    schedules: [anAlarm({ action: switchingOff([], [groupId]) })],
    widgetSlots: [{ kind: 'group' as const, groupId }],
})

export const backupWith = (group: Partial<Group>) =>
    aBackup({ groups: [aGroup(group)], ...targeting('group') })
