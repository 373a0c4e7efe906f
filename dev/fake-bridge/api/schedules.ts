import type { ById, WireSchedule } from '../wire'
import { bridgeTime, lowestFreeId, type Model } from '../simulation/model'
import { deleteResource } from '../simulation/resources'
import { planSchedule } from '../simulation/scheduler'
import {
    hasPassed,
    isRecurring,
    parseTimePattern,
} from '../simulation/timePattern'
import { instantOf, parseStamp, stamp } from '../simulation/wallClock'
import {
    enabledOrDisabled,
    flag,
    isCommand,
    readCreation,
    readEdit,
    readOnly,
    text,
    type Check,
    type Checks,
} from './checks'
import { distinctName, validName } from './names'
import { created, deleted, Refusal, type Entry } from './replies'
import { find, viewAll, type Call, type Routes } from './route'

// A real bridge is not known to let a schedule edit a schedule or a rule.
const COMMAND_ADDRESS = /^\/api\/[^/]+\/(lights|groups|scenes|sensors)\b/

function viewSchedule(model: Model, schedule: WireSchedule): WireSchedule {
    const wallTime = parseStamp(schedule.localtime)
    const instant =
        wallTime === null ? null : instantOf(wallTime, model.timeZone)
    return {
        ...schedule,
        time: instant === null ? schedule.localtime : stamp(instant),
    }
}

export function viewSchedules(model: Model): ById<WireSchedule> {
    return viewAll(model.schedules, (schedule) => viewSchedule(model, schedule))
}

const validCommand: Check = (command) => {
    if (!isCommand(command)) return 7
    return (
        text(1, 64)(command.address) ??
        text(1, 90)(JSON.stringify(command.body)) ??
        (COMMAND_ADDRESS.test(command.address) ? null : 706)
    )
}

function validLocaltime(model: Model): Check {
    const { timeZone } = model
    return (localtime) => {
        if (timeZone === 'none') return 702
        if (typeof localtime !== 'string' || !parseTimePattern(localtime))
            return 7
        return hasPassed(localtime, bridgeTime(model), timeZone) ? 7 : null
    }
}

function scheduleChecks(
    { model, address, body }: Call,
    presentTime = '',
): Checks<WireSchedule> {
    if ('time' in body && 'localtime' in body) throw new Refusal(703, address)
    const localtime = validLocaltime(model)
    const time = localtime(body.localtime)
        ? presentTime
        : String(body.localtime)
    const isExpired = hasPassed(time, bridgeTime(model), model.timeZone)
    return {
        name: validName,
        description: text(0, 64),
        command: validCommand,
        localtime,
        status: (status) =>
            status === 'enabled' && isExpired ? 705 : enabledOrDisabled(status),
        autodelete: (value) => (isRecurring(time) ? 6 : flag(value)),
    }
}

/** Only a started timer has `starttime`, and nothing recurring has `autodelete`. */
function resetTimeFields(schedule: WireSchedule): void {
    delete schedule.starttime
    if (isRecurring(schedule.localtime)) delete schedule.autodelete
    else schedule.autodelete ??= true
}

function create(call: Call): Entry[] {
    const { model, address } = call
    const { schedules } = model
    const checks: Checks<WireSchedule> = {
        ...scheduleChecks(call),
        recycle: flag,
    }
    const fields = readCreation(call, checks, ['command', 'localtime'])
    if (schedules.size >= model.limits.schedules)
        throw new Refusal(701, address)
    const schedule = {
        description: '',
        status: model.quirks.diyHueSchedules ? 'disabled' : 'enabled',
        recycle: false,
        created: stamp(bridgeTime(model)),
        ...fields,
        name: distinctName(fields.name ?? 'schedule', [...schedules.values()]),
    }
    resetTimeFields(schedule)
    const id = lowestFreeId(schedules)
    schedules.set(id, schedule)
    planSchedule(model, id)
    return created(id)
}

function edit(call: Call): Entry[] {
    const { model, id } = call
    const schedule = find(model.schedules, call)
    const { accepted, reply } = readEdit<WireSchedule>(call, {
        ...scheduleChecks(call, schedule.localtime),
        created: readOnly,
        starttime: readOnly,
    })
    Object.assign(schedule, accepted)
    if (accepted.name) {
        const others = [...model.schedules.values()].filter(
            (it) => it !== schedule,
        )
        schedule.name = distinctName(accepted.name, others)
    }
    if (accepted.localtime) resetTimeFields(schedule)
    if (accepted.localtime ?? accepted.status) planSchedule(model, id)
    return reply
}

function remove(call: Call): Entry[] {
    const { model, id, address } = call
    find(model.schedules, call)
    deleteResource(model, 'schedules', id)
    return deleted(address)
}

export const scheduleRoutes: Routes = {
    'GET /schedules': ({ model }) => viewSchedules(model),
    'GET /schedules/:id': (call) =>
        viewSchedule(call.model, find(call.model.schedules, call)),
    'POST /schedules': create,
    'PUT /schedules/:id': edit,
    'DELETE /schedules/:id': remove,
}
