import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { useRun } from '../../hooks/useRun'
import {
    dismissReset,
    setUpAfterReset,
} from '../../store/features/bridgeChange/reset'
import { Notice } from '../controls/Notice'
import { useAsk } from '../controls/Questions'

/** Offers to set everything up again on a bridge that seems to have been reset. */
export function ResetNotice(): ReactElement {
    const { t } = useTranslation()
    const ask = useAsk()
    const run = useRun()

    async function askAndSetUp(): Promise<void> {
        const isAgreed = await ask({
            title: t('connection.reset.title'),
            text: t('connection.reset.text'),
            yes: t('connection.reset.yes'),
        })
        if (isAgreed) await run(setUpAfterReset())
    }

    return (
        <Notice
            icon="restart-alert"
            text={t('connection.reset.suspected')}
            secondAction={{
                label: t('connection.reset.no'),
                onPress: () => void run(dismissReset()),
            }}
            action={{
                label: t('connection.reset.setUp'),
                onPress: () => void askAndSetUp(),
            }}
        />
    )
}
