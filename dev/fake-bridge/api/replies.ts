const DESCRIPTIONS = {
    1: 'unauthorized user',
    2: 'body contains invalid json',
    3: 'resource not available',
    4: 'method not available for resource',
    5: 'invalid/missing parameters in body',
    6: 'parameter not available',
    7: 'invalid value for parameter',
    8: 'parameter is not modifiable',
    11: 'too many items in list',
    101: 'link button not pressed',
    201: 'parameter is not modifiable. Device is set to off.',
    203: 'light list is full',
    301: 'group could not be created. Group table is full.',
    305: 'it is not allowed to update or delete a group of this type',
    306: 'light is already used in another room',
    402: 'scene could not be created. Scene buffer in bridge full',
    403: 'scene could not be removed, because it is locked',
    404: 'scene could not be created, group is empty',
    501: 'not allowed to create sensor type',
    502: 'sensor list is full',
    601: 'rule engine full',
    607: 'condition error',
    608: 'action error',
    609: 'unable to activate',
    701: 'schedule list is full',
    702: 'schedule time-zone not valid',
    703: 'schedule cannot set time and local time',
    705: 'cannot enable schedule, time is in the past',
    706: 'command error',
    901: 'internal error, 503',
}

export type ErrorType = keyof typeof DESCRIPTIONS

export interface Entry {
    success?: unknown
    error?: { type: ErrorType; address: string; description: string }
}

export function failure(type: ErrorType, address: string): Entry {
    return { error: { type, address, description: DESCRIPTIONS[type] } }
}

export function created(id: string): Entry[] {
    return [{ success: { id } }]
}

export function deleted(address: string): Entry[] {
    return [{ success: `${address} deleted` }]
}

/** Ends a request with one error entry. */
export class Refusal extends Error {
    readonly entry: Entry

    constructor(type: ErrorType, address: string) {
        super(DESCRIPTIONS[type])
        this.entry = failure(type, address)
    }
}
