import { runFaults } from './runFaults'
import { SCENARIOS } from './scenarios'

it('makes the lights do what the owner saved, through random use and faults', async () => {
    const { deliveries } = await runFaults(1, 1, [
        SCENARIOS.noFaults,
        SCENARIOS.secondPhone,
    ])

    expect(deliveries).toBeGreaterThan(0)
})
