import { useState, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { AppButton } from '../../components/controls/AppButton'
import { Notice } from '../../components/controls/Notice'
import { Placeholder } from '../../components/layout/Placeholder'
import { Screen } from '../../components/screen/Screen'
import { useAppDispatch } from '../../context/RuntimeProvider'
import { BackupError } from '../../domain/backup/backupError'
import { AppError } from '../../domain/common/appError'
import { useBusyRun } from '../../hooks/useRun'
import {
    importSnapshot,
    pickBackup,
    type ImportPreview,
} from '../../store/features/backup/import'
import { ImportProgress } from './ImportProgress'
import { ImportSummary } from './ImportSummary'

/** Picks a file, shows what it would change, and imports it once the owner agrees. */
export function ImportScreen(): ReactElement {
    const { t } = useTranslation()
    const [install, isInstalling] = useBusyRun()
    const [preview, setPreview] = useState<ImportPreview | null>(null)
    const [isImported, setIsImported] = useState(false)

    async function confirm({ snapshot }: ImportPreview): Promise<void> {
        setIsImported((await install(importSnapshot(snapshot))) !== null)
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
            return t(`backup.errorCode.${error.errorCode}`, {
                path: error.path,
                value: error.value,
            })
        return error instanceof AppError
            ? t(`errorCode.${error.errorCode}`)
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
                    tone="error"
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
