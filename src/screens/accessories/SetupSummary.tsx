import { isEqual } from 'es-toolkit'
import { useRouter } from 'expo-router'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { AppButton } from '../../components/controls/AppButton'
import { Heading } from '../../components/layout/Heading'
import { Muted } from '../../components/layout/Muted'
import { Panel } from '../../components/layout/Panel'
import { Row } from '../../components/layout/Row'
import { swatchColors } from '../../components/light/screenColor'
import { Swatch } from '../../components/light/Swatch'
import { useAppSelector } from '../../context/RuntimeProvider'
import type { Accessory } from '../../domain/accessories/accessory'
import { presetIdsOfButton } from '../../domain/accessories/buttonActions'
import {
    buttonsOn,
    type AccessorySetup,
    type ButtonAction,
    type MotionSlot,
    type SwitchSetup,
} from '../../domain/accessories/setup'
import { inTimeOrder } from '../../domain/accessories/timeSlots'
import { MINUTE } from '../../domain/time/time'
import { useFormats } from '../../hooks/useFormats'
import {
    selectPreset,
    selectPresets,
} from '../../store/core/userData/selectors'
import {
    BUTTON_ACTION_ICONS,
    describeButton,
    describeButtonAction,
} from './describeAccessory'

interface Props<Setup> {
    accessory: Accessory
    setup: Setup
}

/** What each button or time of day does, and the way to the editor. */
export function SetupSummary({
    accessory,
    setup,
}: Readonly<Props<AccessorySetup>>): ReactElement {
    const { t } = useTranslation()
    const router = useRouter()
    const edit = (button = 0): void => {
        router.push({
            pathname: '/edit-accessory',
            params: { id: accessory.id, button },
        })
    }

    return (
        <>
            {setup.kind === 'motion' && (
                <Heading>{t('accessories.editor.timesOfDay')}</Heading>
            )}
            <Panel>
                {setup.kind === 'switch' ? (
                    <ButtonRows
                        accessory={accessory}
                        setup={setup}
                        onEdit={edit}
                    />
                ) : (
                    <SlotRows slots={setup.slots} />
                )}
            </Panel>
            <AppButton
                mode="contained-tonal"
                icon="tune-variant"
                onPress={() => {
                    edit()
                }}
            >
                {t('accessories.edit')}
            </AppButton>
        </>
    )
}

function ButtonRows({
    accessory,
    setup,
    onEdit,
}: Readonly<
    Props<SwitchSetup> & { onEdit: (button: number) => void }
>): ReactElement {
    const { t } = useTranslation()
    const formats = useFormats()
    const presets = useAppSelector(selectPresets)
    const describe = (action: ButtonAction): string =>
        describeButtonAction(action, presets, formats, t)

    return (
        <>
            {buttonsOn(accessory, setup).map(({ press, hold }, index) => {
                const name = describeButton(accessory, index, t)
                return (
                    <Row
                        key={name}
                        title={name}
                        detail={describe(press)}
                        note={
                            hold.kind !== 'none' &&
                            !isEqual(hold, press) && (
                                <Muted>
                                    {t('accessories.onHold', {
                                        action: describe(hold),
                                    })}
                                </Muted>
                            )
                        }
                        leading={
                            <PresetSwatch
                                presetId={presetIdsOfButton(press)[0]}
                                icon={BUTTON_ACTION_ICONS[press.kind]}
                            />
                        }
                        onPress={() => {
                            onEdit(index)
                        }}
                    />
                )
            })}
            {accessory.sensorIds.dial !== undefined && (
                <Row
                    title={t('accessories.button.dial')}
                    detail={t('accessories.dialDims')}
                    leading={<PresetSwatch icon="rotate-right" />}
                />
            )}
        </>
    )
}

function SlotRows({
    slots,
}: Readonly<{ slots: MotionSlot[] }>): ReactElement[] {
    const { t } = useTranslation()
    const formats = useFormats()
    const presets = useAppSelector(selectPresets)

    return inTimeOrder(slots).map(({ start, presetId, minutes }) => {
        const preset = presets.find(({ id }) => id === presetId)
        return (
            <Row
                key={start}
                title={t('accessories.slotFrom', { time: formats.time(start) })}
                detail={
                    preset
                        ? t('accessories.slotDoes', {
                              name: preset.name,
                              span: formats.span(minutes * MINUTE),
                          })
                        : t('accessories.action.none')
                }
                leading={
                    <PresetSwatch
                        presetId={preset?.id}
                        icon={preset ? undefined : 'cancel'}
                    />
                }
            />
        )
    })
}

function PresetSwatch({
    presetId,
    icon,
}: Readonly<{ presetId?: string; icon?: string }>): ReactElement {
    const preset = useAppSelector((state) => selectPreset(state, presetId))
    return (
        <Swatch
            colors={swatchColors(Object.values(preset?.states ?? {}))}
            icon={icon}
        />
    )
}
