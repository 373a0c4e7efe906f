const MAX_SHOWN_LENGTH = 48

export type BackupFault =
    | 'tooLarge'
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

export class BackupError extends Error {
    readonly fault: BackupFault
    /** A path into the file, such as "presets[2].name". */
    readonly place: string
    /** What stands there, shortened. */
    readonly value: string

    constructor(fault: BackupFault, place = '', value: unknown = null) {
        super(fault)
        this.name = 'BackupError'
        this.fault = fault
        this.place = place
        this.value = shorten(JSON.stringify(value))
    }
}

function shorten(text: string): string {
    return text.length > MAX_SHOWN_LENGTH
        ? `${Array.from(text.slice(0, MAX_SHOWN_LENGTH)).slice(0, -1).join('')}…`
        : text
}
