/** Why something could not be done. Each has a text in plain words. */
export type Problem =
    | 'offline'
    | 'notPaired'
    | 'linkButton'
    | 'notABridge'
    | 'busy'
    | 'refused'
    | 'badReply'
    | 'missing'
    | 'lightOff'
    | 'lightInRoom'
    | 'fixedGroup'
    | 'sceneLocked'
    | 'noTimeZone'
    | 'lightsFull'
    | 'groupsFull'
    | 'scenesFull'
    | 'schedulesFull'
    | 'rulesFull'
    | 'bridgeTooOld'
    | 'noLights'
    | 'secretsLocked'
    | 'storageFailed'
    | 'storageFull'
    | 'unexpected'

/** Carries a name and nothing else: a bridge's own wording can quote the credential. */
export class ProblemError extends Error {
    readonly problem: Problem

    constructor(problem: Problem) {
        super(problem)
        this.name = 'ProblemError'
        this.problem = problem
    }
}

export function problemOf(error: unknown): Problem {
    return error instanceof ProblemError ? error.problem : 'unexpected'
}
