import type { ErrorCode } from '../common/appError'
import { canFire, type BridgeResource } from '../sync/resource'
import type { SyncItem } from '../sync/syncItem'
import {
    isConflict,
    NEW_RECORD,
    statusOf,
    type SyncRecord,
    type SyncStatus,
} from '../sync/syncRecord'
import type { AccessoryReading } from './accessory'
import { setupKindOf } from './accessorySyncItem'
import {
    canSilence,
    otherAppOf,
    type OtherSetups,
    type Takeover,
} from './otherSetups'
import type { AccessorySetup } from './setup'

/** An accessory as the owner should see it. */
export interface AccessoryView extends AccessoryReading {
    /** The bridge does not list it. */
    isMissing: boolean
    canSetUp: boolean
    /** It has a set-up with a room. */
    canEdit: boolean
    setup: AccessorySetup | null
    /** Null without a set-up. */
    status: SyncStatus | null
    isBeingDeleted: boolean
    /** Who else makes it act. */
    otherUser: 'officialApp' | 'otherApp' | 'otherPhone' | null
    /** The other app's set-up cannot be silenced safely, so the owner must remove it in that app. */
    needsRelease: boolean
    canGiveBack: boolean
    /** Why the bridge holds the rules of its buttons, but not those of its dial. */
    dialErrorCode: ErrorCode | null
}

interface ViewContext {
    isMissing: boolean
    setup: AccessorySetup | undefined
    item: SyncItem | undefined
    record: SyncRecord | undefined
    held: BridgeResource[]
    others: OtherSetups
    takeover: Takeover | undefined
}

export function accessoryView(
    reading: AccessoryReading,
    context: ViewContext,
): AccessoryView {
    const {
        isMissing,
        setup = null,
        item,
        record = NEW_RECORD,
        others,
    } = context
    const status = setup && item ? setupStatus(item, record) : null
    return {
        ...reading,
        isMissing,
        setup,
        status,
        canSetUp: !isMissing && setupKindOf(reading.accessory) !== null,
        canEdit:
            setup !== null &&
            !record.isDeleting &&
            !hasFailedWith(status, 'noRoom', 'noAccessory'),
        isBeingDeleted: setup !== null && record.isDeleting,
        otherUser: otherUserOf(context, status),
        needsRelease:
            !canSilence(others) ||
            (context.takeover?.isSilenced === false &&
                hasFailedWith(status, 'accessoryInUse', 'refused')),
        canGiveBack: context.takeover !== undefined,
        dialErrorCode: record.fallback?.errorCode ?? null,
    }
}

export type NextStep =
    | 'switchOn'
    | 'release'
    | 'takeOver'
    | 'chooseRoom'
    | 'takeBack'
    | 'retry'
    | 'retryOrKeep'

/** What the owner can do about an accessory that does not yet do what they want. */
export function nextStepFor(view: AccessoryView): NextStep | null {
    const { status } = view
    const hasFailed = status?.kind === 'failed'
    if (view.isBeingDeleted) return hasFailed ? 'retryOrKeep' : null
    if (!view.canSetUp) return null
    if (view.otherUser) return view.needsRelease ? 'release' : 'takeOver'
    if (view.state.isSwitchedOff) return 'switchOn'
    if (!view.canEdit) return 'chooseRoom'
    if (status && isConflict(status)) return 'takeBack'
    return hasFailed || view.dialErrorCode ? 'retry' : null
}

// The bridge disables the rules of a deleted room, which would otherwise read as someone's edit.
function setupStatus(item: SyncItem, record: SyncRecord): SyncStatus {
    return item.errorCode && !record.isDeleting
        ? { kind: 'failed', errorCode: item.errorCode }
        : statusOf(item, record)
}

function otherUserOf(
    { others, record, held }: ViewContext,
    status: SyncStatus | null,
): AccessoryView['otherUser'] {
    // Without the event stream, only the check before a write sees the official app's set-up.
    const wasFoundInUse = hasFailedWith(status, 'accessoryInUse')
    const otherApp = otherAppOf(others) ?? (wasFoundInUse ? 'otherApp' : null)
    return otherApp ?? (!record && held.some(canFire) ? 'otherPhone' : null)
}

function hasFailedWith(
    status: SyncStatus | null,
    ...errorCodes: ErrorCode[]
): boolean {
    return status?.kind === 'failed' && errorCodes.includes(status.errorCode)
}
