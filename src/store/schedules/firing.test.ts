import { HOUR } from '../../domain/time'
import { anAlarm } from '../../test/builders'
import { aPairedWorld } from '../../test/world'
import { syncBridge } from '../placements/sync'
import { saveSchedule } from './manage'

it('fires a weekly alarm with the app closed', async () => {
    const { app, bridge, clock, closeApp } = await aPairedWorld()
    await app.dispatch(
        saveSchedule(
            anAlarm({
                trigger: { kind: 'time', time: '07:00' },
                weekdays: [3],
            }),
        ),
    )
    await app.dispatch(syncBridge())
    await closeApp()

    await clock.delay(11 * HOUR)
    expect(bridge.lamp('1').on).toBe(true)
    await clock.delay(HOUR)
    expect(bridge.lamp('1').on).toBe(false)
})
