import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { ActionChooser } from '../../components/form/ActionChooser'
import type { ButtonTile } from '../../components/form/ChoiceTiles'
import { describeTarget } from '../../components/light/describe'
import { useAppSelector } from '../../context/RuntimeProvider'
import type { Target } from '../../domain/lights/target'
import {
    slotKey,
    switchSlot,
    type WidgetSlot,
} from '../../domain/widget/widgetSlot'
import { showToast } from '../../hooks/toast'
import { selectLayout } from '../../store/core/home/selectors'

interface Props {
    slots: WidgetSlot[]
    onChoose: (slot: WidgetSlot) => void
    onDismiss: () => void
}

/** Offers every tile as a new button, and a switch for each room or light. */
export function ButtonChooser({
    slots,
    onChoose,
    onDismiss,
}: Readonly<Props>): ReactElement {
    const { t } = useTranslation()
    const layout = useAppSelector(selectLayout)

    function choose(slot: WidgetSlot): void {
        onDismiss()
        if (slots.map(slotKey).includes(slotKey(slot)))
            showToast('error', t('widget.alreadyThere'))
        else onChoose(slot)
    }

    function switchTile(target: Target): ButtonTile {
        const place = describeTarget(target, layout, t)
        return {
            kind: 'button',
            name: t(target === 'all' ? 'lights.off' : 'presets.chooser.toggle'),
            place,
            icon: 'power',
            onPress: () => {
                choose(switchSlot(target, place, layout))
            },
        }
    }

    return (
        <ActionChooser
            title={t('widget.add')}
            value={null}
            buttonsFor={(target) => [switchTile(target)]}
            onChoose={(presetId) => {
                choose({ kind: 'preset', presetId })
            }}
            onDismiss={onDismiss}
        />
    )
}
