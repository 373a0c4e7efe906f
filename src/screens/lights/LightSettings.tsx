import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { ChoiceDialog } from '../../components/controls/ChoiceDialog'
import { DeleteButton } from '../../components/controls/DeleteButton'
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
import { useDisclosure } from '../../hooks/useDisclosure'
import { useRun } from '../../hooks/useRun'
import {
    blinkLight,
    removeLight,
    selectCanRemoveLights,
    setPowerOn,
} from '../../store/core/lights/manage'
import { selectPresets } from '../../store/core/userData/selectors'

export function LightSettings({
    light,
    disabled,
}: Readonly<{ light: Light; disabled: boolean }>): ReactElement {
    const { t } = useTranslation()
    const run = useRun()
    const powerOnDialog = useDisclosure()
    const { id, name, powerOn, maker, model, firmware } = light
    const canRemove = useAppSelector(selectCanRemoveLights)
    const affected = useAppSelector(selectPresets)
        .filter(({ states }) => id in states)
        .map((preset) => preset.name)
    const warning =
        affected.length > 0
            ? ` ${t('light.removePresets', { names: affected.join(', ') })}`
            : ''
    const isPlug = !light.abilities.dims
    const labelOf = (mode: PowerOnMode | null): string =>
        isPlug && (mode === 'safety' || mode === 'lastonstate')
            ? t('lights.on')
            : t(`light.powerOnMode.${mode ?? 'unsupported'}`)

    return (
        <>
            <Heading>{t('light.title')}</Heading>
            <Panel>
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
                question={{
                    title: t('light.removeTitle', { name }),
                    text: t('light.removeText') + warning,
                    yes: t('common.remove'),
                }}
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
