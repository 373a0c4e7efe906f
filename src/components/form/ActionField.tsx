import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { useAppSelector } from '../../context/RuntimeProvider'
import type { LightAction } from '../../domain/lights/target'
import { ALL_OFF } from '../../domain/presets/action'
import { selectPresets } from '../../store/core/userData/selectors'
import { Notice } from '../controls/Notice'
import { Segments } from '../controls/Segments'
import { firstPresetAction, presetChoices } from './choices'
import type { InputErrorCode } from './inputRules'
import { SelectField } from './SelectField'
import { TargetField } from './TargetField'
import { useLastValue } from './useLastValue'

type Kind = LightAction['kind'] | 'none'

interface Props {
    value: LightAction | null
    errorCode?: InputErrorCode
    onChange: (action: LightAction) => void
    /** If set, "Nothing" is offered as a third choice. */
    onClear?: () => void
}

/** Chooses between applying a preset and switching lights off. */
export function ActionField({
    value,
    errorCode,
    onChange,
    onClear,
}: Readonly<Props>): ReactElement {
    const { t } = useTranslation()
    const presets = useAppSelector(selectPresets)
    const kinds: Kind[] = onClear
        ? ['preset', 'off', 'none']
        : ['preset', 'off']
    const lastPreset = useLastValue(value?.kind === 'preset' ? value : null)
    const lastOff = useLastValue(value?.kind === 'off' ? value : null)

    function changeKind(kind: Kind): void {
        if (kind === 'none') onClear?.()
        else if (kind === 'off') onChange(lastOff ?? ALL_OFF)
        else onChange(lastPreset ?? firstPresetAction(presets))
    }

    return (
        <>
            <Segments
                values={kinds}
                value={value?.kind ?? 'none'}
                labelOf={(kind) => t(`action.kind.${kind}`)}
                onChange={changeKind}
            />
            {value?.kind === 'off' && (
                <TargetField
                    value={value.target}
                    errorCode={errorCode}
                    onChange={(target) => {
                        onChange({ kind: 'off', target })
                    }}
                />
            )}
            {value?.kind === 'preset' &&
                (presets.length === 0 ? (
                    <Notice
                        tone={errorCode ? 'error' : 'info'}
                        text={t('action.noPresets')}
                    />
                ) : (
                    <SelectField
                        label={t('action.kind.preset')}
                        choices={presetChoices(presets)}
                        value={value.presetId}
                        errorCode={errorCode}
                        onChange={(presetId) => {
                            onChange({ kind: 'preset', presetId })
                        }}
                    />
                ))}
        </>
    )
}
