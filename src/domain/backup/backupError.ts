import { ExpectedError } from '../common/appError'

const MAX_SHOWN_LENGTH = 48

export type BackupErrorCode =
    | 'tooLarge'
    | 'tooMany'
    | 'tooDeep'
    | 'notJson'
    | 'otherApp'
    | 'unknownVersion'
    | 'missing'
    | 'wrongType'
    | 'wrongForm'
    | 'outOfRange'
    | 'unknownValue'
    | 'nameTooLong'
    | 'duplicate'

export class BackupError extends ExpectedError {
    readonly errorCode: BackupErrorCode
    /** A path into the file, such as "presets[2].name". */
    readonly path: string
    /** The value at that path, as shortened JSON. For "tooMany", the limit. */
    readonly value: string

    constructor(errorCode: BackupErrorCode, path = '', value: unknown = null) {
        super(errorCode)
        this.name = 'BackupError'
        this.errorCode = errorCode
        this.path = path
        this.value = shorten(JSON.stringify(value))
    }
}

function shorten(text: string): string {
    return text.length > MAX_SHOWN_LENGTH
        ? `${Array.from(text.slice(0, MAX_SHOWN_LENGTH)).slice(0, -1).join('')}…`
        : text
}
