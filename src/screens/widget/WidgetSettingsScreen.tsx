import { unionBy } from 'es-toolkit'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { BatterySaverNotice } from '../../components/connection/BatterySaverNotice'
import { AppButton } from '../../components/controls/AppButton'
import { AppIconButton } from '../../components/controls/AppIconButton'
import { Heading } from '../../components/layout/Heading'
import { Muted } from '../../components/layout/Muted'
import { Panel } from '../../components/layout/Panel'
import { Row } from '../../components/layout/Row'
import { describeTarget } from '../../components/light/describe'
import { MissingNote } from '../../components/light/MissingNote'
import { Screen } from '../../components/screen/Screen'
import { useAppSelector } from '../../context/RuntimeProvider'
import { targetOfAction } from '../../domain/presets/action'
import {
    MAX_WIDGET_SLOTS,
    slotKey,
    type WidgetSlot,
} from '../../domain/widget/widgetSlot'
import { useDisclosure } from '../../hooks/useDisclosure'
import { useRun } from '../../hooks/useRun'
import type { WidgetButton } from '../../services/widget'
import { selectLayout } from '../../store/core/home/selectors'
import { saveEdit } from '../../store/core/userData/saveEdit'
import {
    selectPresets,
    selectWidgetSlots,
} from '../../store/core/userData/selectors'
import { widgetSlotsSaved } from '../../store/core/userData/userDataSlice'
import { AddSleepTimerButton } from './AddSleepTimerButton'
import { ButtonChooser } from './ButtonChooser'
import { buttonOf } from './content'
import { ButtonBadge, WidgetPreview } from './WidgetPreview'

export function WidgetSettingsScreen(): ReactElement {
    const { t } = useTranslation()
    const run = useRun()
    const adding = useDisclosure()
    const slots = useAppSelector(selectWidgetSlots)
    const presets = useAppSelector(selectPresets)
    const layout = useAppSelector(selectLayout)
    const toButton = (slot: WidgetSlot): WidgetButton =>
        buttonOf(slot, presets, layout, t)
    const buttons = slots.map(toButton)

    // Each room has looks of the same names, so a preset's button says where it acts.
    function describe(button: WidgetButton, slot?: WidgetSlot): string {
        const target = slot?.kind === 'preset' && targetOfAction(slot, presets)
        return target
            ? t('widget.appliesTo', {
                  target: describeTarget(target, layout, t),
              })
            : t(`widget.does.${button.kind}`)
    }

    function save(next: WidgetSlot[]): void {
        void run(saveEdit(widgetSlotsSaved(next)))
    }

    return (
        <Screen title={t('widget.title')}>
            <WidgetPreview buttons={buttons} />
            <BatterySaverNotice />
            <Heading>
                {t('widget.buttons', {
                    used: slots.length,
                    max: MAX_WIDGET_SLOTS,
                })}
            </Heading>
            <Panel>
                {buttons.map((button, index) => (
                    <Row
                        key={`${button.key}-${String(index)}`}
                        title={button.label}
                        detail={describe(button, slots[index])}
                        note={
                            <MissingNote
                                usedBy={{
                                    widgetSlots: slots.slice(index, index + 1),
                                }}
                            />
                        }
                        leading={<ButtonBadge button={button} />}
                        controls={
                            <AppIconButton
                                icon="close"
                                name={t('common.removeNamed', {
                                    name: button.label,
                                })}
                                onPress={() => {
                                    save(
                                        slots.filter(
                                            (_, other) => other !== index,
                                        ),
                                    )
                                }}
                            />
                        }
                    />
                ))}
            </Panel>
            {slots.length < MAX_WIDGET_SLOTS && (
                <AppButton
                    mode="contained-tonal"
                    icon="plus"
                    onPress={adding.open}
                >
                    {t('widget.add')}
                </AppButton>
            )}
            {slots.length < MAX_WIDGET_SLOTS && (
                <AddSleepTimerButton
                    onAdd={(slot) => {
                        save(unionBy(slots, [slot], slotKey))
                    }}
                />
            )}
            <Muted>{t('widget.howTo')}</Muted>
            {adding.isOpen && (
                <ButtonChooser
                    slots={slots}
                    onChoose={(slot) => {
                        save([...slots, slot])
                    }}
                    onDismiss={adding.close}
                />
            )}
        </Screen>
    )
}
