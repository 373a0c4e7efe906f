import { screen } from '@testing-library/react-native'
import type { LightAction } from '../../domain/lights/target'
import { applying, seed, switchingOff } from '../../test/backup'
import { anAlarm, aPreset } from '../../test/builders'
import { tapLabel, tapText } from '../../test/gestures'
import { aPairedInstall } from '../../test/wholeApp'

async function editAlarmWith(action: LightAction) {
    const harness = await aPairedInstall()
    await seed(harness, {
        presets: [aPreset(), aPreset({ id: 'newer', name: 'Sunrise' })],
        schedules: [anAlarm({ action })],
    })
    await harness.openApp('/alarm?id=alarm')
}

it('keeps the preset after a look at Lights off', async () => {
    await editAlarmWith(applying('newer'))

    await tapText('Lights off')
    await tapText('Preset')

    expect(screen.getByLabelText('Preset: Sunrise')).toBeOnTheScreen()
})

it('keeps the chosen lights after a look at Preset', async () => {
    await editAlarmWith(switchingOff(['2']))

    await tapText('Preset')
    await tapText('Lights off')

    expect(screen.getByLabelText('Lights: Sofa')).toBeOnTheScreen()
})

it('keeps the chosen lights when All lights is ticked and unticked', async () => {
    await editAlarmWith(switchingOff(['2']))
    await tapLabel('Lights: Sofa')

    await tapLabel('All lights')
    await tapLabel('All lights')

    expect(screen.getByLabelText('Sofa')).toBeChecked()
})
