import { partition } from 'es-toolkit'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { Notice } from '../../components/controls/Notice'
import { Heading } from '../../components/layout/Heading'
import { Panel } from '../../components/layout/Panel'
import { Row } from '../../components/layout/Row'
import { useAppSelector } from '../../context/RuntimeProvider'
import { wallTimeAt } from '../../domain/time/wallTime'
import { useFormats } from '../../hooks/useFormats'
import type { ImportPreview } from '../../store/features/backup/import'
import { importedParts, type ImportedPart } from './importedParts'

export function ImportedFile({
    preview,
}: Readonly<{ preview: ImportPreview }>): ReactElement {
    const { t } = useTranslation()
    const formats = useFormats()
    const zone = useAppSelector((state) => state.phone.zone)
    const { fileName, exportedAt, danglingCount, snapshot } = preview
    const { date, time } = wallTimeAt(exportedAt, zone)

    return (
        <>
            <Panel>
                <Row
                    title={fileName}
                    detail={t('backup.exportedAt', {
                        day: formats.day(date),
                        time: formats.time(time),
                    })}
                    leading="file-outline"
                />
            </Panel>
            {danglingCount > 0 && (
                <Notice
                    tone="error"
                    text={t('backup.dangling', { count: danglingCount })}
                />
            )}
            {snapshot.lights.length === 0 && (
                <Notice text={t('backup.lights.byNumber')} />
            )}
        </>
    )
}

/** What comes in, what it replaces, and what stays. */
export function ImportSummary({
    preview,
}: Readonly<{ preview: ImportPreview }>): ReactElement {
    const { t } = useTranslation()
    const [kept, replaced] = partition(
        importedParts(preview, t),
        ({ isKept }) => isKept,
    )

    return (
        <>
            <PartList heading={t('backup.contents')} parts={replaced} />
            <PartList heading={t('backup.kept')} parts={kept} />
        </>
    )
}

function PartList({
    heading,
    parts,
}: Readonly<{ heading: string; parts: ImportedPart[] }>): ReactElement | null {
    if (parts.length === 0) return null

    return (
        <>
            <Heading>{heading}</Heading>
            <Panel>
                {parts.map(({ title, detail, icon }) => (
                    <Row
                        key={title}
                        title={title}
                        detail={detail}
                        leading={icon}
                    />
                ))}
            </Panel>
        </>
    )
}
