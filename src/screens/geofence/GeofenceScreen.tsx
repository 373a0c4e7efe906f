import { useRouter } from 'expo-router'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { BatterySaverNotice } from '../../components/connection/BatterySaverNotice'
import { AppIconButton } from '../../components/controls/AppIconButton'
import { Notice } from '../../components/controls/Notice'
import { Screen } from '../../components/screen/Screen'
import { useAppSelector } from '../../context/RuntimeProvider'
import { requireBridge } from '../../store/core/connection/selectors'
import { CrossingTest } from './CrossingTest'
import { GeofenceSettings } from './GeofenceSettings'
import { ProfileList } from './ProfileList'
import { RecentActivity } from './RecentActivity'

export function GeofenceScreen(): ReactElement {
    const { t } = useTranslation()
    const router = useRouter()
    const { remote } = useAppSelector(requireBridge)

    return (
        <Screen
            title={t('geofence.title')}
            actions={
                <AppIconButton
                    icon="plus"
                    name={t('geofence.profile.new')}
                    onPress={() => {
                        router.push('/profile')
                    }}
                />
            }
        >
            <GeofenceSettings />
            <BatterySaverNotice />
            {remote === null && (
                <Notice
                    icon="earth"
                    text={t('geofence.needsRemote')}
                    action={{
                        label: t('geofence.setUpRemote'),
                        onPress: () => {
                            router.push('/remote')
                        },
                    }}
                />
            )}
            <ProfileList />
            <CrossingTest />
            <RecentActivity />
        </Screen>
    )
}
