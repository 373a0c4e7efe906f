import { LOOKS } from '../../src/domain/looks'
import { groupTarget, lightTarget, type Target } from '../../src/domain/target'
import { effectTuned } from '../../src/store/effects/effectsSlice'
import { startEffect, stopEffect } from '../../src/store/effects/show'
import { removeGroup, saveGroup } from '../../src/store/groups/manage'
import { recallScene, selectOwnersScenes } from '../../src/store/home/scenes'
import { selectGroups } from '../../src/store/home/selectors'
import { selectPresets } from '../../src/store/library/selectors'
import { adjustLights, switchLights } from '../../src/store/lights/commands'
import { applyLook, applyPreset } from '../../src/store/presets/apply'
import type { Step, Trial } from './trial'

export const lightIdsOf = ({ bridge }: Trial): string[] =>
    Object.keys(bridge.lights())

export function anyTarget(trial: Trial): Target {
    const groups = selectGroups(trial.app.state()).map(({ id }) =>
        groupTarget(id),
    )
    return (
        trial.dice.pick<Target>([
            'all',
            ...groups,
            ...lightIdsOf(trial).map(lightTarget),
        ]) ?? 'all'
    )
}

/** What an owner does to lamps and groups, by every way in. */
export const LIGHT_STEPS: Record<string, Step> = {
    switchLights: (trial) =>
        trial.app.dispatch(switchLights(anyTarget(trial), trial.dice.flip())),
    dim: (trial) =>
        trial.app.dispatch(
            adjustLights(anyTarget(trial), { bri: trial.dice.between(1, 254) }),
        ),
    warm: (trial) =>
        trial.app.dispatch(
            adjustLights(anyTarget(trial), {
                ct: trial.dice.between(153, 500),
            }),
        ),
    applyPreset({ app, dice }) {
        const preset = dice.pick(selectPresets(app.state()))
        return preset && app.dispatch(applyPreset(preset.id))
    },
    applyLook(trial) {
        const look = trial.dice.pick(LOOKS)
        return look && trial.app.dispatch(applyLook(look, anyTarget(trial)))
    },
    recallScene({ app, dice }) {
        const scene = dice.pick(selectOwnersScenes(app.state()))
        return scene && app.dispatch(recallScene(scene))
    },
    addGroup(trial) {
        const { app, dice } = trial
        const draft = {
            name: `Group ${String(dice.between(1, 9999))}`,
            lightIds: dice.some(lightIdsOf(trial)),
        }
        return app.dispatch(
            saveGroup(
                dice.flip()
                    ? { ...draft, kind: 'room', roomClass: 'Other' }
                    : { ...draft, kind: 'group', roomClass: null },
            ),
        )
    },
    changeMembers(trial) {
        const group = trial.dice.pick(selectGroups(trial.app.state()))
        return (
            group &&
            trial.app.dispatch(
                saveGroup(
                    { ...group, lightIds: trial.dice.some(lightIdsOf(trial)) },
                    group.id,
                ),
            )
        )
    },
    removeGroup({ app, dice }) {
        const group = dice.pick(selectGroups(app.state()).slice(2))
        return group && app.dispatch(removeGroup(group.id))
    },
    startEffect({ app, dice }) {
        const effect = dice.flip() ? 'lava' : 'music'
        app.dispatch(
            effectTuned({
                effect,
                change: {
                    groupId: dice.pick(selectGroups(app.state()))?.id ?? null,
                },
            }),
        )
        return app.dispatch(startEffect(effect))
    },
    stopEffect: ({ app }) => app.dispatch(stopEffect()),
}

/** These need no screen. */
export const BACKGROUND_STEPS: Record<string, Step> = {
    tapWidget: ({ phone, dice }) =>
        phone.widget.tap(
            dice.pick(phone.widget.shown()?.buttons ?? [])?.key ?? 'gone',
        ),
    crossFence: ({ phone, dice }) =>
        phone.location.report(dice.flip() ? 'inside' : 'outside'),
}
