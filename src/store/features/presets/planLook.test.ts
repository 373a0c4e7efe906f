import { range } from 'es-toolkit'
import fc from 'fast-check'
import { aFakeLight } from '../../../../dev/fake-bridge/homes'
import type { LightKind } from '../../../../dev/fake-bridge/homes/aFakeLight'
import { LOOKS, type Look } from '../../../domain/presets/looks'
import { SECOND } from '../../../domain/time/time'
import { pathsSentBy } from '../../../test/commands'
import { aRoomOf, WARMEST_CT } from '../../../test/lights'
import { applyLook } from './apply'

type Light = [kind: LightKind, on: boolean]

const white: Look = { id: 'ember', bri: 70, ct: 480, colors: [] }
const several = (count: number, light: Light) =>
    Array.from({ length: count }, () => light)

async function aRoomForLooks(lights: Light[]) {
    const harness = await aRoomOf(
        lights.map(([kind, on], index) =>
            aFakeLight(kind, `Light ${String(index)}`, { on }),
        ),
    )
    const apply = (look: Look) =>
        pathsSentBy(harness.bridge, () =>
            harness.app.dispatch(applyLook(look, harness.room)),
        )
    return { ...harness, apply }
}

it('applies a white look to 30 mixed lights with one command', async () => {
    const { apply } = await aRoomForLooks([
        ...several(10, ['color', false]),
        ...several(10, ['white', true]),
        ...several(10, ['dimmable', false]),
    ])

    expect(await apply(white)).toEqual(['/groups/1/action'])
})

it('sends a separate command to a colour-only light', async () => {
    const { apply } = await aRoomForLooks([
        ['colorOnly', true],
        ...several(5, ['white', true]),
    ])

    expect(await apply(white)).toEqual(['/groups/1/action', '/lights/1/state'])
})

it('switches lights on one by one in a group that has a plug', async () => {
    const { apply } = await aRoomForLooks([
        ['plug', false],
        ['white', false],
        ...several(5, ['white', true]),
    ])

    expect(await apply(white)).toEqual(['/groups/1/action', '/lights/2/state'])
})

it('sends one colour to the group, and the other light by light', async () => {
    const { apply } = await aRoomForLooks(several(12, ['color', false]))

    const [first, ...rest] = await apply({
        ...white,
        colors: ['#ff0000', '#0000ff'],
    })

    expect(first).toBe('/groups/1/action')
    expect(rest).toHaveLength(6)
})

it('leaves no colour of a look that another follows at once', async () => {
    const { apply, clock, lightStates } = await aRoomForLooks(
        several(12, ['color', false]),
    )
    const [SRGB_RED_X, SRGB_BLUE_X] = [0.64, 0.15]

    await Promise.all([
        apply({ ...white, colors: ['#00ff00', '#ffff00', '#00ffff'] }),
        apply({ ...white, colors: ['#ff0000', '#0000ff'] }),
    ])
    await clock.delay(8 * SECOND)

    expect(lightStates().map(({ xy }) => xy?.[0])).toEqual(
        range(6).flatMap((): unknown[] => [
            expect.closeTo(SRGB_RED_X, 1),
            expect.closeTo(SRGB_BLUE_X, 1),
        ]),
    )
})

it('says so when a group has only plugs', async () => {
    const { apply } = await aRoomForLooks(several(4, ['plug', false]))

    await expect(apply(white)).rejects.toThrow('noLights')
})

function expectedOf([kind, wasOn]: Light, { bri, ct, colors }: Look) {
    const lit = { on: true, bri }
    if (kind === 'plug') return { on: wasOn }
    if (kind === 'dimmable') return lit
    if (kind === 'white') return { ...lit, ct: Math.min(ct, WARMEST_CT) }
    return kind === 'color' && colors.length === 0
        ? { ...lit, ct }
        : { ...lit, colormode: 'xy' }
}

it('ends on the last of several quick looks in any room, with its plugs untouched', async () => {
    const kinds = fc.constantFrom<LightKind>(
        'color',
        'color',
        'white',
        'white',
        'colorOnly',
        'dimmable',
        'plug',
    )
    const rooms = fc.array(fc.tuple(kinds, fc.boolean()), {
        maxLength: 16,
        size: 'max',
    })
    const looks = fc.constantFrom(...LOOKS)
    await fc.assert(
        fc.asyncProperty(
            rooms,
            fc.array(looks, { maxLength: 2 }),
            looks,
            async (others, earlier, last) => {
                const lights: Light[] = [...others, ['color', false]]
                const { bridge, clock, apply, killApp, lightStates } =
                    await aRoomForLooks(lights)

                await Promise.all([...earlier, last].map(apply))
                await clock.delay(8 * SECOND)
                killApp()

                expect(lightStates()).toMatchObject(
                    lights.map((light) => expectedOf(light, last)),
                )
                expect(
                    bridge
                        .lightChanges()
                        .filter(
                            ({ lightId }) =>
                                lights[Number(lightId) - 1]?.[0] === 'plug',
                        ),
                ).toEqual([])
            },
        ),
        { seed: 1, numRuns: 40 },
    )
})
