import { pick } from 'es-toolkit'
import type { Away } from '../away/away'
import { readSelection, type Resolve } from './fileActions'
import type { FileAway } from './fileSchema'

export function writeAway({ target, ...away }: Away): FileAway {
    return { ...away, ...target }
}

export function readAway(away: FileAway, resolve: Resolve): Away {
    return {
        ...pick(away, [
            'id',
            'enabled',
            'firstDay',
            'lastDay',
            'bedtime',
            'pausedAlarmIds',
        ]),
        target: readSelection(away, resolve),
        skippedDays: away.skippedDays ?? [],
    }
}
