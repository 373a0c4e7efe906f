import { useState, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { AppButton } from '../../components/AppButton'
import { Notice } from '../../components/layout/Notice'
import { Placeholder } from '../../components/layout/Placeholder'
import { Screen } from '../../components/layout/Screen'
import { useBusyRun } from '../../components/useRun'
import { useAppDispatch } from '../../context/RuntimeProvider'
import { BackupError } from '../../domain/backup/backupError'
import { ProblemError } from '../../domain/problem'
import { pickBackup, type ImportPreview } from '../../store/backup/import'
import { installBelongings } from '../../store/backup/install'
import { ImportProgress } from './ImportProgress'
import { ImportSummary } from './ImportSummary'

/** Picks a file, shows what it would change, and imports it once the owner agrees. */
export function ImportScreen(): ReactElement {
    const { t } = useTranslation()
    const [install, isInstalling] = useBusyRun()
    const [preview, setPreview] = useState<ImportPreview | null>(null)
    const [isImported, setIsImported] = useState(false)

    async function confirm({ belongings }: ImportPreview): Promise<void> {
        setIsImported((await install(installBelongings(belongings))) !== null)
    }

    return (
        <Screen title={t('backup.import')}>
            {preview === null && <FileChoice onPicked={setPreview} />}
            {preview !== null && !isImported && (
                <>
                    <ImportSummary preview={preview} />
                    <AppButton
                        mode="contained"
                        loading={isInstalling}
                        onPress={() => void confirm(preview)}
                    >
                        {t('backup.confirm')}
                    </AppButton>
                    <AppButton
                        disabled={isInstalling}
                        onPress={() => {
                            setPreview(null)
                        }}
                    >
                        {t('common.cancel')}
                    </AppButton>
                </>
            )}
            {isImported && <ImportProgress />}
        </Screen>
    )
}

function FileChoice({
    onPicked,
}: Readonly<{
    onPicked: (preview: ImportPreview | null) => void
}>): ReactElement {
    const { t } = useTranslation()
    const dispatch = useAppDispatch()
    const [isReading, setIsReading] = useState(false)
    const [refusal, setRefusal] = useState<string | null>(null)

    function explain(error: unknown): string {
        if (error instanceof BackupError)
            return t(`backup.fault.${error.fault}`, {
                place: error.place,
                value: error.value,
            })
        return error instanceof ProblemError
            ? t(`problem.${error.problem}`)
            : t('backup.unreadable')
    }

    async function pick(): Promise<void> {
        setRefusal(null)
        setIsReading(true)
        await dispatch(pickBackup()).then(onPicked, (error: unknown) => {
            setRefusal(explain(error))
        })
        setIsReading(false)
    }

    return (
        <>
            <Placeholder
                icon="file-restore-outline"
                title={t('backup.chooseTitle')}
                text={t('backup.chooseText')}
            />
            {refusal !== null && (
                <Notice
                    tone="problem"
                    text={t('backup.refused', { reason: refusal })}
                />
            )}
            <AppButton
                mode="contained"
                icon="folder-open-outline"
                loading={isReading}
                onPress={() => void pick()}
            >
                {t('backup.choose')}
            </AppButton>
        </>
    )
}
