import { ignoreAppErrors } from '../../../domain/common/appError'
import { SECOND } from '../../../domain/time/time'
import { aRoomWithEffects } from '../../../test/effects'
import { selectStartError } from './selectors'
import { startEffect } from './session'

async function aFailedStart(
    cause: (harness: Awaited<ReturnType<typeof aRoomWithEffects>>) => void,
) {
    const harness = await aRoomWithEffects(1)
    cause(harness)
    await harness.app.dispatch(startEffect('music')).catch(ignoreAppErrors)

    /** The owner comes back to the app. */
    async function errorAfterReturn() {
        harness.phone.lifecycle.setForeground(true)
        await harness.clock.delay(5 * SECOND)
        return selectStartError(harness.app.state())?.errorCode
    }
    return { ...harness, errorAfterReturn }
}

it('says that the microphone is denied until it is allowed', async () => {
    const harness = await aFailedStart(({ phone }) => {
        phone.microphone.deny()
    })
    expect(await harness.errorAfterReturn()).toBe('noMicrophone')

    harness.phone.microphone.grant()

    expect(await harness.errorAfterReturn()).toBeUndefined()
})

it('says that there are no lights until one is reachable', async () => {
    const harness = await aFailedStart(({ bridge }) => {
        bridge.setLight('1', { reachable: false })
    })
    expect(await harness.errorAfterReturn()).toBe('noLights')

    harness.bridge.setLight('1', { reachable: true })

    expect(await harness.errorAfterReturn()).toBeUndefined()
})

it('says that the bridge is offline until it is back', async () => {
    const harness = await aFailedStart(({ phone }) => {
        phone.network.join('none')
    })
    expect(await harness.errorAfterReturn()).toBe('offline')

    harness.phone.network.join('wifi')

    expect(await harness.errorAfterReturn()).toBeUndefined()
})
