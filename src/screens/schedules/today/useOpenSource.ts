import { useRouter } from 'expo-router'
import type { PlanSource } from '../../../domain/plan/planEntry'

/** Opens the editor of what made an entry. What others made is listed under Schedules. */
export function useOpenSource(): (source: PlanSource) => void {
    const router = useRouter()

    return (source) => {
        if (source.kind === 'schedule')
            router.push({
                pathname: `/${source.schedule.kind}`,
                params: { id: source.id },
            })
        else if (source.kind === 'away') router.push('/away')
        else router.dismissTo('/schedules')
    }
}
