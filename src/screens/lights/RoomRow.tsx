import { without } from 'es-toolkit'
import { useRouter } from 'expo-router'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { ChoiceDialog } from '../../components/controls/ChoiceDialog'
import { groupChoices } from '../../components/form/choices'
import { Row } from '../../components/layout/Row'
import { groupIcon } from '../../components/light/icons'
import { useSaveGroup } from '../../components/light/useSaveGroup'
import { useAppSelector } from '../../context/RuntimeProvider'
import { canHaveGroup } from '../../domain/lights/group'
import { roomOfLight } from '../../domain/lights/home'
import type { LightInfo } from '../../domain/lights/light'
import { useDisclosure } from '../../hooks/useDisclosure'
import {
    requireBridge,
    selectIsReadOnly,
} from '../../store/core/connection/selectors'
import { selectLayout } from '../../store/core/home/selectors'
import { selectRooms } from '../../store/features/overview/rooms'

const NEW_ROOM = 'new'

/** A light's room, which a tap changes. A bridge that is too old for rooms has no such row. */
export function RoomRow({
    light,
}: Readonly<{ light: LightInfo }>): ReactElement | null {
    const { t } = useTranslation()
    const router = useRouter()
    const dialog = useDisclosure()
    const save = useSaveGroup()
    const rooms = useAppSelector(selectRooms)
    const room = roomOfLight(useAppSelector(selectLayout), light.id)
    const isReadOnly = useAppSelector(selectIsReadOnly)
    const bridge = useAppSelector(requireBridge)
    if (!canHaveGroup(bridge, 'room')) return null

    function choose(id: string | null): void {
        const chosen = rooms.find((each) => each.id === id)
        if (id === NEW_ROOM)
            router.push({
                pathname: '/edit-group',
                params: { roomFor: light.id },
            })
        else if (chosen && chosen !== room)
            void save(
                { ...chosen, lightIds: [...chosen.lightIds, light.id] },
                chosen,
            )
        else if (!chosen && room)
            void save(
                { ...room, lightIds: without(room.lightIds, light.id) },
                room,
            )
    }

    return (
        <>
            <Row
                title={t(room ? 'groups.kind.room' : 'light.chooseRoom')}
                detail={room?.name ?? t('light.noRoomYet')}
                leading={room ? groupIcon(room) : 'home-plus-outline'}
                disabled={isReadOnly}
                onPress={dialog.open}
            />
            {dialog.isOpen && (
                <ChoiceDialog
                    title={t('light.roomOf', { name: light.name })}
                    choices={[
                        ...groupChoices(rooms),
                        {
                            value: null,
                            label: t('lights.noRoom'),
                            leading: 'home-off-outline',
                        },
                        {
                            value: NEW_ROOM,
                            label: t('light.newRoom'),
                            leading: 'plus',
                        },
                    ]}
                    selected={room?.id ?? null}
                    onChoose={choose}
                    onDismiss={dialog.close}
                />
            )}
        </>
    )
}
