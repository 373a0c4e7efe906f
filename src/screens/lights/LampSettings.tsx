import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { ChoiceDialog } from '../../components/ChoiceDialog'
import { DeleteButton } from '../../components/DeleteButton'
import { Heading } from '../../components/layout/Heading'
import { Muted } from '../../components/layout/Muted'
import { Panel } from '../../components/layout/Panel'
import { Row } from '../../components/layout/Row'
import { useDisclosure } from '../../components/useDisclosure'
import { useRun } from '../../components/useRun'
import { useAppSelector } from '../../context/RuntimeProvider'
import type { Light, PowerOnMode } from '../../domain/light'
import { selectPresets } from '../../store/library/selectors'
import {
    blinkLight,
    removeLight,
    selectCanRemoveLights,
    setPowerOn,
} from '../../store/lights/manage'

/** A custom look after a power cut is set in the official app. */
const LAMP_MODES: PowerOnMode[] = ['safety', 'powerfail', 'lastonstate']
const PLUG_MODES: PowerOnMode[] = ['safety', 'powerfail']

export function LampSettings({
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
            ? ` ${t('lamp.removePresets', { names: affected.join(', ') })}`
            : ''
    const isPlug = !light.abilities.dims
    const labelOf = (mode: PowerOnMode | null): string =>
        isPlug && (mode === 'safety' || mode === 'lastonstate')
            ? t('lights.on')
            : t(`lamp.powerOnMode.${mode ?? 'unsupported'}`)

    return (
        <>
            <Heading>{t('lamp.title')}</Heading>
            <Panel>
                <Row
                    title={t('lamp.blink')}
                    leading="flare"
                    disabled={disabled}
                    onPress={() => void run(blinkLight(id))}
                />
                <Row
                    title={t('lamp.powerOn')}
                    detail={labelOf(powerOn)}
                    leading="flash-outline"
                    disabled={disabled}
                    onPress={powerOn ? powerOnDialog.open : undefined}
                />
                {model !== null && (
                    <Row
                        title={t('lamp.model')}
                        detail={maker === null ? model : `${model} · ${maker}`}
                        leading="tag-outline"
                    />
                )}
                {firmware !== null && (
                    <Row
                        title={t('lamp.firmware')}
                        detail={firmware}
                        leading="chip"
                    />
                )}
            </Panel>
            <DeleteButton
                label={t('lamp.remove')}
                question={{
                    title: t('lamp.removeTitle', { name }),
                    text: t('lamp.removeText') + warning,
                    yes: t('common.remove'),
                }}
                deletion={removeLight(id)}
                disabled={disabled || !canRemove}
            />
            {!canRemove && <Muted>{t('lamp.removeTooOld')}</Muted>}
            {powerOnDialog.isOpen && (
                <ChoiceDialog
                    title={t('lamp.powerOn')}
                    choices={(isPlug ? PLUG_MODES : LAMP_MODES).map((mode) => ({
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
