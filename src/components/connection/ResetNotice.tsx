import { useRouter } from 'expo-router'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { useRun } from '../../hooks/useRun'
import { dismissReset } from '../../store/features/bridgeChange/reset'
import { Notice } from '../controls/Notice'

/** Offers to set everything up again on a bridge that seems to have been reset. */
export function ResetNotice(): ReactElement {
    const { t } = useTranslation()
    const router = useRouter()
    const run = useRun()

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
                onPress: () => {
                    router.push('/set-up-again')
                },
            }}
        />
    )
}
