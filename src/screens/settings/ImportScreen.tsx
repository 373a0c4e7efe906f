import { useState, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { AppButton } from '../../components/controls/AppButton'
import { Notice } from '../../components/controls/Notice'
import { Placeholder } from '../../components/layout/Placeholder'
import { Screen } from '../../components/screen/Screen'
import { InstallPreview } from '../../components/snapshot/InstallPreview'
import { InstallProgress } from '../../components/snapshot/InstallProgress'
import { useAppDispatch } from '../../context/RuntimeProvider'
import { BackupError } from '../../domain/backup/backupError'
import { AppError } from '../../domain/common/appError'
import {
    pickBackup,
    type ImportPreview,
} from '../../store/features/backup/import'
import { installSnapshot } from '../../store/features/snapshot/install'
import { ImportedFile, ImportSummary } from './ImportSummary'

/** Picks a file, shows what it would change, and imports it once the owner agrees. */
export function ImportScreen(): ReactElement {
    const { t } = useTranslation()
    const [preview, setPreview] = useState<ImportPreview | null>(null)
    const [isImported, setIsImported] = useState(false)

    return (
        <Screen title={t('backup.import')}>
            {preview === null && !isImported && (
                <FileChoice onPicked={setPreview} />
            )}
            {preview !== null && !isImported && (
                <>
                    <ImportedFile preview={preview} />
                    <InstallPreview
                        preview={preview}
                        confirmLabel={t('backup.confirm')}
                        install={installSnapshot}
                        onInstalled={setIsImported}
                        onCancel={() => {
                            setPreview(null)
                        }}
                    >
                        <ImportSummary preview={preview} />
                    </InstallPreview>
                </>
            )}
            {isImported && <InstallProgress title={t('backup.doneTitle')} />}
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
