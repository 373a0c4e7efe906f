import { lightTarget } from '../../../domain/lights/target'
import { slotKey, type WidgetSlot } from '../../../domain/widget/widgetSlot'
import { keepFailing } from '../../../test/connection'
import { FLOOR_LAMP } from '../../../test/demoHome'
import { requestTo } from '../../../test/harness'
import { heldBy } from '../../../test/onBridge'
import { aScheduleHarness } from '../../../test/schedules'
import { saveEdit } from '../../core/userData/saveEdit'
import { widgetSlotsSaved } from '../../core/userData/userDataSlice'

const UNCONFIRMED = 'Sent, but not confirmed by the bridge.'

async function aClosedAppWith(slot: WidgetSlot) {
    const harness = await aScheduleHarness()
    await harness.edit(saveEdit(widgetSlotsSaved([slot])))
    await harness.closeApp()
    harness.start('background')

    async function failureAfterTap() {
        await harness.phone.widget.tap(slotKey(slot))
        return harness.phone.widget.shown()?.failure
    }
    return { ...harness, failureAfterTap }
}

it('calls a tap unconfirmed that switched the lights but got no reply', async () => {
    const { bridge, failureAfterTap } = await aClosedAppWith({ kind: 'allOff' })
    keepFailing(bridge, 'lostReply', requestTo('PUT', '/action'))

    expect(await failureAfterTap()).toBe(UNCONFIRMED)
    expect(bridge.light(FLOOR_LAMP).on).toBe(false)
})

it('calls a sleep timer unconfirmed that was written but not read back', async () => {
    const { bridge, failureAfterTap, upon } = await aClosedAppWith({
        kind: 'sleepTimer',
        target: lightTarget(FLOOR_LAMP),
        minutes: 5,
        fades: false,
    })
    upon(requestTo('POST', '/schedules'), () => {
        bridge.switches.unreachable = true
    })

    expect(await failureAfterTap()).toBe(UNCONFIRMED)
    expect(heldBy(bridge).schedules).toBe(1)
})

it('calls the bridge unreachable where nothing was sent', async () => {
    const { bridge, failureAfterTap } = await aClosedAppWith({ kind: 'allOff' })
    bridge.switches.unreachable = true

    expect(await failureAfterTap()).toBe('The bridge cannot be reached.')
})
