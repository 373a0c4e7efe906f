import { infiniteStream, nat, noBias, sample } from 'fast-check'

/** Seeded chance: the same seed gives the same run. */
export interface Random {
    between: (min: number, max: number) => number
    flip: () => boolean
    /** Absent only where there is nothing to pick from. */
    pick: <T>(items: readonly T[]) => T | undefined
    /** At least one of the items. */
    some: <T>(items: readonly T[]) => T[]
}

export function createRandom(seed: number): Random {
    const [numbers] = sample(noBias(infiniteStream(nat())), {
        seed,
        numRuns: 1,
    })
    const between: Random['between'] = (min, max) =>
        min + (Number(numbers?.next().value) % (max - min + 1))
    const flip = (): boolean => between(0, 1) === 1

    return {
        between,
        flip,
        pick: (items) => items[between(0, Math.max(0, items.length - 1))],
        some(items) {
            const certain = between(0, items.length - 1)
            return items.filter((_, index) => index === certain || flip())
        },
    }
}
