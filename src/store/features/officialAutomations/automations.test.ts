import { groupTarget, lightTarget } from '../../../domain/lights/target'
import {
    FRIDAY,
    MONDAY,
    THURSDAY,
    TUESDAY,
    WEDNESDAY,
} from '../../../test/builders'
import { BEDSIDE } from '../../../test/demoHome'
import { aPairedHarness } from '../../../test/harness'
import { groupNamed } from '../../../test/presets'
import { EVENT_MS } from '../../../test/v2'
import {
    selectOfficialAutomations,
    switchOfficialAutomation,
} from './automations'

it('lists the official automations, and not what a switch does', async () => {
    const { app } = await aPairedHarness()

    expect(selectOfficialAutomations(app.state())).toMatchObject([
        {
            kind: 'wakeUp',
            time: '06:45',
            weekdays: [MONDAY, TUESDAY, WEDNESDAY, THURSDAY, FRIDAY],
            fadeSec: 1800,
            target: groupTarget(groupNamed(app, 'Bedroom').id),
            enabled: true,
        },
        {
            kind: 'goToSleep',
            time: '22:45',
            target: lightTarget(BEDSIDE),
            enabled: false,
        },
        { kind: 'timer', durationSec: 420 },
        { kind: 'other', name: 'Coming home', canSwitch: true },
    ])
})

it('switches one off on the bridge', async () => {
    const { app, bridge } = await aPairedHarness()
    const [wakeUp] = selectOfficialAutomations(app.state())

    await app.dispatch(switchOfficialAutomation(wakeUp?.id ?? '', false))

    expect(bridge.v2().behaviors.wakeUp?.enabled).toBe(false)
})

it('shows one that the official app has switched off', async () => {
    const { app, bridge, clock } = await aPairedHarness()

    bridge.putV2('behavior_instance', 'wakeUp', { enabled: false })
    await clock.delay(EVENT_MS)

    expect(selectOfficialAutomations(app.state())[0]).toMatchObject({
        time: '06:45',
        enabled: false,
    })
})

it('lists them as last read after a start with no connection', async () => {
    const { bridge, clock, closeApp, launch, phone } = await aPairedHarness()
    bridge.putV2('behavior_instance', 'wakeUp', { enabled: false })
    await clock.delay(EVENT_MS)
    await closeApp()

    phone.network.join('none')
    const app = await launch()

    expect(selectOfficialAutomations(app.state())[0]).toMatchObject({
        time: '06:45',
        enabled: false,
        canSwitch: false,
    })
})
