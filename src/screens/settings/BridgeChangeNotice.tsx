import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { Notice } from '../../components/controls/Notice'
import { useAsk } from '../../components/controls/Questions'
import { useAppSelector } from '../../context/RuntimeProvider'
import { useBusyRun } from '../../hooks/useRun'
import { finishBridgeChangeNow } from '../../store/features/bridgeChange/changeBridge'
import { selectFittedBridgeChange } from '../../store/features/bridgeChange/selectors'
import { listMissing } from './listMissing'

/** Names the lights that a change of bridge waits for, and offers to go on without them. */
export function BridgeChangeNotice(): ReactElement | null {
    const { t } = useTranslation()
    const ask = useAsk()
    const [run, isBusy] = useBusyRun()
    const fitted = useAppSelector(selectFittedBridgeChange)
    if (fitted === null || fitted.droppedCount === 0) return null

    const { droppedCount, missingLights } = fitted

    async function finish(): Promise<void> {
        const isAgreed = await ask({
            title: t('backup.move.title'),
            text: t('backup.dropped', { count: droppedCount }),
            yes: t('common.continue'),
            isDestructive: true,
        })
        if (isAgreed) await run(finishBridgeChangeNow())
    }

    return (
        <Notice
            text={`${t('backup.move.waiting')}${listMissing(t, missingLights)}`}
            action={{
                label: t('backup.move.finish'),
                isBusy,
                onPress: () => void finish(),
            }}
        />
    )
}
