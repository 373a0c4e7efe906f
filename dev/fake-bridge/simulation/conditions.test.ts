import { FLAG, ruleBench, STATUS, STATUS_UPDATED, when } from '../ruleBench'
import { HOUR, MINUTE, SECOND } from '../testBench'

describe('a comparison', () => {
    it.each([
        ['eq', '2', 2, 1],
        ['eq', '2', 3, 0],
        ['gt', '2', 3, 1],
        ['gt', '2', 2, 0],
        ['lt', '-1', -2, 1],
        ['lt', '-1', -1, 0],
    ])(
        '"%s %s" on a status of %i fires %i times',
        (operator, value, status, times) => {
            const { addRule, setStatus, firings } = ruleBench()
            addRule([when(STATUS, operator, value)])
            setStatus(status)
            expect(firings()).toBe(times)
        },
    )

    it('does not trigger again while it stays true', () => {
        const { addRule, setStatus, firings } = ruleBench()
        addRule([when(STATUS, 'gt', '0')])
        setStatus(1)
        setStatus(2)
        expect(firings()).toBe(1)
    })
})

describe('dx', () => {
    it.each([
        [STATUS, 1],
        [STATUS_UPDATED, 2],
    ])('on %s fires %i times for one value written twice', (address, times) => {
        const { addRule, setStatus, firings, pass } = ruleBench()
        addRule([when(address, 'dx')])
        setStatus(1)
        pass(SECOND)
        setStatus(1)
        expect(firings()).toBe(times)
    })

    it('on lastupdated misses a second write within the same second', () => {
        const { addRule, setStatus, firings } = ruleBench()
        addRule([when(STATUS_UPDATED, 'dx')])
        setStatus(1)
        setStatus(2)
        expect(firings()).toBe(1)
    })
})

describe('ddx', () => {
    /** At 12:04, with a delay that ends at 12:10. */
    function duringDelay() {
        const bench = ruleBench()
        bench.addRule([
            when(STATUS, 'ddx', 'PT00:10:00'),
            when(FLAG, 'eq', 'false'),
        ])
        bench.setStatus(1)
        bench.pass(4 * MINUTE)
        const firedAtMinutes = () => {
            bench.pass(HOUR)
            return bench.bridge
                .deliveries()
                .map(({ at }) => new Date(at).getUTCMinutes())
        }
        return { ...bench, firedAtMinutes }
    }

    it('fires once, when the delay ends', () => {
        expect(duringDelay().firedAtMinutes()).toEqual([10])
    })

    it('starts the delay again on another change', () => {
        const { setStatus, firedAtMinutes } = duringDelay()
        setStatus(2)
        expect(firedAtMinutes()).toEqual([14])
    })

    it('reads the other conditions when the delay ends', () => {
        const { setFlag, firedAtMinutes } = duringDelay()
        setFlag(true)
        expect(firedAtMinutes()).toEqual([])
    })

    it('keeps its remaining time when the clock jumps', () => {
        const { bridge, firedAtMinutes } = duringDelay()
        bridge.jumpClock(25 * MINUTE)
        expect(firedAtMinutes()).toEqual([10])
    })

    it('keeps its remaining time when the rule is renamed', () => {
        const { bridge, firedAtMinutes } = duringDelay()
        bridge.call('PUT', '/rules/1', { name: 'Later' })
        expect(firedAtMinutes()).toEqual([10])
    })

    it('loses the delay in a restart', () => {
        const { bridge, firedAtMinutes } = duringDelay()
        bridge.restart()
        expect(firedAtMinutes()).toEqual([])
    })

    it('loses the delay when the rule is deleted', () => {
        const { bridge, firedAtMinutes } = duringDelay()
        bridge.call('DELETE', '/rules/1')
        expect(firedAtMinutes()).toEqual([])
    })
})

describe('stable and not stable', () => {
    it.each([
        ['stable', 59, 0],
        ['stable', 60, 1],
        ['not stable', 59, 1],
        ['not stable', 60, 0],
    ])(
        '"%s for a minute", %i s after a change, lets a rule fire %i times',
        (operator, seconds, times) => {
            const { addRule, setStatus, setFlag, firings, pass } = ruleBench()
            addRule([when(STATUS, operator, 'PT00:01:00'), when(FLAG, 'dx')])
            setStatus(1)
            pass(seconds * SECOND)
            setFlag(true)
            expect(firings()).toBe(times)
        },
    )

    it.each(['stable', 'not stable'])('"%s" never triggers', (operator) => {
        const { addRule, setStatus, firings, pass } = ruleBench()
        addRule([when(STATUS, operator, 'PT00:01:00')])
        setStatus(1)
        pass(HOUR)
        expect(firings()).toBe(0)
    })
})
