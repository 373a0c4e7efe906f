import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { Text, useTheme } from 'react-native-paper'
import { useAppSelector } from '../../context/RuntimeProvider'
import type { UserData } from '../../domain/userData/userData'
import { referencesThroughPresets } from '../../domain/userData/uses'
import {
    selectAbsentGroups,
    selectAbsentLights,
} from '../../store/core/home/selectors'
import { selectPresets } from '../../store/core/userData/selectors'
import { listNames } from './describe'

/** Names the lights and groups that `usedBy` refers to, but the bridge no longer lists. */
export function useMissingText(usedBy: Partial<UserData>): string | null {
    const { t } = useTranslation()
    const lights = useAppSelector(selectAbsentLights)
    const groups = useAppSelector(selectAbsentGroups)
    const presets = useAppSelector(selectPresets)
    if (lights.length + groups.length === 0) return null

    const used = referencesThroughPresets(usedBy, presets)
    const names = [
        ...groups.filter(({ id }) => used.group.has(id)),
        ...lights.filter(({ id }) => used.light.has(id)),
    ].map(({ name }) => name)
    if (names.length === 0) return null

    return t('action.missing', {
        count: names.length,
        names: listNames(names, t),
    })
}

export function MissingNote({
    usedBy,
}: Readonly<{ usedBy: Partial<UserData> }>): ReactElement | null {
    const { colors } = useTheme()
    const text = useMissingText(usedBy)
    if (text === null) return null

    return (
        <Text variant="bodyMedium" style={{ color: colors.error }}>
            {text}
        </Text>
    )
}
