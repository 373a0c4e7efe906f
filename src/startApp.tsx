import { registerRootComponent } from 'expo'
import { ExpoRoot } from 'expo-router'
import type { ReactElement } from 'react'
import { RuntimeProvider } from './context/RuntimeProvider'
import { createRuntime } from './createRuntime'
import type { Services } from './services/services'

/** Starts the app on these services. The phone may never ask for a screen. */
export function startApp(services: Services): void {
    const runtime = createRuntime(services)
    const routes = require.context('./app', true, /\.tsx$/)

    function Root(): ReactElement {
        return (
            <RuntimeProvider runtime={runtime}>
                <ExpoRoot context={routes} />
            </RuntimeProvider>
        )
    }

    registerRootComponent(Root)
}
