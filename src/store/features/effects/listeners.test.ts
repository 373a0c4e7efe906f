import type { Harness } from '../../../../dev/harness/harness'
import { ignoreAppErrors } from '../../../domain/common/appError'
import { SECOND } from '../../../domain/time/time'
import { aRoomWithEffects } from '../../../test/effects'
import { selectStartError } from './selectors'
import { startEffect } from './session'

interface Obstacle {
    errorCode: string
    begin: (harness: Harness) => void
    end: (harness: Harness) => void
}

describe.each<Obstacle>([
    {
        errorCode: 'noMicrophone',
        begin: ({ phone }) => {
            phone.microphone.deny()
        },
        end: ({ phone }) => {
            phone.microphone.grant()
        },
    },
    {
        errorCode: 'noLights',
        begin: ({ bridge }) => {
            bridge.setLight('1', { reachable: false })
        },
        end: ({ bridge }) => {
            bridge.setLight('1', { reachable: true })
        },
    },
    {
        errorCode: 'offline',
        begin: ({ phone }) => {
            phone.network.join('none')
        },
        end: ({ phone }) => {
            phone.network.join('wifi')
        },
    },
])('the start error $errorCode', ({ errorCode, begin, end }) => {
    async function aFailedStart() {
        const harness = await aRoomWithEffects(1)
        begin(harness)
        await harness.app.dispatch(startEffect('music')).catch(ignoreAppErrors)

        /** The owner comes back to the app. */
        async function errorAfterReturn() {
            harness.phone.lifecycle.setForeground(true)
            await harness.clock.delay(5 * SECOND)
            return selectStartError(harness.app.state())?.errorCode
        }
        return { ...harness, errorAfterReturn }
    }

    it('stays for as long as its cause', async () => {
        const { errorAfterReturn } = await aFailedStart()

        expect(await errorAfterReturn()).toBe(errorCode)
    })

    it('goes with its cause', async () => {
        const harness = await aFailedStart()

        end(harness)

        expect(await harness.errorAfterReturn()).toBeUndefined()
    })
})
