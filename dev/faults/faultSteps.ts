import type { Fault } from '../fake-bridge/network'
import { OTHER_APP } from '../fake-bridge/simulation/model'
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
    { clock, random }: Trial,
    set: (isBroken: boolean) => unknown,
): Promise<void> {
    set(true)
    await clock.delay(random.between(100, 12_000))
    set(false)
}

function spoilReply({ bridge, random }: Trial): void {
    const method = random.pick(METHODS)
    bridge.failNext(
        random.pick(FAULTS) ?? 'reset',
        (request) => request.method === method,
    )
}

/** All that goes wrong, and all that others do in the home. */
export const FAULT_STEPS: Record<string, Step> = {
    spoilReply,
    spoilSeveralReplies(trial) {
        for (let count = trial.random.between(2, 6); count > 0; count -= 1)
            spoilReply(trial)
    },
    upsetBridge(trial) {
        const name = trial.random.flip() ? 'slow' : 'refusing'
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
        const other = trial.random.between(0, 3) > 0 ? 'other' : 'none'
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
        trial.bridge.setLight(trial.random.pick(lightIdsOf(trial)) ?? '1', {
            on: trial.random.flip(),
        })
    },
    // A new one takes the lowest free id, which the app may just have given back.
    changeForeignSchedules({ bridge, random, foreignSchedules }) {
        const [oldest] = foreignSchedules.keys()
        if (
            oldest !== undefined &&
            foreignSchedules.size >= MAX_FOREIGN_SCHEDULES
        ) {
            bridge.call('DELETE', `/schedules/${oldest}`)
            foreignSchedules.delete(oldest)
        }
        const name = `Other ${String(random.between(1, 1e6))}`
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
