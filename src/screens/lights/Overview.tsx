import { useRouter } from 'expo-router'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { AppIconButton } from '../../components/controls/AppIconButton'
import { HeadingRow } from '../../components/layout/HeadingRow'
import { PinnedTiles } from '../../components/tiles/PinnedTiles'
import { useAppSelector } from '../../context/RuntimeProvider'
import { selectRooms } from '../../store/features/overview/rooms'
import { selectInvitesWakeUp } from '../../store/features/overview/schedules'
import { SummaryCard } from './SummaryCard'
import { WakeUpCard } from './WakeUpCard'

/** All that stands above the rooms on the Lights tab. */
export function Overview({
    onSearch,
}: Readonly<{ onSearch: () => void }>): ReactElement {
    const { t } = useTranslation()
    const router = useRouter()
    const roomCount = useAppSelector(selectRooms).length
    const invitesWakeUp = useAppSelector(selectInvitesWakeUp)

    return (
        <>
            <SummaryCard />
            {invitesWakeUp && <WakeUpCard />}
            <PinnedTiles />
            <HeadingRow
                title={t(
                    roomCount > 0 ? 'lights.yourRooms' : 'lights.yourLights',
                )}
            >
                <AppIconButton
                    icon="magnify"
                    name={t('lights.search')}
                    onPress={onSearch}
                />
                {roomCount > 1 && (
                    <AppIconButton
                        icon="swap-vertical"
                        name={t('lights.order')}
                        onPress={() => {
                            router.push('/room-order')
                        }}
                    />
                )}
            </HeadingRow>
        </>
    )
}
