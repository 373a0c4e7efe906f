import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { AppButton } from '../../components/AppButton'
import { AppIconButton } from '../../components/AppIconButton'
import { ChoiceDialog } from '../../components/ChoiceDialog'
import { Heading } from '../../components/layout/Heading'
import { Muted } from '../../components/layout/Muted'
import { Panel } from '../../components/layout/Panel'
import { Row } from '../../components/layout/Row'
import { Screen } from '../../components/layout/Screen'
import { useDisclosure } from '../../components/useDisclosure'
import { useRun } from '../../components/useRun'
import { useAppSelector } from '../../context/RuntimeProvider'
import {
    MAX_WIDGET_SLOTS,
    slotKey,
    type WidgetSlot,
} from '../../domain/widgetSlot'
import type { WidgetButton } from '../../services/widget'
import { selectGroups } from '../../store/home/selectors'
import { widgetSlotsSaved } from '../../store/library/librarySlice'
import { selectPresets, selectWidgetSlots } from '../../store/library/selectors'
import { saveEdit } from '../../store/persistence/savedData'
import { buttonOf } from '../../store/widget/content'
import { ButtonBadge, WidgetPreview } from './WidgetPreview'

export function WidgetSettingsScreen(): ReactElement {
    const { t } = useTranslation()
    const run = useRun()
    const adding = useDisclosure()
    const slots = useAppSelector(selectWidgetSlots)
    const presets = useAppSelector(selectPresets)
    const groups = useAppSelector(selectGroups)
    const toButton = (slot: WidgetSlot): WidgetButton =>
        buttonOf(slot, presets, groups, t)
    const buttons = slots.map(toButton)

    const possible: WidgetSlot[] = [
        { kind: 'allOff' },
        ...presets.map(({ id }): WidgetSlot => ({
            kind: 'preset',
            presetId: id,
        })),
        ...groups.map(({ id }): WidgetSlot => ({ kind: 'group', groupId: id })),
    ]
    const unused = possible.filter(
        (slot) => !slots.map(slotKey).includes(slotKey(slot)),
    )

    function save(next: WidgetSlot[]): void {
        void run(saveEdit(widgetSlotsSaved(next)))
    }

    return (
        <Screen title={t('widget.title')}>
            <WidgetPreview buttons={buttons} />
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
                        detail={t(`widget.does.${button.kind}`)}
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
                    disabled={unused.length === 0}
                    onPress={adding.open}
                >
                    {t('widget.add')}
                </AppButton>
            )}
            <Muted>{t('widget.howTo')}</Muted>
            {adding.isOpen && (
                <ChoiceDialog
                    title={t('widget.add')}
                    choices={unused.map(toButton).map((button) => ({
                        value: button.key,
                        label: button.label,
                        detail: t(`widget.does.${button.kind}`),
                        leading: <ButtonBadge button={button} />,
                    }))}
                    onChoose={(key) => {
                        save([
                            ...slots,
                            ...unused.filter((slot) => slotKey(slot) === key),
                        ])
                    }}
                    onDismiss={adding.close}
                />
            )}
        </Screen>
    )
}
