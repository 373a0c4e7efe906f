import type { ReactElement } from 'react'
import { View } from 'react-native'
import { sortByName } from '../../components/light/sortByName'
import { LightRow } from '../../components/lightCards/LightRow'
import { useAppSelector } from '../../context/RuntimeProvider'
import type { Group } from '../../domain/lights/group'
import { pickLights } from '../../domain/lights/light'
import { selectLayout } from '../../store/core/home/selectors'

export function GroupLights({
    group,
}: Readonly<{ group: Group }>): ReactElement {
    const layout = useAppSelector(selectLayout)
    const lights = sortByName(pickLights(layout.lights, group.lightIds))
    return (
        <View>
            {lights.map(({ id }, index) => (
                <LightRow
                    key={id}
                    id={id}
                    isFirst={index === 0}
                    isLast={index === lights.length - 1}
                />
            ))}
        </View>
    )
}
