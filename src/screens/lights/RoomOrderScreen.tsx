import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import Animated, { LinearTransition } from 'react-native-reanimated'
import { AppIconButton } from '../../components/controls/AppIconButton'
import { Muted } from '../../components/layout/Muted'
import { Panel } from '../../components/layout/Panel'
import { Row } from '../../components/layout/Row'
import { groupIcon } from '../../components/light/icons'
import { Screen } from '../../components/screen/Screen'
import { useAppSelector } from '../../context/RuntimeProvider'
import { useRun } from '../../hooks/useRun'
import { moveRoom, selectRooms } from '../../store/features/overview/rooms'

// Reanimated skips it by itself where motion is reduced.
const SLIDE = LinearTransition.duration(180)

export function RoomOrderScreen(): ReactElement {
    const { t } = useTranslation()
    const run = useRun()
    const rooms = useAppSelector(selectRooms)

    return (
        <Screen title={t('lights.order')}>
            <Muted>{t('lights.orderHelp')}</Muted>
            <Panel>
                {rooms.map((room, index) => (
                    <Animated.View key={room.id} layout={SLIDE}>
                        <Row
                            title={room.name}
                            leading={groupIcon(room)}
                            controls={
                                <>
                                    <AppIconButton
                                        icon="arrow-up"
                                        name={t('lights.moveUp', {
                                            name: room.name,
                                        })}
                                        disabled={index === 0}
                                        onPress={() =>
                                            void run(
                                                moveRoom(room.id, index - 1),
                                            )
                                        }
                                    />
                                    <AppIconButton
                                        icon="arrow-down"
                                        name={t('lights.moveDown', {
                                            name: room.name,
                                        })}
                                        disabled={index === rooms.length - 1}
                                        onPress={() =>
                                            void run(
                                                moveRoom(room.id, index + 1),
                                            )
                                        }
                                    />
                                </>
                            }
                        />
                    </Animated.View>
                ))}
            </Panel>
        </Screen>
    )
}
