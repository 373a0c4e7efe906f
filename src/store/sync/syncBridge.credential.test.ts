import { DAY, SECOND } from '../../domain/time/time'
import { anAlarm, anEvent } from '../../test/builders'
import { credentialOf } from '../../test/connection'
import { FLOOR_LAMP } from '../../test/demoHome'
import { heldBy, NOTHING_HELD } from '../../test/onBridge'
import { aScheduleHarness, aTimer, settleAt } from '../../test/schedules'
import { saveSchedule, startTimer } from '../features/schedules/manage'
import type { AppThunk } from '../types'

async function revokedAfter(save: AppThunk) {
    const harness = await aScheduleHarness()
    await harness.edit(settleAt(), save)
    harness.bridge.revoke(credentialOf(harness))
    await harness.clock.delay(3 * SECOND)
    return harness
}

it('stops promising an alarm as soon as its credential is seen to be revoked', async () => {
    const { list } = await revokedAfter(saveSchedule(anAlarm()))

    expect(list()).toMatchObject([
        { status: { kind: 'failed', errorCode: 'notPaired' }, firesAt: null },
    ])
})

it('does not promise it again after a restart away from home', async () => {
    const { phone, closeApp, reopen, status } = await revokedAfter(
        saveSchedule(anAlarm()),
    )
    await closeApp()

    phone.network.join('none')
    await reopen()

    expect(status()?.kind).toBe('failed')
})

it('leaves an alarm that is switched off as it is', async () => {
    const { status } = await revokedAfter(
        saveSchedule(anAlarm({ enabled: false })),
    )

    expect(status()).toEqual({ kind: 'off' })
})

it.each([
    ['an alarm', saveSchedule(anAlarm())],
    [
        'a dusk alarm',
        saveSchedule(anAlarm({ trigger: { kind: 'dusk', delayMin: 0 } })),
    ],
    ['a timer', startTimer(aTimer())],
    ['an event', saveSchedule(anEvent())],
])(
    'pairing again rewrites %s, so that it fires under the new credential',
    async (_, save) => {
        const { bridge, clock, pairAgain, closeApp } = await revokedAfter(save)

        await pairAgain()
        await closeApp()
        await clock.delay(DAY)

        expect(bridge.light(FLOOR_LAMP).on).toBe(false)
        expect(heldBy(bridge).scenes).toBe(1)
    },
)

it('pairing again also rewrites an alarm whose old credential still works', async () => {
    const harness = await aScheduleHarness()
    const { bridge, clock, edit, pairAgain, closeApp } = harness
    await edit(saveSchedule(anAlarm()))
    const oldCredential = credentialOf(harness)

    await pairAgain()
    await closeApp()
    bridge.revoke(oldCredential)
    await clock.delay(DAY)

    expect(bridge.light(FLOOR_LAMP).on).toBe(false)
})

it('does not call an event done that ran out under a revoked credential', async () => {
    const { bridge, clock, closeApp, pairAgain, status } = await revokedAfter(
        saveSchedule(anEvent()),
    )
    await closeApp()
    await clock.delay(DAY)

    await pairAgain()

    expect(bridge.light(FLOOR_LAMP).on).toBe(true)
    expect(status()).toEqual({ kind: 'missed' })
    expect(heldBy(bridge)).toEqual(NOTHING_HELD)
})
