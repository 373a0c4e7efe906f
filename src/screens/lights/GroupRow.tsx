import { useRouter } from 'expo-router'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { AppIconButton } from '../../components/controls/AppIconButton'
import { groupIcon } from '../../components/light/icons'
import { useLiveLights } from '../../components/light/useLiveLights'
import { useAppDispatch } from '../../context/RuntimeProvider'
import type { Group } from '../../domain/lights/group'
import { groupTarget } from '../../domain/lights/target'
import { roomFolded } from '../../store/core/preferences/preferencesSlice'
import { ControlRow } from './ControlRow'
import type { Edges } from './listItems'

interface Props extends Edges {
    group: Group
    /** Null for a group whose lights are never listed under it. */
    isCollapsed: boolean | null
}

export function GroupRow({
    group,
    isCollapsed,
    isFirst,
    isLast,
}: Readonly<Props>): ReactElement {
    const { t } = useTranslation()
    const router = useRouter()
    const dispatch = useAppDispatch()
    const { id, name } = group
    const live = useLiveLights(groupTarget(id))

    const expander =
        isCollapsed === null ? undefined : (
            <AppIconButton
                icon={isCollapsed ? 'chevron-down' : 'chevron-up'}
                name={t(isCollapsed ? 'lights.expand' : 'lights.collapse', {
                    name,
                })}

                onPress={() =>
                    dispatch(roomFolded({ id, isCollapsed: !isCollapsed }))
                }
            />
        )

    return (
        <ControlRow
            name={name}
            icon={groupIcon(group)}
            live={live}
            isGroup
            expander={expander}
            isFirst={isFirst}
            isLast={isLast}
            onOpen={() => {
                router.push({ pathname: '/group', params: { id } })
            }}
        />
    )
}
