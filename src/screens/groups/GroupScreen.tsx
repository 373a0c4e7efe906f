import { useLocalSearchParams, useRouter } from 'expo-router'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { RetryNotice } from '../../components/connection/RetryNotice'
import { StatusNotices } from '../../components/connection/StatusNotices'
import { AppIconButton } from '../../components/controls/AppIconButton'
import { DynamicScenes } from '../../components/dynamicScenes/DynamicScenes'
import { Heading } from '../../components/layout/Heading'
import { HeadingRow } from '../../components/layout/HeadingRow'
import { Panel } from '../../components/layout/Panel'
import { groupIcon } from '../../components/light/icons'
import { useLiveLights } from '../../components/light/useLiveLights'
import { LiveColorControls } from '../../components/lightCards/LiveColorControls'
import { PowerCard } from '../../components/lightCards/PowerCard'
import { SaveAsPresetButton } from '../../components/lightCards/SaveAsPresetButton'
import { SleepTimerPanel } from '../../components/sleepTimer/SleepTimerPanel'
import { LightEffects } from '../../components/lightEffects/LightEffects'
import { GoneScreen } from '../../components/screen/GoneScreen'
import { Screen } from '../../components/screen/Screen'
import { TileGrid } from '../../components/tiles/TileGrid'
import { useAppSelector } from '../../context/RuntimeProvider'
import { canChangeColor } from '../../domain/lights/lightSet'
import { groupTarget } from '../../domain/lights/target'
import { selectIsReadOnly } from '../../store/core/connection/selectors'
import { selectGroup } from '../../store/core/home/selectors'
import { DeleteGroupButton } from './DeleteGroupButton'
import { GroupLights } from './GroupLights'
import { Members } from './Members'

export function GroupScreen(): ReactElement {
    const { t } = useTranslation()
    const router = useRouter()
    const { id } = useLocalSearchParams<{ id: string }>()
    const group = useAppSelector((state) => selectGroup(state, id))
    const isReadOnly = useAppSelector(selectIsReadOnly)
    const target = groupTarget(id)
    const live = useLiveLights(target)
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
            <PowerCard
                name={group.name}
                icon={groupIcon(group)}
                live={live}
                hasBrightness={live.abilities.dims}
            />
            {live.lights.length > 0 && (
                <>
                    <HeadingRow title={t('presets.title')}>
                        <SaveAsPresetButton target={target} />
                    </HeadingRow>
                    <TileGrid groupId={id} />
                    <SleepTimerPanel target={target} />
                    <Heading>{t('lights.title')}</Heading>
                    <GroupLights group={group} />
                    <DynamicScenes groupId={id} />
                    <LightEffects target={target} />
                </>
            )}
            {canChangeColor(live.abilities) && (
                <>
                    <Heading>{t('groups.color')}</Heading>
                    <Panel padded>
                        <LiveColorControls live={live} />
                    </Panel>
                </>
            )}
            <Members group={group} disabled={isReadOnly} />
            {group.kind !== 'fixed' && (
                <DeleteGroupButton group={group} disabled={isReadOnly} />
            )}
        </Screen>
    )
}
