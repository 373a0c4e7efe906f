import { MINUTE } from '../../../src/domain/time/time'
import { SAVED_KEY } from '../../../src/store/core/persistence/document'
import type { Tour } from '../stage'

const pairing: Tour = async ({ t, bridge, press, fill, see, shoot }) => {
    await see(bridge.config().name)
    await shoot('setup')

    await fill(t('setup.address'), '192.0.2.999')
    await press(t('setup.connect'))
    await shoot('setup-bad-address')

    await press(bridge.config().name)
    await shoot('setup-link-button')
    bridge.failNext('refusal')
    await see(t('common.retry'))
    await shoot('setup-refused')

    bridge.failNext('html')
    await press(t('common.cancel'))
    await see(t('setup.noneFound'))
    await shoot('setup-none-found')
    await press(t('setup.searchAgain'))
}

const outdated: Tour = async ({ t, page, bridge, see, shoot }) => {
    const stop = bridge.distort(({ path }, reply) =>
        path.endsWith('/lights') ? null : reply,
    )
    await page
        .getByText(t('connection.about.outdated'))
        .waitFor({ timeout: MINUTE })
    await shoot('connection-outdated')
    stop()
    await see(t('connection.badge.local'))
}

const connectionLost: Tour = async ({ t, bridge, press, see, shoot }) => {
    bridge.switches.unreachable = true
    await see(t('connection.find'))
    await press(t('connection.badge.offline'))
    await shoot('connection-badge')
    await press(t('common.ok'))
    bridge.switches.unreachable = false

    const poll = bridge.requests.findLast(({ path }) =>
        path.endsWith('/lights'),
    )
    bridge.revoke(poll?.path.split('/')[2] ?? '')
    await see(t('connection.about.revoked'))
    await shoot('connection-revoked')
    await press(t('connection.pairAgain'))
    await shoot('setup-again')
}

const damagedData: Tour = async ({ t, page, press, see, shoot }) => {
    await page.addInitScript((key) => {
        localStorage.setItem(key, '{')
    }, SAVED_KEY)
    await page.reload()
    await see(t('shell.load.damaged'))
    await shoot('data-damaged')
    await press(t('shell.afresh'))
    await shoot('data-start-afresh')
}

export const setup: Tour = async (stage) => {
    await pairing(stage)
    await stage.pair()
    await outdated(stage)
    await connectionLost(stage)
    await damagedData(stage)
}
