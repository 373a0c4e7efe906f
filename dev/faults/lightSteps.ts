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
import type { Step, FaultRun } from './run'

export const allLightIds = ({ bridge }: FaultRun): string[] =>
    Object.keys(bridge.lights())

export function anyTarget(run: FaultRun): Target {
    const groups = selectGroups(run.app.state()).map(({ id }) =>
        groupTarget(id),
    )
    return (
        run.random.pick<Target>([
            'all',
            ...groups,
            ...allLightIds(run).map(lightTarget),
        ]) ?? 'all'
    )
}

/** What an owner does to lights and groups, by every way in. */
export const LIGHT_STEPS: Record<string, Step> = {
    switchLights: (run) =>
        run.app.dispatch(switchLights(anyTarget(run), run.random.flip())),
    dim: (run) =>
        run.app.dispatch(
            adjustLights(anyTarget(run), {
                bri: run.random.between(1, 254),
            }),
        ),
    warm: (run) =>
        run.app.dispatch(
            adjustLights(anyTarget(run), {
                ct: run.random.between(153, 500),
            }),
        ),
    applyPreset({ app, random }) {
        const preset = random.pick(selectPresets(app.state()))
        return preset && app.dispatch(applyPreset(preset.id))
    },
    applyLook(run) {
        const look = run.random.pick(LOOKS)
        return look && run.app.dispatch(applyLook(look, anyTarget(run)))
    },
    recallScene({ app, random }) {
        const scene = random.pick(selectOtherAppsScenes(app.state()))
        return scene && app.dispatch(recallScene(scene))
    },
    addGroup(run) {
        const { app, random } = run
        const draft = {
            name: `Group ${String(random.between(1, 9999))}`,
            lightIds: random.some(allLightIds(run)),
        }
        return app.dispatch(
            saveGroup(
                random.flip()
                    ? { ...draft, kind: 'room', roomClass: 'Other' }
                    : { ...draft, kind: 'group', roomClass: null },
            ),
        )
    },
    changeMembers(run) {
        const group = run.random.pick(selectGroups(run.app.state()))
        return (
            group &&
            run.app.dispatch(
                saveGroup(
                    {
                        ...group,
                        lightIds: run.random.some(allLightIds(run)),
                    },
                    group.id,
                ),
            )
        )
    },
    async removeGroup({ app, random, editLog }) {
        const group = random.pick(selectGroups(app.state()).slice(2))
        if (!group) return
        editLog.allowChangesAround(group.id)
        await app.dispatch(removeGroup(group.id))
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
