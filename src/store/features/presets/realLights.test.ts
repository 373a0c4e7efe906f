import { aFakeLight, homeOf } from '../../../../dev/fake-bridge/homes'
import type { LightKind } from '../../../../dev/fake-bridge/homes/aFakeLight'
import type { WireLightState } from '../../../../dev/fake-bridge/wire'
import type { LightState } from '../../../domain/lights/light'
import { DAY, MINUTE } from '../../../domain/time/time'
import { seed } from '../../../test/backup'
import { anAlarm, anEvent, aPreset } from '../../../test/builders'
import { firstIds, statesOf } from '../../../test/presets'
import {
    aDuskAlarm,
    aScheduleHarness,
    aTimer,
    aWakeUp,
    settleAt,
    SUNRISE,
} from '../../../test/schedules'
import { refreshHome } from '../../core/home/refresh'
import { saveSchedule, startTimer } from '../schedules/manage'
import { applyPreset } from './apply'

interface Case {
    name: string
    kind: LightKind
    /** What another app does to the lights after the preset is saved. */
    meanwhile?: Partial<WireLightState>
    look: LightState
}

const LOOP = { on: true, effect: 'colorloop' }
const WHITE = { on: true, bri: 90, ct: 300 }
const CASES: Case[] = [
    { name: 'looping', kind: 'color', meanwhile: LOOP, look: WHITE },
    {
        name: 'switched-off looping',
        kind: 'color',
        meanwhile: { ...LOOP, on: false },
        look: WHITE,
    },
    { name: 'IKEA', kind: 'ikeaWhite', look: WHITE },
    {
        name: 'looping IKEA',
        kind: 'colorOnly',
        meanwhile: LOOP,
        look: { on: true, bri: 90, xy: [0.3, 0.3] },
    },
    { name: 'wide white', kind: 'wideWhite', look: { ...WHITE, ct: 800 } },
]

describe.each(CASES)(
    'a preset on $name lights',
    ({ kind, meanwhile = {}, look }) => {
        async function aHomeWith(count: number) {
            const ids = firstIds(count)
            const lights = Object.fromEntries(
                ids.map((id) => [id, aFakeLight(kind, `Light ${id}`)]),
            )
            const harness = await aScheduleHarness({ home: homeOf({ lights }) })
            const { bridge } = harness
            await seed(
                { app: harness.app() },
                {
                    presets: [
                        aPreset({
                            id: 'sunrise',
                            states: statesOf(ids, look),
                            transitionSec: 5,
                        }),
                    ],
                    widgetSlots: [{ kind: 'preset', presetId: 'sunrise' }],
                },
            )
            return {
                ...harness,
                letAnotherAppAct: () => {
                    for (const id of ids) bridge.setLight(id, meanwhile)
                },
                shown: () => ids.map((id) => bridge.light(id)),
                wanted: ids.map(() => ({
                    ...look,
                    colormode: look.xy ? 'xy' : 'ct',
                })),
            }
        }

        // Five lights get a scene, and one does not.
        it.each([1, 5])('shows on %i after a tap', async (count) => {
            const { app, clock, letAnotherAppAct, shown, wanted } =
                await aHomeWith(count)
            letAnotherAppAct()
            await app().dispatch(refreshHome())

            await app().dispatch(applyPreset('sunrise'))
            await clock.delay(MINUTE)

            expect(shown()).toEqual(wanted)
        })

        it.each([1, 5])(
            'shows on %i after a widget tap with the app closed',
            async (count) => {
                const {
                    phone,
                    clock,
                    closeApp,
                    start,
                    letAnotherAppAct,
                    shown,
                    wanted,
                } = await aHomeWith(count)
                await closeApp()
                letAnotherAppAct()

                start('background')
                await phone.widget.tap('preset:sunrise')
                await clock.delay(MINUTE)

                expect(shown()).toEqual(wanted)
            },
        )

        it.each([1, 5])(
            'shows on %i after the iOS widget’s requests',
            async (count) => {
                const {
                    bridge,
                    phone,
                    clock,
                    closeApp,
                    letAnotherAppAct,
                    shown,
                    wanted,
                } = await aHomeWith(count)
                await clock.delay(MINUTE)
                await closeApp()
                letAnotherAppAct()

                const plan = phone.widget.shown()?.plans['preset:sunrise']
                for (const { path, body } of plan && 'requests' in plan
                    ? plan.requests
                    : [])
                    bridge.call('PUT', path, JSON.parse(body))
                await clock.delay(MINUTE)

                expect(shown()).toEqual(wanted)
            },
        )

        it.each([
            ['an alarm', saveSchedule(anAlarm({ action: SUNRISE }))],
            ['a fade', saveSchedule(aWakeUp())],
            ['a dusk alarm', saveSchedule(aDuskAlarm())],
            ['a timer', startTimer(aTimer({ action: SUNRISE }))],
            ['an event', saveSchedule(anEvent({ action: SUNRISE }))],
        ])('shows after %s with the app closed', async (_, save) => {
            const { edit, clock, closeApp, letAnotherAppAct, shown, wanted } =
                await aHomeWith(1)
            await edit(settleAt(), save)
            await closeApp()

            letAnotherAppAct()
            await clock.delay(DAY)

            expect(shown()).toEqual(wanted)
        })
    },
)
