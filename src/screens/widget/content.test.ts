import { BRIDGE_HOST, type Harness } from '../../../dev/harness/harness'
import { SECOND } from '../../domain/time/time'
import { presetSaved } from '../../store/core/userData/userDataSlice'
import { saveRemote } from '../../store/features/remoteAccess/remote'
import { aWidgetHarness, EVENING } from '../../test/background'
import { REMOTE_HOST } from '../../test/connection'
import { BEDSIDE } from '../../test/demoHome'

/** Does with a plan what targets/widget/PlanRunner.swift does, and gives the number of writes. */
function runPlan({ phone, bridge }: Harness, key: string) {
    const plan = phone.widget.shown()?.plans[key] ?? { requests: [] }
    const isAnyOn = (path: string) =>
        (bridge.call('GET', path) as { state: { any_on: boolean } }).state
            .any_on
    let requests
    if ('requests' in plan) requests = plan.requests
    else requests = isAnyOn(plan.anyOnPath) ? plan.whenOn : plan.whenOff

    for (const { path, body } of requests)
        bridge.call('PUT', path, JSON.parse(body))
    return requests.length
}

it('gives a preset’s button the colours of its lights', async () => {
    const { phone } = await aWidgetHarness()

    expect(phone.widget.shown()?.buttons[0]?.colors).toEqual([
        expect.stringMatching(/^#ff[\da-f]{4}$/i),
    ])
})

it('holds no credential', async () => {
    const { phone, bridge } = await aWidgetHarness()

    expect(JSON.stringify(phone.widget.shown())).not.toContain(
        phone.secrets.items.get(bridge.id),
    )
})

describe('the plan for iOS', () => {
    it('applies a preset', async () => {
        const harness = await aWidgetHarness()

        runPlan(harness, harness.keys.preset)

        expect(harness.bridge.lights()[BEDSIDE]?.state).toMatchObject({
            on: true,
            bri: 200,
        })
    })

    it('applies a preset of many lights with one request', async () => {
        const harness = await aWidgetHarness()
        const dim = { on: true, bri: 33 }
        const states = { 1: dim, 2: dim, 5: dim, 6: dim, 7: dim, 8: dim }
        harness.app.dispatch(presetSaved({ ...EVENING, states }))
        await harness.clock.delay(5 * SECOND)

        expect(runPlan(harness, harness.keys.preset)).toBe(1)
        expect(harness.bridge.lights()[7]?.state).toMatchObject(dim)
    })

    it('switches all off', async () => {
        const harness = await aWidgetHarness()

        runPlan(harness, harness.keys.allOff)

        expect(harness.bridge.lights()[10]?.state.on).toBe(false)
    })

    it.each([true, false])('toggles a group whose "on" is %s', async (on) => {
        const harness = await aWidgetHarness()
        harness.bridge.call('PUT', '/groups/2/action', { on })

        runPlan(harness, harness.keys.kitchen)

        expect(harness.bridge.lights()[5]?.state.on).toBe(!on)
    })

    it('leaves a toggle that has no group to the app', async () => {
        const { phone, keys } = await aWidgetHarness()

        expect(phone.widget.shown()?.plans).not.toHaveProperty([keys.balcony])
    })
})

describe('the routes for iOS', () => {
    it('are the local one, then the remote one, both pinned', async () => {
        const { phone, bridge } = await aWidgetHarness()
        const pin = `certificate-${bridge.id}`

        expect(phone.widget.shown()?.routes).toEqual([
            { origin: `https://${BRIDGE_HOST}`, pin, timeoutMs: 2000 },
            { origin: `https://${REMOTE_HOST}`, pin, timeoutMs: 8000 },
        ])
    })

    it('leave out a remote host that is not encrypted', async () => {
        const { app, phone } = await aWidgetHarness()

        await app.dispatch(
            saveRemote({
                address: { host: REMOTE_HOST, port: null },
                plain: true,
            }),
        )

        expect(phone.widget.shown()?.routes).toMatchObject([
            { origin: `https://${BRIDGE_HOST}` },
        ])
    })

    it('are none for a bridge with no certificate', async () => {
        const { phone } = await aWidgetHarness({ generation: 'httpOnly' })

        expect(phone.widget.shown()?.routes).toEqual([])
    })
})
