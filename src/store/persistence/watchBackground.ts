import { ignoreProblems } from '../../domain/problem'
import type { Watcher } from '../watcher'

/** Stores at once when the app is left: it may be ended without another word. */
export const watchBackground: Watcher = ({ services, persistence }) => [
    services.lifecycle.onForegroundChange((isInForeground) => {
        if (!isInForeground)
            void services.transport
                .finishInBackground(persistence.flush)
                .catch(ignoreProblems)
    }),
]
