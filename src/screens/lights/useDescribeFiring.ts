import { useTranslation } from 'react-i18next'
import { describeAction, describeTarget } from '../../components/light/describe'
import { useAppSelector } from '../../context/RuntimeProvider'
import type { LightAction } from '../../domain/presets/action'
import { useFormats } from '../../hooks/useFormats'
import { selectLayout } from '../../store/core/home/selectors'
import { selectPresets } from '../../store/core/userData/selectors'

/** Says what a schedule does next, such as "Kitchen turns off in 8 min". */
export function useDescribeFiring(): (
    action: LightAction,
    inMs: number,
) => string {
    const { t } = useTranslation()
    const formats = useFormats()
    const layout = useAppSelector(selectLayout)
    const presets = useAppSelector(selectPresets)

    return (action, inMs) => {
        const span = formats.span(inMs)
        if (action.kind === 'preset')
            return t('lights.next.preset', {
                name: describeAction(action, presets, layout, t),
                span,
            })

        const { target } = action
        if (target === 'all') return t('lights.next.allOff', { span })
        return t('lights.next.off', {
            names: describeTarget(target, layout, t),
            count: target.groupIds.length + target.lightIds.length,
            span,
        })
    }
}
