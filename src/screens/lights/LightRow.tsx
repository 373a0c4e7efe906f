import { useRouter } from 'expo-router'
import type { ReactElement } from 'react'
import { lightIcon } from '../../components/light/icons'
import { useLiveLights } from '../../components/light/useLiveLights'
import { lightTarget } from '../../domain/lights/target'
import { ControlRow } from './ControlRow'
import type { Edges } from './listItems'

export function LightRow({
    id,
    isFirst,
    isLast,
}: Readonly<{ id: string } & Edges>): ReactElement | null {
    const router = useRouter()
    const live = useLiveLights(lightTarget(id))
    const [light] = live.lights
    if (!light) return null

    return (
        <ControlRow
            name={light.name}
            icon={lightIcon(light)}
            live={live}
            isFirst={isFirst}
            isLast={isLast}
            onOpen={() => {
                router.push({ pathname: '/light', params: { id } })
            }}
        />
    )
}
