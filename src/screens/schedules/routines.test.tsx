import { screen, waitFor } from '@testing-library/react-native'
import { DAY, HOUR } from '../../domain/time/time'
import { saveSchedule } from '../../store/features/schedules/manage'
import { anAlarm, anEvent } from '../../test/builders'
import { BALCONY, BEDSIDE, PANTRY, WARDROBE } from '../../test/demoHome'
import { openTab, pick, tapLabel, tapText, typeInto } from '../../test/gestures'
import { heldBy, NOTHING_HELD, switchingsOf } from '../../test/onBridge'
import { atTime, aWakeUp, editAndSync, saveSunrise } from '../../test/schedules'
import { chooseLight } from '../../test/tiles'
import { aPairedInstall } from '../../test/wholeApp'

// Each helper is one tap, except `chooseLight`, which is two.

it('sets a sunrise wake-up in 7 taps from Lights', async () => {
    const { bridge, clock, openApp, quitApp } = await aPairedInstall()
    await openApp()

    await openTab('Schedules')
    await tapLabel('New alarm')
    await tapText('Wake up')
    await pick('Time', '06:30')
    await chooseLight('Reading, Bedroom')
    await tapText('Save')

    await screen.findByText('Skip next')
    expect(
        screen.getByText('Brightens tomorrow from 06:00 to 06:30'),
    ).toBeOnTheScreen()
    expect(screen.getByText('Bedroom')).toBeOnTheScreen()
    await quitApp()
    clock.skip(Date.parse('2027-01-13T06:00+01:00') - clock.now())
    expect(bridge.light(BEDSIDE)).toMatchObject({
        on: true,
        bri: 1,
        xy: [0.67, 0.32],
    })
})

it('sets a porch light in 8 taps from Lights, the location included', async () => {
    const { bridge, clock, openApp, quitApp } = await aPairedInstall()
    await openApp()

    await openTab('Schedules')
    await tapLabel('New alarm')
    await tapText('Outdoor light')
    await tapText('Use current location')
    await screen.findByText(/Today that is about/)
    await chooseLight('Only Balcony')
    await tapLabel('Ember, Balcony')
    await tapText('Save')

    await screen.findByText('Skip next')
    expect(screen.getByText('Dusk to 23:00')).toBeOnTheScreen()
    await quitApp()
    clock.skip(DAY + 5 * HOUR)
    expect(switchingsOf(bridge, BALCONY)).toEqual([
        expect.stringMatching(/^Wed 15:\d\d on$/),
        'Wed 23:00 off',
    ])
})

it('skips an alarm in 2 taps from Lights', async () => {
    const { app, openApp } = await aPairedInstall()
    await editAndSync(app, saveSchedule(anAlarm()))
    await openApp()

    await openTab('Schedules')
    await tapText('Skip next')

    expect(await screen.findByText('Skipped tomorrow')).toBeOnTheScreen()
    expect(
        await screen.findByText(/^Turns off on Thu, Jan 14 at 07:00/),
    ).toBeOnTheScreen()
})

it('undoes a skip', async () => {
    const { app, openApp } = await aPairedInstall()
    await editAndSync(
        app,
        saveSchedule(
            anAlarm({ exceptions: [{ date: '2027-01-13', movedTo: null }] }),
        ),
    )
    await openApp('/schedules')
    await tapText('Undo')
    expect(
        await screen.findByText(/^Turns off tomorrow at 07:00/),
    ).toBeOnTheScreen()
})

it.each([
    ['Change the next time only', 'HH:mm', '00:30', 'Moved to 00:30 tomorrow'],
    ['Change the next time only', 'HH:mm', '18:30', 'Pick a future time'],
    [
        'Pause until a date',
        'yyyy-MM-dd',
        '2027-01-18',
        'Paused, and resumes on Mon, Jan 18',
    ],
    [
        'Pause until a date',
        'yyyy-MM-dd',
        '2027-01-12',
        'Pick a day after today',
    ],
])('answers “%s” (%s) for %s with “%s”', async (entry, field, value, text) => {
    const { app, openApp } = await aPairedInstall()
    await editAndSync(
        app,
        saveSchedule(anAlarm({ ...atTime('23:00'), name: 'Bedtime' })),
    )
    await openApp('/schedules')

    await tapLabel('More for Bedtime')
    await tapText(entry)
    await typeInto(field, value)
    await tapText('OK')

    expect(await screen.findByText(text)).toBeOnTheScreen()
})

it('shows a fade in progress, and stops it', async () => {
    const { app, bridge, clock, openApp } = await aPairedInstall()
    await editAndSync(
        app,
        saveSunrise(),
        saveSchedule(aWakeUp(atTime('19:20'))),
    )
    await openApp('/schedules')
    await screen.findByText('Fading in until 19:20')

    await tapText('Stop')

    await screen.findByText('Brightens tomorrow from 18:50 to 19:20')
    clock.skip(HOUR)
    expect(bridge.light(WARDROBE).bri).toBeLessThan(60)
})

it('warns in the editor of what a full bridge would leave out', async () => {
    const { openApp } = await aPairedInstall({ limits: { rules: 0 } })
    await openApp('/alarm?start=wakeUp')

    await chooseLight('Reading, Bedroom')

    expect(
        await screen.findByText(
            /^The bridge has no space for more rules\. The fade is even/,
        ),
    ).toBeOnTheScreen()
})

describe('an event of two days ago', () => {
    async function openEvents() {
        const { app, openApp } = await aPairedInstall()
        await editAndSync(
            app,
            saveSchedule(anEvent({ at: '2027-01-10T17:00:00Z' })),
        )
        await openApp('/schedules')
        await tapText('Events')
        await screen.findByText('1 past event')
    }

    it('is folded away', async () => {
        await openEvents()

        expect(screen.queryByText('Did not fire')).not.toBeOnTheScreen()
    })

    it('can be cleared', async () => {
        await openEvents()

        await tapText('Clear')

        expect(await screen.findByText('No events yet')).toBeOnTheScreen()
    })
})

describe('a running sleep timer', () => {
    async function startTenMinutes() {
        const { bridge, openApp } = await aPairedInstall()
        await openApp(`/light?id=${PANTRY}`)
        await tapText('Sleep timer')
        await tapLabel('Off in 10 minutes')
        await screen.findByText(/^Turns off in (10:00|9:\d\d)$/)
        return bridge
    }

    it('can be extended', async () => {
        await startTenMinutes()

        await tapText('+10 min')

        expect(
            await screen.findByText(/^Turns off in 19:\d\d$/),
        ).toBeOnTheScreen()
    })

    it('leaves the bridge when it is cancelled', async () => {
        const bridge = await startTenMinutes()

        await tapText('Cancel')

        await waitFor(() => {
            expect(heldBy(bridge)).toEqual(NOTHING_HELD)
        })
    })
})

it('puts a sleep timer on the widget', async () => {
    const { phone, openApp } = await aPairedInstall()
    await openApp('/widget-settings')

    await tapText('Add a sleep timer')
    await tapText('Downstairs')
    await tapLabel('Off in 20 minutes')

    await screen.findByText('Starts a sleep timer')
    expect(phone.widget.shown()?.buttons.at(-1)?.label).toBe(
        'Downstairs off in 20 min',
    )
})
