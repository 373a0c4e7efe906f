import { isEqual, windowed } from 'es-toolkit'
import { inspect } from 'node:util'
import { AppError } from '../../src/domain/common/appError'
import { selectGroups, selectLights } from '../../src/store/core/home/selectors'
import { selectScheduleViews } from '../../src/store/features/schedules/selectors'
import type { LoggedRequest } from '../fake-bridge/network'
import { everySetupIsSettled, officialSetupIsKept } from './accessoryChecks'
import { awaySyncStatus } from './awaySteps'
import type { FaultRun } from './run'
import { noTagIsDoubled, noTagIsOrphaned } from './tagChecks'

/** Gives a line for each failure. It is run once all faults have passed. */
type Check = (run: FaultRun) => string[]

const sorted = (texts: string[]): string[] =>
    [...texts].sort((a, b) => a.localeCompare(b))

function compare(what: string, actual: string[], expected: string[]): string[] {
    if (isEqual(sorted(actual), sorted(expected))) return []
    return [
        `${what}:\n  found    ${sorted(actual).join(' ')}\n  expected ${sorted(expected).join(' ')}`,
    ]
}

const onlyTheOwnerEditsUserData: Check = ({ app, editLog }) =>
    editLog.compareWith(app.state().saved.userData)

const everyScheduleIsSettled: Check = ({ app, clock }) =>
    selectScheduleViews(app.state(), clock.now())
        .filter(
            ({ status }) =>
                !['active', 'off', 'done', 'missed', 'past'].includes(
                    status.kind,
                ),
        )
        .filter(
            ({ status }) =>
                !isEqual(status, { kind: 'failed', errorCode: 'noLights' }),
        )
        .map(
            ({ schedule, status }) =>
                `${schedule.id} is still ${JSON.stringify(status)}`,
        )

const awayIsSettled: Check = (run) => {
    const status = awaySyncStatus(run)
    const isSettled =
        status.kind === 'failed'
            ? status.errorCode === 'noLights'
            : ['active', 'off'].includes(status.kind)
    return isSettled ? [] : [`Away is still ${JSON.stringify(status)}`]
}

const foreignSchedulesAreUnchanged: Check = ({ bridge, foreignSchedules }) => {
    const schedules = bridge.schedules()
    return [...foreignSchedules]
        .filter(([id, json]) => JSON.stringify(schedules[id]) !== json)
        .map(([id]) => `Another app's schedule ${id} was changed`)
}

const screenEqualsBridge: Check = ({ app, bridge }) => {
    const describe = ([id, { state }]: [
        string,
        { state: { on?: boolean; bri?: number } },
    ]): string => `${id}=${String(state.on && (state.bri ?? true))}`
    return [
        ...compare(
            'Lights',
            Object.entries(selectLights(app.state())).map(describe),
            Object.entries(bridge.lights()).map(describe),
        ),
        ...compare(
            'Groups',
            selectGroups(app.state()).map(
                ({ bridgeGroupId, lightIds }) =>
                    `${bridgeGroupId}=${sorted(lightIds).join()}`,
            ),
            Object.entries(bridge.groups()).map(
                ([id, { lights }]) => `${id}=${sorted(lights).join()}`,
            ),
        ),
    ]
}

const rateLimitHolds: Check = ({ bridge }) => {
    const writes = bridge.requests
        .splice(0)
        .filter(({ method }) => method !== 'GET')
    const tooClose = (requests: LoggedRequest[], gapMs: number): string[] =>
        windowed(
            requests.map(({ at }) => at),
            2,
        )
            .map(([first = 0, second = 0]) => second - first)
            .filter((gap) => gap < gapMs)
            .map(
                (gap) =>
                    `Two requests came ${String(gap)} ms apart, not ${String(gapMs)}`,
            )
    return [
        ...tooClose(writes, 100),
        ...tooClose(
            writes.filter(({ path }) => path.endsWith('/action')),
            1000,
        ),
    ]
}

const credentialStaysSecret: Check = ({ app, phone, errors }) => {
    const places = {
        store: JSON.stringify(app.state()),
        storage: [...phone.storage.items.values()].join(),
        export: JSON.stringify(phone.files.shared.slice(-10)),
        widget: JSON.stringify(phone.widget.shown()),
        errors: inspect([errors, phone.crashReports.reported], {
            depth: null,
            maxArrayLength: null,
        }),
    }
    const credentials = [...phone.secrets.items.values()]
    return Object.entries(places)
        .filter(([, text]) =>
            credentials.some((credential) => text.includes(credential)),
        )
        .map(([place]) => `The credential is in the ${place}`)
}

const everyErrorHasACode: Check = ({ errors }) =>
    errors
        .splice(0)
        .filter((error) => !(error instanceof AppError))
        .map((error) => inspect(error))

const nothingIsReportedAsACrash: Check = ({ phone }) =>
    phone.crashReports.reported.map(
        (error) => `Reported as a crash: ${inspect(error)}`,
    )

export const CHECKS: Check[] = [
    onlyTheOwnerEditsUserData,
    everyScheduleIsSettled,
    everySetupIsSettled,
    officialSetupIsKept,
    awayIsSettled,
    noTagIsDoubled,
    noTagIsOrphaned,
    foreignSchedulesAreUnchanged,
    screenEqualsBridge,
    rateLimitHolds,
    credentialStaysSecret,
    everyErrorHasACode,
    nothingIsReportedAsACrash,
]
