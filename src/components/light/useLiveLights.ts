import { useTranslation } from 'react-i18next'
import { shallowEqual } from 'react-redux'
import { useAppSelector } from '../../context/RuntimeProvider'
import {
    isLit,
    type Abilities,
    type Light,
    type LightChange,
    type LightState,
} from '../../domain/light'
import { combinedAbilities, combinedState } from '../../domain/lightSet'
import { swatchColors } from '../../domain/likeness'
import { targetLights, type Target } from '../../domain/target'
import { selectIsReadOnly } from '../../store/connection/selectors'
import { selectHome } from '../../store/home/selectors'
import { adjustLights, switchLights } from '../../store/lights/commands'
import { useRun } from '../useRun'
import { describeLights } from './describe'

export interface LiveLights {
    lights: Light[]
    state: LightState
    abilities: Abilities
    colors: string[]
    description: string
    isReadOnly: boolean
    switchTo: (on: boolean) => void
    adjust: (change: LightChange) => void
}

/** A lamp or a group as one thing to look at and control. It renders only when its own lamps change. */
export function useLiveLights(target: Target): LiveLights {
    const { t } = useTranslation()
    const run = useRun()
    const lights = useAppSelector(
        (state) => targetLights(target, selectHome(state)),
        shallowEqual,
    )

    return {
        lights,
        state: combinedState(lights),
        abilities: combinedAbilities(lights),
        colors: swatchColors(lights.filter(isLit).map(({ state }) => state)),
        description: describeLights(lights, t),
        isReadOnly: useAppSelector(selectIsReadOnly) || lights.length === 0,
        switchTo: (on) => void run(switchLights(target, on)),
        adjust: (change) => void run(adjustLights(target, change)),
    }
}
