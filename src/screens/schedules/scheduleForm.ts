import { useWatch, type UseFormReturn } from 'react-hook-form'
import { boolean, number } from 'yup'
import { nameRule, requiredActionRule } from '../../components/form/inputRules'
import type { LightAction } from '../../domain/presets/action'
import type { Schedule } from '../../domain/schedules/schedule'

/** What the editors of alarms, timers and events have in common. */
export interface SharedValues {
    name: string
    action: LightAction | null
    fadeMin: number
    isSunrise: boolean
}

export const SHARED_RULES = {
    name: nameRule.notRequired().nonNullable().defined(),
    action: requiredActionRule,
    fadeMin: number().required(),
    isSunrise: boolean().required(),
}

export function sharedValuesOf({
    name = '',
    action,
    fadeMin = 0,
    isSunrise = false,
}: Partial<Schedule> = {}): SharedValues {
    return { name, action: action ?? null, fadeMin, isSunrise }
}

type SharedFields = Pick<
    Schedule,
    'id' | 'enabled' | 'name' | 'action' | 'isSunrise'
> & {
    fadeMin: number
}

/** Null until a light is chosen. Saving switches a schedule on. */
export function sharedFieldsOf(
    id: string,
    { name, action, fadeMin, isSunrise }: SharedValues,
): SharedFields | null {
    return (
        action && {
            id,
            enabled: true,
            action,
            fadeMin,
            ...(name.trim() !== '' && { name: name.trim() }),
            ...(isSunrise &&
                fadeMin > 0 &&
                action.kind === 'preset' && { isSunrise }),
        }
    )
}

/** All of a form's values as they are now. Each has a default, so none is missing. */
export function useValues<Values extends SharedValues>(
    form: UseFormReturn<Values>,
): Values {
    return useWatch({ control: form.control }) as Values
}
