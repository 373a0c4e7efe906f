import { screen } from '@testing-library/react-native'
import { setExempt } from '../../store/features/allOff/manage'
import { aBackup, aVersion1Backup } from '../../test/backup'
import { tapText } from '../../test/gestures'
import { aPairedInstall } from '../../test/wholeApp'

it.each([
    ['stay', aVersion1Backup(), 'The file says nothing about this.'],
    ['are replaced', aBackup(), 'You have 1 now, and the file has none.'],
])('says that the exemptions from All off %s', async (_, file, detail) => {
    const { app, phone, openApp } = await aPairedInstall()
    await app.dispatch(setExempt('1', true))
    await openApp('/import')
    phone.files.offer('backup.json', file)

    await tapText('Choose file')

    expect(
        await screen.findByText('Lights left out of “All off”'),
    ).toBeOnTheScreen()
    expect(screen.getByText(detail)).toBeOnTheScreen()
})
