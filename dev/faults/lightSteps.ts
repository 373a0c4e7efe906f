import { LOOKS } from '../../src/domain/presets/looks'
import {
    groupTarget,
    lightTarget,
    type Target,
} from '../../src/domain/lights/target'
import { effectTuned } from '../../src/store/features/effects/effectsSlice'
import {
    startEffect,
    stopEffect,
} from '../../src/store/features/effects/session'
import { removeGroup, saveGroup } from '../../src/store/core/groups/manage'
import {
    recallScene,
    selectOtherAppsScenes,
} from '../../src/store/features/presets/scenes'
import { selectGroups } from '../../src/store/core/home/selectors'
import { selectPresets } from '../../src/store/core/userData/selectors'
import {
    adjustLights,
    switchLights,
} from '../../src/store/core/lights/commands'
import { applyLook, applyPreset } from '../../src/store/features/presets/apply'
import type { Step, Trial } from './trial'

export const lightIdsOf = ({ bridge }: Trial): string[] =>
    Object.keys(bridge.lights())

export function anyTarget(trial: Trial): Target {
    const groups = selectGroups(trial.app.state()).map(({ id }) =>
        groupTarget(id),
    )
    return (
        trial.random.pick<Target>([
            'all',
            ...groups,
            ...lightIdsOf(trial).map(lightTarget),
        ]) ?? 'all'
    )
}

/** What an owner does to lights and groups, by every way in. */
export const LIGHT_STEPS: Record<string, Step> = {
    switchLights: (trial) =>
        trial.app.dispatch(switchLights(anyTarget(trial), trial.random.flip())),
    dim: (trial) =>
        trial.app.dispatch(
            adjustLights(anyTarget(trial), {
                bri: trial.random.between(1, 254),
            }),
        ),
    warm: (trial) =>
        trial.app.dispatch(
            adjustLights(anyTarget(trial), {
                ct: trial.random.between(153, 500),
            }),
        ),
    applyPreset({ app, random }) {
        const preset = random.pick(selectPresets(app.state()))
        return preset && app.dispatch(applyPreset(preset.id))
    },
    applyLook(trial) {
        const look = trial.random.pick(LOOKS)
        return look && trial.app.dispatch(applyLook(look, anyTarget(trial)))
    },
    recallScene({ app, random }) {
        const scene = random.pick(selectOtherAppsScenes(app.state()))
        return scene && app.dispatch(recallScene(scene))
    },
    addGroup(trial) {
        const { app, random } = trial
        const draft = {
            name: `Group ${String(random.between(1, 9999))}`,
            lightIds: random.some(lightIdsOf(trial)),
        }
        return app.dispatch(
            saveGroup(
                random.flip()
                    ? { ...draft, kind: 'room', roomClass: 'Other' }
                    : { ...draft, kind: 'group', roomClass: null },
            ),
        )
    },
    changeMembers(trial) {
        const group = trial.random.pick(selectGroups(trial.app.state()))
        return (
            group &&
            trial.app.dispatch(
                saveGroup(
                    {
                        ...group,
                        lightIds: trial.random.some(lightIdsOf(trial)),
                    },
                    group.id,
                ),
            )
        )
    },
    removeGroup({ app, random }) {
        const group = random.pick(selectGroups(app.state()).slice(2))
        return group && app.dispatch(removeGroup(group.id))
    },
    startEffect({ app, random }) {
        const effect = random.flip() ? 'lava' : 'music'
        app.dispatch(
            effectTuned({
                effect,
                change: {
                    groupId: random.pick(selectGroups(app.state()))?.id ?? null,
                },
            }),
        )
        return app.dispatch(startEffect(effect))
    },
    stopEffect: ({ app }) => app.dispatch(stopEffect()),
}

/** These need no screen. */
export const BACKGROUND_STEPS: Record<string, Step> = {
    tapWidget: ({ phone, random }) =>
        phone.widget.tap(
            random.pick(phone.widget.shown()?.buttons ?? [])?.key ?? 'gone',
        ),
    crossFence: ({ phone, random }) =>
        phone.location.report(random.flip() ? 'inside' : 'outside'),
}
