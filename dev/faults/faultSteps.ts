import { DAY, MINUTE } from '../../src/domain/time/time'
import type { Fault } from '../fake-bridge/network'
import { OTHER_APP } from '../fake-bridge/simulation/model'
import { allLightIds } from './lightSteps'
import { ODD_REPLIES, startOddReply } from './oddReplies'
import type { Step, FaultRun } from './run'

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
/** The large ones lead to about 2000 and 2036, as after a lost or a wrong time signal. */
export const CLOCK_JUMPS_MS = [
    -25 * MINUTE,
    25 * MINUTE,
    -27 * 365 * DAY,
    9 * 365 * DAY,
]

function waitAWhile({ clock, random }: FaultRun): Promise<void> {
    return clock.delay(random.between(100, 12_000))
}

async function forAWhile(
    run: FaultRun,
    set: (isBroken: boolean) => unknown,
): Promise<void> {
    set(true)
    await waitAWhile(run)
    set(false)
}

function failReply({ bridge, random }: FaultRun): void {
    const method = random.pick(METHODS)
    bridge.failNext(
        random.pick(FAULTS) ?? 'reset',
        (request) => request.method === method,
    )
}

/** All that goes wrong, and all that others do in the home. */
export const FAULT_STEPS: Record<string, Step> = {
    failReply,
    failSeveralReplies(run) {
        for (let count = run.random.between(2, 6); count > 0; count -= 1)
            failReply(run)
    },
    slowOrRefuse(run) {
        const name = run.random.flip() ? 'slow' : 'refusing'
        return forAWhile(
            run,
            (isBroken) => (run.bridge.switches[name] = isBroken),
        )
    },
    async giveOddReplies(run) {
        const oddReply = run.random.pick(ODD_REPLIES)
        const stop = oddReply && startOddReply(run.bridge, oddReply)
        await waitAWhile(run)
        stop?.()
    },
    jumpClock(run) {
        const ms = run.random.pick(CLOCK_JUMPS_MS) ?? 0
        return forAWhile(run, (isWrong) => {
            run.bridge.jumpClock(isWrong ? ms : -ms)
        })
    },
    restartBridge(run) {
        run.bridge.restart()
        return forAWhile(
            run,
            (isBroken) => (run.bridge.switches.unreachable = isBroken),
        )
    },
    leaveWifi(run) {
        const other = run.random.between(0, 3) > 0 ? 'other' : 'none'
        return forAWhile(run, (isAway) => {
            run.phone.network.join(isAway ? other : 'wifi')
        })
    },
    failStorage: (run) =>
        forAWhile(
            run,
            (isBroken) => (run.phone.storage.faults.failsWrites = isBroken),
        ),
    pressWallSwitch(run) {
        run.bridge.setLight(run.random.pick(allLightIds(run)) ?? '1', {
            on: run.random.flip(),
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
            address: `/api/${OTHER_APP}/sensors/1`,
            method: 'PUT',
            body: { name: 'Daylight' },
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
