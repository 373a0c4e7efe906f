import type { InstallPlan } from '../../domain/snapshot/planInstall'
import type { Choices, Preview } from '../../domain/snapshot/preview'

/** What each section of a preview gets. */
export interface SectionProps {
    preview: Preview
    plan: InstallPlan
    choices: Choices
    onChoose: (change: Partial<Choices>) => void
}
