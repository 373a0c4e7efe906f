import type { ReactElement } from 'react'
import { AppShell } from '../screens/shell/AppShell'
import { RootStack } from '../screens/shell/RootStack'

export { CrashScreen as ErrorBoundary } from '../screens/shell/CrashScreen'

export default function AppLayout(): ReactElement {
    return (
        <AppShell>
            <RootStack />
        </AppShell>
    )
}
