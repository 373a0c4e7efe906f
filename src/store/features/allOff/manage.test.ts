import { without } from 'es-toolkit'
import { groupTarget } from '../../../domain/lights/target'
import { ALL_OFF } from '../../../domain/presets/action'
import { DAY, MINUTE, SECOND } from '../../../domain/time/time'
import { aGeofenceHarness, aWidgetHarness } from '../../../test/background'
import {
    exportText,
    homeWithLights,
    importText,
    seed,
    switchedOffWithin,
} from '../../../test/backup'
import { anAlarm } from '../../../test/builders'
import { pathsSentBy } from '../../../test/commands'
import { COUNTER, DEMO_LIGHT_COUNT } from '../../../test/demoHome'
import { aPairedHarness } from '../../../test/harness'
import { hideLight } from '../../../test/oddReplies'
import { firstIds, groupNamed } from '../../../test/presets'
import { litNames } from '../../../test/study'
import { switchLights } from '../../core/lights/commands'
import { selectWidgetRequests } from '../widget/selectors'
import { prepareUndoAllOff, setExempt } from './manage'

it('undoes All off for just the lights that were on', async () => {
    const { app, bridge, clock } = await aPairedHarness()
    const shown = () =>
        Object.keys(bridge.lights()).map((id) => bridge.light(id))
    const before = shown()
    const undo = app.dispatch(prepareUndoAllOff())
    await app.dispatch(switchLights('all', false))
    await clock.delay(5 * SECOND)

    if (undo) await app.dispatch(undo)
    await clock.delay(SECOND)

    expect(shown().filter(({ on }) => on)).toEqual(
        before.filter(({ on }) => on),
    )
})

describe('an exempt light', () => {
    it('stays on at All off', async () => {
        const { app, bridge, clock } = await aPairedHarness()
        await app.dispatch(setExempt(COUNTER, true))

        await app.dispatch(switchLights('all', false))
        await clock.delay(SECOND)

        expect(litNames(bridge)).toEqual(['Counter'])
    })

    it('stays on while the bridge leaves it out of its replies', async () => {
        const { app, bridge, clock } = await aPairedHarness()
        await app.dispatch(setExempt(COUNTER, true))
        hideLight(bridge, COUNTER)
        await clock.delay(5 * SECOND)

        await app.dispatch(switchLights('all', false))
        await clock.delay(SECOND)

        expect(litNames(bridge)).toEqual(['Counter'])
    })

    it('stays on at a tap on the Android widget', async () => {
        const { app, bridge, clock, keys, phone } = await aWidgetHarness()
        await app.dispatch(setExempt(COUNTER, true))

        await phone.widget.tap(keys.allOff)
        await clock.delay(SECOND)

        expect(litNames(bridge)).toEqual(['Counter'])
    })

    it('stays on at a quick action', async () => {
        const { app, bridge, clock, keys, phone } = await aWidgetHarness()
        await app.dispatch(setExempt(COUNTER, true))

        phone.quickActions.tap(keys.allOff)
        await clock.delay(5 * SECOND)

        expect(litNames(bridge)).toEqual(['Counter'])
    })

    it('gets no request from the iOS widget', async () => {
        const { app, keys } = await aWidgetHarness()

        await app.dispatch(setExempt(COUNTER, true))

        const { plans } = app.dispatch((_dispatch, getState, { bridge }) =>
            selectWidgetRequests(getState(), bridge),
        )
        expect(plans[keys.allOff]).toMatchObject({
            requests: without(firstIds(DEMO_LIGHT_COUNT), COUNTER).map(
                (id) => ({
                    path: `/lights/${id}/state`,
                    body: '{"on":false}',
                }),
            ),
        })
    })

    it('stays on when the owner leaves home', async () => {
        const { app, bridge, clock, phone } = await aGeofenceHarness()
        await phone.location.report('inside')
        await app.dispatch(setExempt(COUNTER, true))
        await clock.delay(5 * MINUTE)
        phone.network.join('other')

        await phone.location.report('outside')
        await clock.delay(SECOND)

        expect(litNames(bridge)).toEqual(['Counter'])
    })

    it('leaves an alarm that the bridge already holds', async () => {
        const harness = await aPairedHarness({
            home: homeWithLights(['A', 'B', 'C']),
        })
        await seed(harness, { schedules: [anAlarm({ action: ALL_OFF })] })

        await harness.app.dispatch(setExempt('2', true))
        await harness.clock.delay(5 * SECOND)

        expect(await switchedOffWithin(harness, DAY)).toEqual(['A', 'C'])
    })

    it('is still exempt after an import to a bridge that numbers it differently', async () => {
        const first = await aPairedHarness({
            home: homeWithLights(['A', 'B', 'C']),
        })
        await first.app.dispatch(setExempt('1', true))
        await seed(first, { schedules: [anAlarm({ action: ALL_OFF })] })
        const second = await aPairedHarness({
            home: homeWithLights(['C', 'B', 'A']),
        })

        await importText(second, await exportText(first))

        expect(await switchedOffWithin(second, DAY)).toEqual(['C', 'B'])
    })

    it('still goes off with its room', async () => {
        const { app, bridge, clock } = await aPairedHarness()
        await app.dispatch(setExempt(COUNTER, true))

        await app.dispatch(
            switchLights(groupTarget(groupNamed(app, 'Kitchen').id), false),
        )
        await clock.delay(SECOND)

        expect(litNames(bridge)).not.toContain('Counter')
    })
})

it('sends All off as one command again once no light is exempt', async () => {
    const { app, bridge } = await aPairedHarness()
    await app.dispatch(setExempt(COUNTER, true))

    await app.dispatch(setExempt(COUNTER, false))

    expect(
        await pathsSentBy(bridge, () =>
            app.dispatch(switchLights('all', false)),
        ),
    ).toEqual(['/groups/0/action'])
})
