import type { ReactElement } from 'react'
import { keyOf, type Automation } from '../../domain/sync/resource'
import type { OfficialAutomation } from '../../domain/v2/officialAutomation'
import { Heading } from '../layout/Heading'
import { Panel } from '../layout/Panel'
import { ForeignRow } from './ForeignRow'
import { OfficialAutomationRow } from './OfficialAutomationRow'

interface Props {
    title: string
    official: OfficialAutomation[]
    foreign: Automation[]
}

/** What other apps and phones have scheduled, under a heading. Nothing if there is none. */
export function ForeignScheduleList({
    title,
    official,
    foreign,
}: Readonly<Props>): ReactElement | null {
    if (official.length + foreign.length === 0) return null
    return (
        <>
            <Heading>{title}</Heading>
            <Panel>
                {official.map((automation) => (
                    <OfficialAutomationRow
                        key={automation.id}
                        automation={automation}
                    />
                ))}
                {foreign.map((automation) => (
                    <ForeignRow
                        key={keyOf(automation)}
                        automation={automation}
                    />
                ))}
            </Panel>
        </>
    )
}
