import { useRouter } from 'expo-router'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { useAppSelector } from '../../context/RuntimeProvider'
import { hasSameLights } from '../../domain/lights/group'
import { groupOfScene } from '../../domain/presets/scene'
import type { Scene } from '../../domain/sync/resource'
import { useDisclosure } from '../../hooks/useDisclosure'
import { useRun } from '../../hooks/useRun'
import { selectIsReadOnly } from '../../store/core/connection/selectors'
import { selectLayout } from '../../store/core/home/selectors'
import { recallScene } from '../../store/features/presets/scenes'
import { AppIconButton } from '../controls/AppIconButton'
import { ChoiceDialog } from '../controls/ChoiceDialog'
import { Row } from '../layout/Row'
import { describeTarget } from './describe'
import { Swatch } from './Swatch'

/** One of the scenes that the owner made in another app. */
export function SceneRow({ scene }: Readonly<{ scene: Scene }>): ReactElement {
    const { t } = useTranslation()
    const router = useRouter()
    const run = useRun()
    const menu = useDisclosure()
    const layout = useAppSelector(selectLayout)
    const isReadOnly = useAppSelector(selectIsReadOnly)
    const { lightIds } = scene
    const group = groupOfScene(scene, layout.groups)
    const fillsGroup = group && hasSameLights(group.lightIds, lightIds)

    return (
        <>
            <Row
                title={scene.name}
                detail={
                    fillsGroup
                        ? undefined
                        : describeTarget({ lightIds, groupIds: [] }, layout, t)
                }
                leading={<Swatch colors={[]} icon="image-outline" />}
                disabled={isReadOnly}
                controls={
                    <AppIconButton
                        icon="dots-vertical"
                        name={t('common.moreFor', {
                            name: scene.name,
                        })}
                        disabled={isReadOnly}
                        onPress={menu.open}
                    />
                }
                onPress={() => void run(recallScene(scene))}
                onLongPress={menu.open}
            />
            {menu.isOpen && (
                <ChoiceDialog
                    title={scene.name}
                    choices={[
                        {
                            value: 'save',
                            label: t('presets.saveAs'),
                            leading: 'palette-outline',
                        },
                    ]}
                    onChoose={() => {
                        router.push({
                            pathname: '/preset',
                            params: { sceneId: scene.id },
                        })
                    }}
                    onDismiss={menu.close}
                />
            )}
        </>
    )
}
