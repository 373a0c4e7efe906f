import { lightTarget } from '../../../domain/lights/target'
import {
    addProfiles,
    aGeofenceHarness,
    ANY_TIME,
} from '../../../test/background'
import { SATURDAY, SUNDAY, TUESDAY } from '../../../test/builders'
import { sentCommands } from '../../../test/commands'
import { BEDSIDE, FLOOR_LAMP, SOFA } from '../../../test/demoHome'
import { aPairedHarness } from '../../../test/harness'
import { phoneSettingsRead } from '../../core/preferences/phoneSlice'
import { actOnCrossing } from './crossing'

it('does nothing where no profile matches', async () => {
    const harness = await aPairedHarness()
    addProfiles(harness.app, { ...ANY_TIME, weekdays: [SUNDAY, SATURDAY] })

    expect(await harness.app.dispatch(actOnCrossing('leave'))).toEqual({
        kind: 'noProfile',
    })
    expect(sentCommands(harness.bridge)).toEqual([])
})

it('lets a higher profile that does nothing win over a lower one', async () => {
    const { app } = await aPairedHarness()
    addProfiles(
        app,
        { ...ANY_TIME, id: 'guests', name: 'Guests', leave: null },
        ANY_TIME,
    )

    expect(await app.dispatch(actOnCrossing('leave'))).toEqual({
        kind: 'nothingToDo',
        profile: 'Guests',
    })
})

it('switches off only the chosen lights', async () => {
    const { app, bridge } = await aPairedHarness()
    addProfiles(app, {
        ...ANY_TIME,
        leave: { kind: 'off', target: lightTarget(FLOOR_LAMP) },
    })

    await app.dispatch(actOnCrossing('leave'))

    expect(bridge.lights()).toMatchObject({
        [FLOOR_LAMP]: { state: { on: false } },
        [SOFA]: { state: { on: true } },
    })
})

it('can apply a preset on leaving', async () => {
    const { app, bridge } = await aPairedHarness()
    addProfiles(app, {
        ...ANY_TIME,
        leave: { kind: 'preset', presetId: 'evening' },
    })

    await app.dispatch(actOnCrossing('leave'))

    expect(bridge.lights()[BEDSIDE]?.state).toMatchObject({
        on: true,
        bri: 200,
    })
})

it('does not repeat what the bridge refused', async () => {
    const harness = await aGeofenceHarness()
    harness.bridge.switches.refusing = true

    expect(await harness.app.dispatch(actOnCrossing('leave'))).toEqual({
        kind: 'failed',
        errorCode: 'refused',
    })
    expect(sentCommands(harness.bridge)).toHaveLength(1)
})

it('uses the bridge’s clock, whatever the phone’s zone', async () => {
    const { app } = await aPairedHarness()
    addProfiles(app, {
        ...ANY_TIME,
        weekdays: [TUESDAY],
        startTime: '18:30',
        endTime: '19:30',
    })
    app.dispatch(
        phoneSettingsRead({
            ...app.state().phone,
            zone: { name: 'Asia/Tokyo', offsetMin: 540, isFixed: false },
        }),
    )

    expect((await app.dispatch(actOnCrossing('arrive'))).kind).toBe('applied')
})

it.each([
    ['19:00 in January', 'applied', '2027-01-12T18:00:00Z'],
    ['00:30 in January', 'applied', '2027-01-12T23:30:00Z'],
    ['07:00 in January', 'applied', '2027-01-13T06:00:00Z'],
    ['noon in January', 'noProfile', '2027-01-13T11:00:00Z'],
    ['19:00 in June', 'noProfile', '2027-06-15T17:00:00Z'],
])(
    'with "only after dark", arriving in Berlin at %s ends in "%s"',
    async (_when, kind, now) => {
        const { app } = await aGeofenceHarness({ now })
        addProfiles(app, { ...ANY_TIME, onlyAfterDark: true })

        expect((await app.dispatch(actOnCrossing('arrive'))).kind).toBe(kind)
    },
)

describe('a simulated crossing', () => {
    it('acts on home Wi-Fi, and straight after another', async () => {
        const { app, bridge } = await aGeofenceHarness()
        await app.dispatch(actOnCrossing('arrive'))

        await app.dispatch(actOnCrossing('leave'))

        expect(bridge.lights()[BEDSIDE]?.state.on).toBe(false)
    })

    it('leaves the stored presence alone', async () => {
        const { app, phone } = await aGeofenceHarness()
        await phone.location.report('inside')

        await app.dispatch(actOnCrossing('leave'))

        expect(app.state().saved.presence).toEqual({
            side: 'inside',
            lastCrossedAt: null,
            activity: [],
        })
    })
})
