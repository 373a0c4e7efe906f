import type { TFunction } from 'i18next'
import type { CrossingOutcome } from '../../domain/geofence/activity'

export function describeOutcome(
    outcome: CrossingOutcome,
    t: TFunction,
): string {
    switch (outcome.kind) {
        case 'applied':
            return t('geofence.outcome.applied', {
                preset: outcome.preset,
                profile: outcome.profile,
            })
        case 'switchedOff':
        case 'nothingToDo':
        case 'unconfirmed':
            return t(`geofence.outcome.${outcome.kind}`, {
                profile: outcome.profile,
            })
        case 'failed':
            return ['offline', 'noAnswer', 'tooLate'].includes(
                outcome.errorCode,
            )
                ? t('geofence.outcome.unreachable')
                : t(`errorCode.${outcome.errorCode}`)
        default:
            return t(`geofence.outcome.${outcome.kind}`)
    }
}

export const CROSSING_ICONS = {
    arrive: 'home-import-outline',
    leave: 'home-export-outline',
}
