import { useLocalSearchParams, useRouter } from 'expo-router'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { RetryNotice } from '../../components/connection/RetryNotice'
import { StatusNotices } from '../../components/connection/StatusNotices'
import { AppIconButton } from '../../components/controls/AppIconButton'
import { DeleteButton } from '../../components/controls/DeleteButton'
import { Heading } from '../../components/layout/Heading'
import { Panel } from '../../components/layout/Panel'
import { groupIcon } from '../../components/light/icons'
import { LiveControls } from '../../components/light/LiveControls'
import { LookTiles } from '../../components/light/LookTiles'
import { SceneRow } from '../../components/light/SceneRow'
import { selectOtherAppsScenesByName } from '../../components/light/sortedByName'
import { GoneScreen } from '../../components/screen/GoneScreen'
import { Screen } from '../../components/screen/Screen'
import { useAppSelector } from '../../context/RuntimeProvider'
import { groupTarget } from '../../domain/lights/target'
import { groupOfScene, isLeftover } from '../../domain/presets/scene'
import { useRun } from '../../hooks/useRun'
import { selectIsReadOnly } from '../../store/core/connection/selectors'
import { removeGroup } from '../../store/core/groups/manage'
import { selectGroups } from '../../store/core/home/selectors'
import { applyLook } from '../../store/features/presets/apply'
import { Members } from './Members'

export function GroupScreen(): ReactElement {
    const { t } = useTranslation()
    const router = useRouter()
    const run = useRun()
    const { id } = useLocalSearchParams<{ id: string }>()
    const groups = useAppSelector(selectGroups)
    const isReadOnly = useAppSelector(selectIsReadOnly)
    const scenes = useAppSelector(selectOtherAppsScenesByName).filter(
        (scene) => !isLeftover(scene) && groupOfScene(scene, groups)?.id === id,
    )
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
            {scenes.length > 0 && (
                <>
                    <Heading>{t('presets.scenes')}</Heading>
                    <Panel>
                        {scenes.map((scene) => (
                            <SceneRow key={scene.id} scene={scene} />
                        ))}
                    </Panel>
                </>
            )}
            <LookTiles
                disabled={isReadOnly}
                onPress={(look) => void run(applyLook(look, groupTarget(id)))}
            />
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
