import { useLocalSearchParams, useRouter } from 'expo-router'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { RetryNotice } from '../../components/connection/RetryNotice'
import { StatusNotices } from '../../components/connection/StatusNotices'
import { AppIconButton } from '../../components/controls/AppIconButton'
import { DeleteButton } from '../../components/controls/DeleteButton'
import { Heading } from '../../components/layout/Heading'
import { groupIcon } from '../../components/light/icons'
import { LiveControls } from '../../components/light/LiveControls'
import { GoneScreen } from '../../components/screen/GoneScreen'
import { Screen } from '../../components/screen/Screen'
import { TileGrid } from '../../components/tiles/TileGrid'
import { useAppSelector } from '../../context/RuntimeProvider'
import { groupTarget } from '../../domain/lights/target'
import { selectIsReadOnly } from '../../store/core/connection/selectors'
import { removeGroup } from '../../store/core/groups/manage'
import { selectGroups } from '../../store/core/home/selectors'
import { Members } from './Members'

export function GroupScreen(): ReactElement {
    const { t } = useTranslation()
    const router = useRouter()
    const { id } = useLocalSearchParams<{ id: string }>()
    const groups = useAppSelector(selectGroups)
    const isReadOnly = useAppSelector(selectIsReadOnly)
    const group = groups.find((candidate) => candidate.id === id)
    if (!group) return <GoneScreen />

    return (
        <Screen
            title={group.name}
            actions={
                <AppIconButton
                    icon="pencil-outline"
                    name={t('groups.edit')}
                    disabled={isReadOnly}
                    onPress={() => {
                        router.push({ pathname: '/edit-group', params: { id } })
                    }}
                />
            }
        >
            <StatusNotices />
            <RetryNotice />
            <LiveControls
                name={group.name}
                icon={groupIcon(group)}
                target={groupTarget(id)}
            />
            <Heading>{t('presets.title')}</Heading>
            <TileGrid groupId={id} />
            <Members group={group} disabled={isReadOnly} />
            {group.kind !== 'fixed' && (
                <DeleteButton
                    label={t('groups.delete')}
                    question={{
                        title: t('common.deleteTitle', { name: group.name }),
                        text: t('groups.deleteText'),
                    }}
                    deletion={removeGroup(id)}
                    disabled={isReadOnly}
                />
            )}
        </Screen>
    )
}
