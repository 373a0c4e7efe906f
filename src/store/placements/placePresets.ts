import { sumBy, union } from 'es-toolkit'
import { readSceneSpace } from '../../bridge/config'
import { canStoreScenes } from '../../bridge/scenes'
import { revisionOf, type Writer } from '../../bridge/writer'
import type { Need } from '../../domain/need'
import { trustedRevisions, UNPLACED } from '../../domain/placement'
import { ignoring } from '../../domain/problem'
import { requireBridge } from '../connection/selectors'
import { selectScenes } from '../home/scenes'
import { selectLayout } from '../home/selectors'
import { saveEdit } from '../persistence/savedData'
import type { AppThunk } from '../types'
import { itemReleased, itemsClaimed, placementNoted } from './placementsSlice'
import {
    selectFavouredPresetIds,
    selectPlacements,
    selectPresetNeeds,
    selectScheduleNeeds,
} from './selectors'

/** Presets work without scenes, so they leave this many to schedules and to other apps. */
const SPARE_SCENES = 20
/** Few scenes are larger, and reckoning with more would leave a large home no space at all. */
const SPARE_SCENE_LAMPS = 40

/** Gives each large preset a scene, as far as the bridge has space. */
export function placePresets(writer: Writer): AppThunk {
    return async (dispatch, getState) => {
        const scheduleNeeds = selectScheduleNeeds(getState())
        const needs = selectPresetNeeds(getState())
        const fitting = await dispatch(thoseThatFit(needs, writer))

        const others = needs.filter(
            (need) =>
                !fitting.has(need) &&
                need.itemId in selectPlacements(getState()),
        )
        for (const { itemId } of others)
            await dispatch(releaseItem(itemId, writer))

        // Stored first: the bridge must never hold a scene that the phone could forget.
        await dispatch(
            saveEdit(itemsClaimed([...fitting].map(({ itemId }) => itemId))),
        )

        for (const need of fitting) {
            // A new alarm does not wait for hundreds of presets. The next round goes on from here.
            if (selectScheduleNeeds(getState()) !== scheduleNeeds) return
            await dispatch(placePreset(need, writer)).catch(
                ignoring('refused', 'scenesFull', 'sceneLocked'),
            )
        }
    }
}

export function releaseItem(itemId: string, writer: Writer): AppThunk {
    return async (dispatch) => {
        dispatch(placementNoted({ itemId, ...UNPLACED }))
        await writer
            .clear(itemId)
            .then(
                () => dispatch(itemReleased(itemId)),
                ignoring('refused', 'sceneLocked'),
            )
    }
}

function thoseThatFit(
    needs: Need[],
    writer: Writer,
): AppThunk<Promise<Set<Need>>> {
    return async (_dispatch, getState, { bridge: client }) => {
        const fitting = new Set<Need>()
        const large = needs.filter(({ cues }) => cues.length > 0)
        const bridge = requireBridge(getState())
        if (large.length === 0 || !canStoreScenes(bridge)) return fitting

        const free = await readSceneSpace(
            client,
            bridge,
            selectScenes(getState()),
        )
        const ours = needs.flatMap(({ itemId }) => writer.held(itemId).scenes)
        const lampCount = Object.keys(selectLayout(getState()).lights).length
        const spareStates =
            SPARE_SCENES * Math.min(lampCount, SPARE_SCENE_LAMPS)
        const maxScenes = free.scenes + ours.length - SPARE_SCENES
        let statesLeft =
            free.lightStates +
            sumBy(ours, ({ lightIds }) => lightIds.length) -
            spareStates

        const favoured = selectFavouredPresetIds(getState()).flatMap(
            (id) => large.find(({ itemId }) => itemId === id) ?? [],
        )
        for (const need of union(favoured, large)) {
            statesLeft -= sumBy(
                need.cues,
                ({ changes }) => Object.keys(changes).length,
            )
            if (fitting.size >= maxScenes || statesLeft < 0) break
            fitting.add(need)
        }
        return fitting
    }
}

function placePreset(need: Need, writer: Writer): AppThunk {
    return async (dispatch, getState) => {
        const { itemId, digest } = need
        const [scene] = writer.held(itemId).scenes
        if (
            scene &&
            (await writer.holds(
                need,
                trustedRevisions(need, selectPlacements(getState())[itemId]),
            ))
        ) {
            dispatch(
                placementNoted({
                    itemId,
                    digest,
                    sceneId: scene.id,
                    revisions: [revisionOf(scene)],
                }),
            )
            return
        }
        dispatch(placementNoted({ itemId, ...UNPLACED }))
        dispatch(
            placementNoted({
                itemId,
                digest,
                sceneId: await writer.write(need),
            }),
        )
    }
}
