import { runTrial } from './runTrial'

it.each([1, 2, 3, 4])(
    'keeps every promise through random use and faults, seed %i',
    async (seed) => {
        expect(await runTrial(seed, 250)).toEqual([])
    },
)
