import { useTranslation } from 'react-i18next'
import { shallowEqual } from 'react-redux'
import { useAppSelector } from '../../context/RuntimeProvider'
import {
    isLit,
    type Abilities,
    type Light,
    type LightChange,
    type LightState,
} from '../../domain/lights/light'
import { combinedAbilities, combinedState } from '../../domain/lights/lightSet'
import { targetLights, type Target } from '../../domain/lights/target'
import { useRun } from '../../hooks/useRun'
import { selectIsReadOnly } from '../../store/core/connection/selectors'
import { adjustLights, switchLights } from '../../store/core/lights/commands'
import { selectRunningLightEffects } from '../../store/core/lights/lightEffects'
import { selectHomeWithFadeOuts } from '../../store/features/schedules/fadeOutsSlice'
import { describeLights } from './describe'
import { lightEffectName } from './lightEffects'
import { swatchColors } from './screenColor'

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

/**
 * The combined state and controls of a light or a group. It re-renders only when its own
 * lights change.
 */
export function useLiveLights(target: Target): LiveLights {
    const { t } = useTranslation()
    const run = useRun()
    const lights = useAppSelector(
        (state) => targetLights(target, selectHomeWithFadeOuts(state)),
        shallowEqual,
    )
    const effectNames = useAppSelector(
        (state) => selectRunningLightEffects(state, target),
        shallowEqual,
    ).map((effect) => lightEffectName(effect, t))

    return {
        lights,
        state: combinedState(lights),
        abilities: combinedAbilities(lights),
        colors: swatchColors(lights.filter(isLit).map(({ state }) => state)),
        description: [describeLights(lights, t), ...effectNames].join(' · '),
        isReadOnly: useAppSelector(selectIsReadOnly) || lights.length === 0,
        switchTo: (on) => void run(switchLights(target, on)),
        adjust: (change) => void run(adjustLights(target, change)),
    }
}
