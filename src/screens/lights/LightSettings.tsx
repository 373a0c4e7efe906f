import { compact } from 'es-toolkit'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { ChoiceDialog } from '../../components/controls/ChoiceDialog'
import {
    DeleteButton,
    type DeleteQuestion,
} from '../../components/controls/DeleteButton'
import { ToggleRow } from '../../components/controls/ToggleRow'
import { Heading } from '../../components/layout/Heading'
import { Muted } from '../../components/layout/Muted'
import { Panel } from '../../components/layout/Panel'
import { Row } from '../../components/layout/Row'
import { useAppSelector } from '../../context/RuntimeProvider'
import {
    settablePowerOnModes,
    type Light,
    type PowerOnMode,
} from '../../domain/lights/light'
import {
    namesOf,
    useDescribeConsequences,
} from '../../hooks/useDescribeConsequences'
import { useDisclosure } from '../../hooks/useDisclosure'
import { useRun } from '../../hooks/useRun'
import {
    blinkLight,
    previewLightRemoval,
    removeLight,
    selectCanRemoveLights,
    setPowerOn,
} from '../../store/core/lights/manage'
import { selectExemptLightIds } from '../../store/core/userData/selectors'
import { setExempt } from '../../store/features/allOff/manage'
import type { AppThunk } from '../../store/types'
import { RoomRow } from './RoomRow'

export function LightSettings({
    light,
    disabled,
}: Readonly<{ light: Light; disabled: boolean }>): ReactElement {
    const { t } = useTranslation()
    const run = useRun()
    const powerOnDialog = useDisclosure()
    const { id, name, powerOn, maker, model, firmware } = light
    const canRemove = useAppSelector(selectCanRemoveLights)
    const isExempt = useAppSelector(selectExemptLightIds).includes(id)
    const describe = useDescribeConsequences()
    const isPlug = !light.abilities.dims
    const labelOf = (mode: PowerOnMode | null): string =>
        isPlug && (mode === 'safety' || mode === 'lastonstate')
            ? t('lights.on')
            : t(`light.powerOnMode.${mode ?? 'unsupported'}`)

    const removalQuestion: AppThunk<Promise<DeleteQuestion>> = async (
        dispatch,
    ) => {
        const consequences = await dispatch(previewLightRemoval(id))
        const { presetsLosingLight: presets } = consequences
        const paragraphs = compact([
            t('light.removeText'),
            ...describe(consequences),
            presets.length > 0 &&
                t('light.removePresets', { names: namesOf(presets) }),
        ])
        return {
            title: t('light.removeTitle', { name }),
            text: paragraphs.join('\n\n'),
            yes: t('common.remove'),
        }
    }

    return (
        <>
            <Heading>{t('light.title')}</Heading>
            <Panel>
                <RoomRow light={light} />
                <ToggleRow
                    title={t('light.exempt')}
                    detail={t('light.exemptHelp')}
                    leading="shield-outline"
                    value={isExempt}
                    onChange={(value) => void run(setExempt(id, value))}
                />
                <Row
                    title={t('light.blink')}
                    leading="flare"
                    disabled={disabled}
                    onPress={() => void run(blinkLight(id))}
                />
                <Row
                    title={t('light.powerOn')}
                    detail={labelOf(powerOn)}
                    leading="flash-outline"
                    disabled={disabled}
                    onPress={powerOn ? powerOnDialog.open : undefined}
                />
                {model !== null && (
                    <Row
                        title={t('light.model')}
                        detail={maker === null ? model : `${model} · ${maker}`}
                        leading="tag-outline"
                    />
                )}
                {firmware !== null && (
                    <Row
                        title={t('light.firmware')}
                        detail={firmware}
                        leading="chip"
                    />
                )}
            </Panel>
            <DeleteButton
                label={t('light.remove')}
                question={removalQuestion}
                deletion={removeLight(id)}
                disabled={disabled || !canRemove}
            />
            {!canRemove && <Muted>{t('light.removeTooOld')}</Muted>}
            {powerOnDialog.isOpen && (
                <ChoiceDialog
                    title={t('light.powerOn')}
                    choices={settablePowerOnModes(light).map((mode) => ({
                        value: mode,
                        label: labelOf(mode),
                    }))}
                    selected={powerOn ?? undefined}
                    onChoose={(mode) => void run(setPowerOn(id, mode))}
                    onDismiss={powerOnDialog.close}
                />
            )}
        </>
    )
}
