/** Why something could not be done. Each code has a translation under `errorCode`. */
export type ErrorCode =
    | 'offline'
    | 'noAnswer'
    | 'tooLate'
    | 'unconfirmed'
    | 'notPaired'
    | 'linkButton'
    | 'notABridge'
    | 'notEncrypted'
    | 'busy'
    | 'refused'
    | 'ruleRefused'
    | 'badReply'
    | 'missing'
    | 'lightOff'
    | 'lightInRoom'
    | 'lastLight'
    | 'fixedGroup'
    | 'sceneLocked'
    | 'sceneUnreadable'
    | 'noTimeZone'
    | 'unknownTimeZone'
    | 'noSunLocation'
    | 'lightsFull'
    | 'groupsFull'
    | 'scenesFull'
    | 'schedulesFull'
    | 'rulesFull'
    | 'sensorsFull'
    | 'manyFades'
    | 'bridgeTooOld'
    | 'noLights'
    | 'noRoom'
    | 'noAccessory'
    | 'accessoryInUse'
    | 'notOwned'
    | 'noStore'
    | 'storeUnreachable'
    | 'noMicrophone'
    | 'microphoneBusy'
    | 'noPosition'
    | 'previewOutdated'
    | 'secretsLocked'
    | 'storageFailed'
    | 'storageFull'
    | 'unexpected'

/** A failure that the app foresees and explains to the owner. Any other error is a bug. */
export class ExpectedError extends Error {}

/** Carries a code and nothing else: a bridge's own wording can quote the credential. */
export class AppError extends ExpectedError {
    readonly errorCode: ErrorCode

    constructor(errorCode: ErrorCode) {
        super(errorCode)
        this.name = 'AppError'
        this.errorCode = errorCode
    }
}

export function errorCodeOf(error: unknown): ErrorCode {
    return error instanceof AppError ? error.errorCode : 'unexpected'
}

/** For `catch`: swallows the named errors, and lets every other error through. */
export function ignoring(
    ...errorCodes: ErrorCode[]
): (error: unknown) => undefined {
    return (error) => {
        if (!errorCodes.includes(errorCodeOf(error))) throw error
    }
}

/**
 * For `catch` on a phone service: turns its failure into an AppError, so that it is not
 * reported as a bug.
 */
export function failWith(errorCode: ErrorCode): () => never {
    return () => {
        throw new AppError(errorCode)
    }
}

/** For `catch` on work whose failure the state already shows. A bug still gets through. */
export function ignoreAppErrors(error: unknown): void {
    if (!(error instanceof AppError)) throw error
}

/** Whether a retry may succeed without the owner doing anything. */
export function isTransient(errorCode: ErrorCode): boolean {
    return [
        'offline',
        'noAnswer',
        'busy',
        'badReply',
        'secretsLocked',
        'storageFailed',
    ].includes(errorCode)
}
