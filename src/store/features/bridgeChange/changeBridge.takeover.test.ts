import { demoHome } from '../../../../dev/fake-bridge/homes/demoHome'
import { BRIDGE_HOST } from '../../../../dev/harness/harness'
import { NO_CHOICES } from '../../../domain/snapshot/preview'
import {
    anAccessoryHarness,
    setupsOn,
    SWITCH_ID,
} from '../../../test/accessories'
import { aNewBridge, pairWith, previewMoveTo } from '../../../test/backup'
import { requestTo } from '../../../test/harness'
import { deleteAccessorySetup } from '../accessories/setups'
import { changeBridge } from './changeBridge'

/** The official app uses the dimmer on both bridges. It is taken over on the old one. */
async function aTakenOverSwitch() {
    const harness = await anAccessoryHarness({ home: demoHome() })
    const before = setupsOn(harness.bridge)
    await harness.setUp(SWITCH_ID, true)
    const owner = { ...harness, app: harness.app() }
    const next = aNewBridge(harness, { home: demoHome() })
    const preview = await previewMoveTo(owner, next)

    async function move(signal?: AbortSignal) {
        const leftBehind = await owner.app.dispatch(
            changeBridge(preview, NO_CHOICES, signal),
        )
        await harness.edit()
        return leftBehind
    }
    return { ...owner, before, next, move }
}

it('gives the switch back on the old bridge', async () => {
    const { bridge, before, move } = await aTakenOverSwitch()

    const leftBehind = await move()

    expect(setupsOn(bridge)).toEqual(before)
    expect(leftBehind?.accessories).toEqual([])
})

it.each([false, true])(
    'does not take it over on the new bridge unasked (old bridge refuses: %s)',
    async (refusing) => {
        const { bridge, next, move } = await aTakenOverSwitch()
        const before = setupsOn(next)
        bridge.switches.refusing = refusing

        await move()

        expect(setupsOn(next)).toEqual(before)
    },
)

it('takes it over again when the move is cancelled', async () => {
    const { bridge, move, upon, view } = await aTakenOverSwitch()
    const silenced = bridge.v2().behaviors
    const cancel = new AbortController()
    upon(requestTo('PUT', '/behavior_instance'), () => {
        cancel.abort()
    })

    expect(await move(cancel.signal)).toBeNull()

    expect(bridge.v2().behaviors).toEqual(silenced)
    expect(view().status?.kind).toBe('active')
})

describe('with the old bridge unplugged', () => {
    it('names the switch', async () => {
        const { bridge, move } = await aTakenOverSwitch()
        bridge.switches.unreachable = true

        expect(await move()).toMatchObject({ accessories: [{ id: SWITCH_ID }] })
    })

    it('can give the switch back once that bridge is paired again', async () => {
        const harness = await aTakenOverSwitch()
        const { bridge, before, move, edit } = harness
        bridge.switches.unreachable = true
        await move()

        bridge.switches.unreachable = false
        await pairWith(harness, bridge, BRIDGE_HOST)
        await edit(deleteAccessorySetup(SWITCH_ID))

        expect(setupsOn(bridge)).toEqual(before)
    })
})
