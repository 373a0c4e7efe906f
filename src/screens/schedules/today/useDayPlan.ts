import { isEqual } from 'es-toolkit'
import { useEffect } from 'react'
import {
    useAppDispatch,
    useAppSelector,
} from '../../../context/RuntimeProvider'
import { lanesOf, type Lane } from '../../../domain/plan/lanes'
import { planDay, type PlanDay } from '../../../domain/plan/plan'
import { liesBetween, type PlanEntry } from '../../../domain/plan/planEntry'
import { MINUTE } from '../../../domain/time/time'
import { useBridgeNow } from '../../../hooks/useBridgeNow'
import { selectZone } from '../../../store/core/bridgeResources/calendar'
import { selectLayout } from '../../../store/core/home/selectors'
import {
    selectPlan,
    selectUnreadScenes,
} from '../../../store/features/plan/selectors'
import { prefetchSceneStates } from '../../../store/features/presets/sceneStates'

interface DayPlan {
    day: PlanDay
    /** Rounded down to a minute. */
    now: number
    entries: PlanEntry[]
    lanes: Lane[]
}

/** The plan for a date. The scenes of other apps' schedules are read from the bridge as it is drawn. */
export function useDayPlan(date: string): DayPlan {
    const dispatch = useAppDispatch()
    const now = useBridgeNow(MINUTE)
    const day = planDay(date, useAppSelector(selectZone))
    const layout = useAppSelector(selectLayout)
    const plan = useAppSelector((state) => selectPlan(state, now))
    const unreadScenes = useAppSelector(selectUnreadScenes, isEqual)

    useEffect(() => {
        for (const scene of unreadScenes)
            void dispatch(prefetchSceneStates(scene))
    }, [unreadScenes, dispatch])

    return {
        day,
        now,
        entries: plan.filter((entry) =>
            liesBetween(entry, day.from, day.until),
        ),
        lanes: lanesOf(plan, layout, day),
    }
}
