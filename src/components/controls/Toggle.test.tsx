import { flipSwitch } from '../../test/gestures'
import { aPairedInstall } from '../../test/wholeApp'

it('ticks under the finger', async () => {
    const { phone, openApp } = await aPairedInstall()
    await openApp('/profile')

    await flipSwitch('Only after dark')

    expect(phone.haptics.tapCount()).toBe(1)
})
