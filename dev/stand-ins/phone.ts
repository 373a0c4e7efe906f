import type { Clock } from '../../src/services/clock'
import type { Services } from '../../src/services/services'
import { createFakeBattery, type FakeBattery } from './battery'
import { createFakeBilling, type FakeBilling } from './billing'
import { createFakeCrashReports, type FakeCrashReports } from './crashReports'
import { createFakeFiles, type FakeFiles } from './files'
import { createFakeHaptics, type FakeHaptics } from './haptics'
import { createFakeKeepAwake, type FakeKeepAwake } from './keepAwake'
import { createFakeLifecycle, type FakeLifecycle } from './lifecycle'
import { createFakeLocale, type FakeLocale } from './locale'
import { createFakeLocation, type FakeLocation } from './location'
import { createFakeMicrophone, type FakeMicrophone } from './microphone'
import { createFakeNetwork, type FakeNetwork } from './network'
import { createFakeQuickActions, type FakeQuickActions } from './quickActions'
import { createFakeSecrets, type FakeSecrets } from './secrets'
import { createFakeStorage, type FakeStorage } from './storage'
import { createFakeWidget, type FakeWidget } from './widget'

/** The stand-ins that tests, the benchmark and the preview share, each with its controls. */
export interface FakePhone extends Omit<
    Services,
    'transport' | 'discovery' | 'newUuid' | 'Picker'
> {
    network: FakeNetwork
    secrets: FakeSecrets
    storage: FakeStorage
    lifecycle: FakeLifecycle
    battery: FakeBattery
    locale: FakeLocale
    location: FakeLocation
    microphone: FakeMicrophone
    keepAwake: FakeKeepAwake
    haptics: FakeHaptics
    billing: FakeBilling
    files: FakeFiles
    widget: FakeWidget
    quickActions: FakeQuickActions
    crashReports: FakeCrashReports
}

export function createFakePhone(clock: Clock): FakePhone {
    return {
        clock,
        network: createFakeNetwork(),
        secrets: createFakeSecrets(),
        storage: createFakeStorage(clock),
        lifecycle: createFakeLifecycle(),
        battery: createFakeBattery(),
        locale: createFakeLocale(),
        location: createFakeLocation(clock),
        microphone: createFakeMicrophone(clock),
        keepAwake: createFakeKeepAwake(),
        haptics: createFakeHaptics(),
        billing: createFakeBilling(),
        files: createFakeFiles(),
        widget: createFakeWidget(),
        quickActions: createFakeQuickActions(),
        crashReports: createFakeCrashReports(),
        systemPalette: () => null,
    }
}
