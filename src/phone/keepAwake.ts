import { noop } from 'es-toolkit'
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake'

import type { KeepAwake } from '../services/keepAwake'

const TAG = 'effect'

// Android rejects both calls when there is no activity, and so no screen to keep on.
export const keepAwake: KeepAwake = {
    hold: () => activateKeepAwakeAsync(TAG).catch(noop),
    release: () => deactivateKeepAwake(TAG).catch(noop),
}
