import type { i18n, TFunction } from 'i18next'
import { describeTarget } from '../../components/light/describe'
import { swatchColors } from '../../components/light/screenColor'
import { findGroup, type Layout } from '../../domain/lights/home'
import type { Preset } from '../../domain/presets/preset'
import { slotKey, type WidgetSlot } from '../../domain/widget/widgetSlot'
import type { WidgetButton, WidgetContent } from '../../services/widget'
import { selectLayout } from '../../store/core/home/selectors'
import { selectLanguage } from '../../store/core/preferences/selectors'
import {
    selectPresets,
    selectWidgetSlots,
} from '../../store/core/userData/selectors'
import { selectWidgetRequests } from '../../store/features/widget/selectors'
import type { AppThunk } from '../../store/types'

export function widgetContent(i18n: i18n): AppThunk<WidgetContent> {
    return (_dispatch, getState, { bridge }) => {
        const state = getState()
        const t = i18n.getFixedT(selectLanguage(state))
        return {
            buttons: selectWidgetSlots(state).map((slot) =>
                buttonOf(slot, selectPresets(state), selectLayout(state), t),
            ),
            failure:
                state.widgetFailure && t(`errorCode.${state.widgetFailure}`),
            texts: { setUp: t('widget.setUp'), failed: t('widget.failed') },
            ...selectWidgetRequests(state, bridge),
        }
    }
}

export function buttonOf(
    slot: WidgetSlot,
    presets: Preset[],
    layout: Layout,
    t: TFunction,
): WidgetButton {
    const key = slotKey(slot)
    switch (slot.kind) {
        case 'allOff':
            return {
                key,
                kind: 'allOff',
                label: t('lights.allOff'),
                colors: [],
            }
        case 'sleepTimer':
            return {
                key,
                kind: 'sleepTimer',
                label: t(
                    `schedules.sleep.button.${slot.fades ? 'fade' : 'off'}`,
                    {
                        name: describeTarget(slot.target, layout, t),
                        minutes: slot.minutes,
                    },
                ),
                colors: [],
            }
        case 'preset': {
            const preset = presets.find(({ id }) => id === slot.presetId)
            return {
                key,
                kind: 'preset',
                label: preset?.name ?? '',
                colors: swatchColors(Object.values(preset?.states ?? {})),
            }
        }
        case 'group':
            return {
                key,
                kind: 'toggle',
                label: findGroup(layout, slot.groupId)?.name ?? '',
                colors: [],
            }
        case 'lights':
            return { key, kind: 'toggle', label: slot.name, colors: [] }
    }
}
