import { useEffect, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { Notice } from '../../components/controls/Notice'
import { Panel } from '../../components/layout/Panel'
import { Row } from '../../components/layout/Row'
import { InstallPreview } from '../../components/snapshot/InstallPreview'
import { InstallProgress } from '../../components/snapshot/InstallProgress'
import { useAppDispatch, useAppSelector } from '../../context/RuntimeProvider'
import type { Accessory } from '../../domain/accessories/accessory'
import type { Preview } from '../../domain/snapshot/preview'
import { useScheduleName } from '../../hooks/useScheduleName'
import { selectIsReadOnly } from '../../store/core/connection/selectors'
import { selectTakenOverAccessories } from '../../store/features/accessories/views'
import {
    changeBridge,
    forgetUnlessPaired,
} from '../../store/features/bridgeChange/changeBridge'
import type { LeftBehind } from '../../store/features/bridgeChange/oldBridge'
import { useBackButton } from './useBackButton'

interface Props {
    preview: Preview
    onChanged: (leftBehind: LeftBehind) => void
    onCancel: () => void
}

/** The link button of another bridge was pressed. Nothing moves until the owner confirms. */
export function BridgeChangePreview({
    preview,
    onChanged,
    onCancel,
}: Readonly<Props>): ReactElement {
    const { t } = useTranslation()
    const dispatch = useAppDispatch()
    const isOldUnreachable = useAppSelector(selectIsReadOnly)
    const takenOver = useAppSelector(selectTakenOverAccessories)
    const { id, name } = preview.destination.bridge
    useBackButton(onCancel)
    useEffect(() => () => void dispatch(forgetUnlessPaired(id)), [id, dispatch])

    return (
        <>
            <Panel>
                <Row
                    title={name}
                    detail={t('backup.move.text')}
                    leading="swap-horizontal"
                />
            </Panel>
            <InstallPreview
                preview={preview}
                confirmLabel={t('backup.move.confirm')}
                install={changeBridge}
                onInstalled={onChanged}
                onCancel={onCancel}
            >
                <Notice
                    tone={isOldUnreachable ? 'error' : 'info'}
                    text={t(
                        isOldUnreachable
                            ? 'backup.move.willStay'
                            : 'backup.move.willClear',
                    )}
                />
                <TakeoverNotice
                    accessories={takenOver}
                    outcome={
                        isOldUnreachable ? 'willNotGiveBack' : 'willGiveBack'
                    }
                />
            </InstallPreview>
        </>
    )
}

/** Follows the move, and says what stayed on the old bridge. */
export function BridgeChangeResult({
    leftBehind: { schedules, accessories, isCleared },
}: Readonly<{ leftBehind: LeftBehind }>): ReactElement {
    const { t } = useTranslation()
    const scheduleName = useScheduleName()

    return (
        <InstallProgress title={t('backup.move.doneTitle')}>
            {schedules.length > 0 ? (
                <Notice
                    tone="error"
                    text={t('backup.move.stayed', {
                        count: schedules.length,
                        names: schedules.map(scheduleName).join('\n'),
                    })}
                />
            ) : (
                <Notice
                    text={t(
                        isCleared
                            ? 'backup.move.cleared'
                            : 'backup.move.scenesStayed',
                    )}
                />
            )}
            <TakeoverNotice accessories={accessories} outcome="notGivenBack" />
        </InstallProgress>
    )
}

function TakeoverNotice({
    accessories,
    outcome,
}: Readonly<{
    accessories: Accessory[]
    outcome: 'willGiveBack' | 'willNotGiveBack' | 'notGivenBack'
}>): ReactElement | null {
    const { t } = useTranslation()
    if (accessories.length === 0) return null

    return (
        <Notice
            tone={outcome === 'willGiveBack' ? 'info' : 'error'}
            text={t(`backup.move.${outcome}`, {
                names: accessories.map(({ name }) => name).join('\n'),
            })}
        />
    )
}
