import type { PatchCommand } from '../commands/command'
import type { BridgeRequest } from '../http/exchange'
import type { V2Client } from './client'
import { writeEffect, writeGradient, writePower } from './lights'
import { putRequest } from './wire'

export function patchRequestOf(
    { patch, expected }: PatchCommand,
    known: V2Client['known'],
): BridgeRequest {
    const put = (type: string, body: object): BridgeRequest =>
        putRequest(type, patch.id, body)

    switch (patch.type) {
        case 'light':
            return put('light', {
                ...writePower(Object.values(expected)[0] ?? {}),
                ...('effect' in patch
                    ? writeEffect(patch.effect, known.get(patch.id) ?? {})
                    : writeGradient(patch.gradient)),
            })
        case 'scene':
            if ('speed' in patch) return put('scene', { speed: patch.speed })
            return put('scene', {
                recall: {
                    action: patch.isPlaying ? 'dynamic_palette' : 'static',
                },
            })
        case 'smartScene':
            return put('smart_scene', {
                recall: { action: patch.isActive ? 'activate' : 'deactivate' },
            })
        case 'behavior':
            return put('behavior_instance', { enabled: patch.enabled })
    }
}
