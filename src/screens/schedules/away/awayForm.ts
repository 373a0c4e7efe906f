import { pick } from 'es-toolkit'
import { array, object, string, type ObjectSchema } from 'yup'
import { errorKey } from '../../../components/form/inputRules'
import { isUsableBedtime, type Away } from '../../../domain/away/away'
import type { Selection } from '../../../domain/lights/target'

export type AwayValues = Pick<
    Away,
    'firstDay' | 'lastDay' | 'bedtime' | 'pausedAlarmIds'
> &
    Selection

export function awayValuesOf(away: Omit<Away, 'id'>): AwayValues {
    return {
        ...pick(away, ['firstDay', 'lastDay', 'bedtime', 'pausedAlarmIds']),
        ...away.target,
    }
}

export function awayFormSchema(today: string): ObjectSchema<AwayValues> {
    const idList = array(string().required()).required()
    return object({
        firstDay: string().required(),
        lastDay: string()
            .required()
            .test(
                'order',
                errorKey('beforeFirstDay'),
                (day, { parent }) => day >= (parent as AwayValues).firstDay,
            )
            .test('coming', errorKey('dayHasPassed'), (day) => day >= today),
        bedtime: string()
            .required()
            .test('evening', errorKey('badBedtime'), isUsableBedtime),
        groupIds: idList.test(
            'any',
            errorKey('noRoomOrAlarm'),
            (groupIds, { parent }) => {
                const { lightIds, pausedAlarmIds } = parent as AwayValues
                return (
                    groupIds.length + lightIds.length + pausedAlarmIds.length >
                    0
                )
            },
        ),
        lightIds: idList,
        pausedAlarmIds: idList,
    })
}
