import type { ReactElement } from 'react'
import { Toggle } from '../controls/Toggle'
import type { LiveLights } from '../light/useLiveLights'

export function PowerSwitch({
    name,
    live,
}: Readonly<{ name: string; live: LiveLights }>): ReactElement {
    return (
        <Toggle
            name={name}
            value={live.state.on}
            disabled={live.isReadOnly}
            onChange={live.switchTo}
        />
    )
}
