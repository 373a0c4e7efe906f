import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { useAppSelector } from '../../context/RuntimeProvider'
import {
    selectDynamicScenes,
    selectSmartScenes,
} from '../../store/features/dynamicScenes/selectors'
import { Heading } from '../layout/Heading'
import { Panel } from '../layout/Panel'
import { sortByName } from '../light/sortByName'
import { DynamicSceneRow, SmartSceneRow } from './SceneRows'

/** The smart and dynamic scenes of a room or zone. */
export function DynamicScenes({
    groupId,
}: Readonly<{ groupId: string }>): ReactElement | null {
    const { t } = useTranslation()
    const smart = useAppSelector(selectSmartScenes).filter(
        ({ group }) => group.id === groupId,
    )
    const dynamic = useAppSelector(selectDynamicScenes).filter(
        ({ group }) => group.id === groupId,
    )
    if (smart.length + dynamic.length === 0) return null

    return (
        <>
            <Heading>{t('dynamicScenes.title')}</Heading>
            <Panel>
                {sortByName(smart).map((scene) => (
                    <SmartSceneRow key={scene.id} scene={scene} />
                ))}
                {sortByName(dynamic).map((scene) => (
                    <DynamicSceneRow key={scene.id} scene={scene} />
                ))}
            </Panel>
        </>
    )
}

/** The dynamic scenes that are playing, in any room. */
export function PlayingScenes(): ReactElement | null {
    const playing = useAppSelector(selectDynamicScenes).filter(
        ({ isPlaying }) => isPlaying,
    )
    if (playing.length === 0) return null

    return (
        <Panel>
            {playing.map((scene) => (
                <DynamicSceneRow key={scene.id} scene={scene} />
            ))}
        </Panel>
    )
}
