import {
    useEffect,
    useRef,
    useState,
    type ReactElement,
    type ReactNode,
} from 'react'
import { useTranslation } from 'react-i18next'
import { useAppDispatch } from '../../context/RuntimeProvider'
import { ignoreAppErrors } from '../../domain/common/appError'
import { planInstall } from '../../domain/snapshot/planInstall'
import {
    NO_CHOICES,
    type Choices,
    type Preview,
} from '../../domain/snapshot/preview'
import { useBusyRun } from '../../hooks/useRun'
import { readPreviewAgain } from '../../store/features/snapshot/preview'
import type { AppThunk } from '../../store/types'
import { AppButton } from '../controls/AppButton'
import { GroupsSection } from './GroupsSection'
import { LightsSection } from './LightsSection'
import { SchedulesSection } from './SchedulesSection'
import type { SectionProps } from './sectionProps'

interface Props<Result> {
    preview: Preview
    confirmLabel: string
    /** Resolves to null or false if it was cancelled in time. */
    install: (
        preview: Preview,
        choices: Choices,
        signal: AbortSignal,
    ) => AppThunk<Promise<Result | null | false>>
    /** Also called after `onCancel`, if that came too late. */
    onInstalled: (result: Result) => void
    onCancel: () => void
    /** Shown above the buttons. */
    children?: ReactNode
}

/** Shows what an import or a change of bridge will do, takes the owner's choices, and carries it out. */
export function InstallPreview<Result>({
    preview: firstPreview,
    confirmLabel,
    install,
    onInstalled,
    onCancel,
    children,
}: Readonly<Props<Result>>): ReactElement {
    const { t } = useTranslation()
    const dispatch = useAppDispatch()
    const [run, isBusy] = useBusyRun()
    const [preview, setPreview] = useState(firstPreview)
    const [choices, setChoices] = useState(NO_CHOICES)
    const installing = useRef<AbortController>(null)

    // Leaving in any way cancels.
    useEffect(() => () => installing.current?.abort(), [])

    async function confirm(): Promise<void> {
        installing.current = new AbortController()
        const result = await run(
            install(preview, choices, installing.current.signal),
        )
        if (result === null)
            await dispatch(readPreviewAgain(preview)).then(
                setPreview,
                ignoreAppErrors,
            )
        else if (result.value) onInstalled(result.value)
    }

    const section: SectionProps = {
        preview,
        plan: planInstall(preview, choices),
        choices,
        onChoose: (change) => {
            setChoices({ ...choices, ...change })
        },
    }
    return (
        <>
            <LightsSection {...section} />
            <GroupsSection {...section} />
            <SchedulesSection {...section} />
            {children}
            <AppButton
                mode="contained"
                loading={isBusy}
                onPress={() => void confirm()}
            >
                {confirmLabel}
            </AppButton>
            <AppButton onPress={onCancel}>{t('common.cancel')}</AppButton>
        </>
    )
}
