import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { ActivityIndicator } from 'react-native-paper'
import { AppButton } from '../../components/controls/AppButton'
import { Placeholder } from '../../components/layout/Placeholder'
import { useAsk } from '../../components/controls/Questions'
import { useRun } from '../../hooks/useRun'
import {
    loadSavedData,
    startAfresh,
} from '../../store/core/persistence/savedData'
import type { LoadState } from '../../store/core/persistence/storageSlice'
import { BareScreen } from './BareScreen'

/** Shown until the saved data has been read. */
export function LoadingScreen({
    load,
}: Readonly<{ load: Exclude<LoadState, 'loaded'> }>): ReactElement {
    const { t } = useTranslation()
    const run = useRun()
    const ask = useAsk()

    async function askToStartAfresh(): Promise<void> {
        const question = {
            title: t('shell.afreshTitle'),
            text: t('shell.afreshText'),
            yes: t('shell.afreshYes'),
        }
        if (await ask({ ...question, isDestructive: true }))
            await run(startAfresh())
    }

    return (
        <BareScreen>
            {load === 'loading' ? (
                <ActivityIndicator accessibilityLabel={t('common.loading')} />
            ) : (
                <Placeholder
                    icon="database-alert-outline"
                    title={t('shell.loadTitle')}
                    text={t(`shell.load.${load}`)}
                >
                    <AppButton
                        mode="contained"
                        onPress={() => void run(loadSavedData())}
                    >
                        {t('common.retry')}
                    </AppButton>
                    {load === 'damaged' && (
                        <AppButton onPress={() => void askToStartAfresh()}>
                            {t('shell.afresh')}
                        </AppButton>
                    )}
                </Placeholder>
            )}
        </BareScreen>
    )
}
