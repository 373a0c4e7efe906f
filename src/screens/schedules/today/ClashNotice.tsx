import { compact } from 'es-toolkit'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { Notice } from '../../../components/controls/Notice'
import { describeTarget } from '../../../components/light/describe'
import { useAppSelector } from '../../../context/RuntimeProvider'
import type { Clash } from '../../../domain/plan/clashes'
import { isOwnSource } from '../../../domain/plan/planEntry'
import { selectionOfLights } from '../../../domain/plan/selections'
import { MINUTE } from '../../../domain/time/time'
import { useFormats } from '../../../hooks/useFormats'
import { useBusyRun } from '../../../hooks/useRun'
import { useScheduleName } from '../../../hooks/useScheduleName'
import { selectIsReadOnly } from '../../../store/core/connection/selectors'
import { selectLayout } from '../../../store/core/home/selectors'
import { applyFix } from '../../../store/features/plan/manage'
import { useOpenSource } from './useOpenSource'
import { usePlanTexts } from './usePlanTexts'

/** Says what will go wrong, and offers the fix. */
export function ClashNotice({
    clash,
}: Readonly<{ clash: Clash }>): ReactElement {
    const { t } = useTranslation()
    const formats = useFormats()
    const texts = usePlanTexts()
    const nameOf = useScheduleName()
    const open = useOpenSource()
    const [run, isBusy] = useBusyRun()
    const layout = useAppSelector(selectLayout)
    const isReadOnly = useAppSelector(selectIsReadOnly)

    const { kind, fix } = clash
    const sources =
        kind === 'skippedHour' ? [clash.source] : [clash.source, clash.other]
    const [name = '', other = ''] = sources.map(texts.name)
    const lights =
        kind === 'skippedHour'
            ? ''
            : describeTarget(
                  selectionOfLights(clash.lightIds, layout),
                  layout,
                  t,
              )

    function describeFix(): string {
        switch (fix?.kind) {
            case 'leaveOut':
                return t('plan.clash.fix.leaveOut', {
                    lights,
                    name: nameOf(fix.schedule),
                })
            case 'addEnd':
                return fix.end.kind === 'time'
                    ? t('plan.clash.fix.endAt', {
                          time: formats.time(fix.end.time),
                      })
                    : t('plan.clash.fix.endAfter', {
                          span: formats.span(fix.end.minutes * MINUTE),
                      })
            case 'move':
                return t('plan.clash.fix.move', {
                    time: formats.time(fix.movedTo.time),
                })
            case 'skip':
                return t('plan.clash.fix.skip', {
                    name: texts.name(fix.entry.source),
                })
            default:
                return kind === 'skippedHour' ? '' : t('plan.clash.theirs')
        }
    }

    const own = sources.find(isOwnSource)
    const [action, secondAction] = compact([
        fix &&
            !isReadOnly && {
                label: t('plan.clash.apply'),
                isBusy,
                onPress: () => void run(applyFix(fix)),
            },
        own && {
            label: t('common.edit'),
            onPress: () => {
                open(own)
            },
        },
    ])
    const what = t(`plan.clash.${kind}`, {
        name,
        other,
        lights,
        time: texts.time(clash.at),
    })

    return (
        <Notice
            tone="error"
            text={compact([what, describeFix()]).join(' ')}
            action={action}
            secondAction={secondAction}
        />
    )
}
