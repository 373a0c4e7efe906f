/** Why something could not be done. Each has a text in plain words. */
export type Problem =
    | 'offline'
    | 'noAnswer'
    | 'tooLate'
    | 'notPaired'
    | 'linkButton'
    | 'notABridge'
    | 'notEncrypted'
    | 'busy'
    | 'refused'
    | 'badReply'
    | 'missing'
    | 'lightOff'
    | 'lightInRoom'
    | 'fixedGroup'
    | 'sceneLocked'
    | 'sceneUnreadable'
    | 'noTimeZone'
    | 'noSunLocation'
    | 'lightsFull'
    | 'groupsFull'
    | 'scenesFull'
    | 'schedulesFull'
    | 'rulesFull'
    | 'bridgeTooOld'
    | 'noLights'
    | 'notOwned'
    | 'noStore'
    | 'storeUnreachable'
    | 'noMicrophone'
    | 'microphoneBusy'
    | 'noPosition'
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

/** For `catch`: swallows the named problems, and lets every other error through. */
export function ignoring(
    ...problems: Problem[]
): (error: unknown) => undefined {
    return (error) => {
        if (!problems.includes(problemOf(error))) throw error
    }
}

/** For `catch` on work whose failure the state already shows. A bug still gets through. */
export function ignoreProblems(error: unknown): void {
    if (!(error instanceof ProblemError)) throw error
}

/** Whether the problem may well be gone at the next try, with nobody doing anything. */
export function isPassing(problem: Problem): boolean {
    return [
        'offline',
        'noAnswer',
        'busy',
        'badReply',
        'secretsLocked',
        'storageFailed',
    ].includes(problem)
}
