import { OTHER_APP } from '../simulation/model'
import { aDuskRule, aSchedule, HOUR, testBench } from '../testBench'

describe('diyHueSchedules', () => {
    const quirks = { diyHueSchedules: true }
    const oneOff = { ...aSchedule('2027-01-04T12:30:00'), autodelete: false }

    it('creates a schedule disabled where no status is sent', () => {
        const { bridge, create } = testBench({ quirks })
        create('/schedules', oneOff)
        expect(bridge.schedules()[1]?.status).toBe('disabled')
    })

    it('leaves a fired one-off enabled', () => {
        const { bridge, create, pass } = testBench({ quirks })
        create('/schedules', { ...oneOff, status: 'enabled' })
        pass(HOUR)
        expect(bridge.light('1').on).toBe(true)
        expect(bridge.schedules()[1]?.status).toBe('enabled')
    })
})

describe('sceneTransitions', () => {
    it.each([
        ['dropsDefault', 4, undefined],
        ['dropsDefault', 0, undefined],
        ['dropsDefault', 50, 50],
        ['addsDefault', undefined, 4],
        ['addsDefault', 0, 0],
    ] as const)(
        'with %s, reads a stored %s as %s',
        (sceneTransitions, stored, read) => {
            const { bridge, create } = testBench({
                quirks: { sceneTransitions },
            })
            const id = create('/scenes', {
                name: 'Evening',
                lights: ['1'],
                lightstates: { 1: { on: true, transitiontime: stored } },
            })
            expect(bridge.call('GET', `/scenes/${id}`)).toHaveProperty(
                'lightstates.1',
                { on: true, transitiontime: read },
            )
        },
    )
})

describe('opaqueOwners', () => {
    const quirks = { opaqueOwners: true }

    it.each(['/rules', '/rules/1', '/scenes'])(
        'keeps the credential out of %s',
        (path) => {
            const { bridge, create } = testBench({ quirks })
            create('/rules', aDuskRule())
            create('/scenes', { name: 'Evening', lights: ['1'] })
            expect(JSON.stringify(bridge.call('GET', path))).not.toContain(
                OTHER_APP,
            )
        },
    )

    it("gives one app's rule and scene the same owner", () => {
        const { bridge, create } = testBench({ quirks })
        create('/rules', aDuskRule())
        const id = create('/scenes', { name: 'Evening', lights: ['1'] })
        expect(bridge.call('GET', `/scenes/${id}`)).toHaveProperty(
            'owner',
            bridge.rules()[1]?.owner,
        )
    })
})
