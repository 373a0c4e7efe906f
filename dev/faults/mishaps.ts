import type { Fault } from '../fake-bridge/network'
import { OTHER_APP } from '../fake-bridge/world/model'
import { lightIdsOf } from './lightSteps'
import type { Step, Trial } from './trial'

const FAULTS: Fault[] = [
    'http503',
    'http429',
    'error901',
    'html',
    'truncated',
    'lostReply',
    'lostRequest',
    'reset',
    'slowReply',
    'refusal',
]
const METHODS = ['GET', 'PUT', 'POST', 'POST', 'DELETE']
const MAX_FOREIGN_SCHEDULES = 8

async function forAWhile(
    { clock, dice }: Trial,
    set: (isBroken: boolean) => unknown,
): Promise<void> {
    set(true)
    await clock.delay(dice.between(100, 12_000))
    set(false)
}

function spoilReply({ bridge, dice }: Trial): void {
    const method = dice.pick(METHODS)
    bridge.failNext(
        dice.pick(FAULTS) ?? 'reset',
        (request) => request.method === method,
    )
}

/** All that goes wrong, and all that others do in the home. */
export const MISHAPS: Record<string, Step> = {
    spoilReply,
    spoilSeveralReplies(trial) {
        for (let count = trial.dice.between(2, 6); count > 0; count -= 1)
            spoilReply(trial)
    },
    upsetBridge(trial) {
        const name = trial.dice.flip() ? 'slow' : 'refusing'
        return forAWhile(
            trial,
            (isBroken) => (trial.bridge.switches[name] = isBroken),
        )
    },
    restartBridge(trial) {
        trial.bridge.restart()
        return forAWhile(
            trial,
            (isBroken) => (trial.bridge.switches.unreachable = isBroken),
        )
    },
    leaveWifi(trial) {
        const other = trial.dice.between(0, 3) > 0 ? 'other' : 'none'
        return forAWhile(trial, (isAway) => {
            trial.phone.network.join(isAway ? other : 'wifi')
        })
    },
    failStorage: (trial) =>
        forAWhile(
            trial,
            (isBroken) => (trial.phone.storage.faults.failsWrites = isBroken),
        ),
    pressWallSwitch(trial) {
        trial.bridge.setLamp(trial.dice.pick(lightIdsOf(trial)) ?? '1', {
            on: trial.dice.flip(),
        })
    },
    // A new one takes the lowest free id, which the app may just have given back.
    changeForeignSchedules({ bridge, dice, foreignSchedules }) {
        const [oldest] = foreignSchedules.keys()
        if (
            oldest !== undefined &&
            foreignSchedules.size >= MAX_FOREIGN_SCHEDULES
        ) {
            bridge.call('DELETE', `/schedules/${oldest}`)
            foreignSchedules.delete(oldest)
        }
        const name = `Other ${String(dice.between(1, 1e6))}`
        const command = {
            address: `/api/${OTHER_APP}/lights/1/state`,
            method: 'PUT',
            body: { alert: 'none' },
        }
        bridge.call('POST', '/schedules', {
            name,
            command,
            localtime: 'W127/T04:00:00',
        })
        for (const [id, schedule] of Object.entries(bridge.schedules())) {
            if (schedule.name === name)
                foreignSchedules.set(id, JSON.stringify(schedule))
        }
    },
}
