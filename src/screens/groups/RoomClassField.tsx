import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { SelectField } from '../../components/form/SelectField'
import type { Field } from '../../components/form/useField'
import {
    NEWER_ROOM_ICONS,
    ROOM_ICONS,
    type RoomClass,
} from '../../components/light/icons'
import { useAppSelector } from '../../context/RuntimeProvider'
import { canHaveGroup } from '../../domain/lights/group'
import { requireBridge } from '../../store/core/connection/selectors'

export function RoomClassField(
    field: Readonly<Field<string | null>>,
): ReactElement {
    const { t } = useTranslation()
    const bridge = useAppSelector(requireBridge)
    const { Other, ...named } = ROOM_ICONS
    const icons = canHaveGroup(bridge, 'zone')
        ? { ...named, ...NEWER_ROOM_ICONS, Other }
        : ROOM_ICONS
    const choices = Object.entries(icons).map(([value, icon]) => ({
        value,
        label: t(`groups.class.${value as RoomClass}`),
        leading: icon,
    }))
    // A class chosen in another app stays on offer.
    const { value } = field
    const foreign =
        value === null || value in icons
            ? []
            : [{ value, label: value, leading: 'shape-outline' }]

    return (
        <SelectField
            {...field}
            label={t('groups.roomClass')}
            choices={[...foreign, ...choices]}
        />
    )
}
