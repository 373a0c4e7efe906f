import { useRouter } from 'expo-router'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { ChoiceDialog } from '../../components/controls/ChoiceDialog'
import { useAsk } from '../../components/controls/Questions'
import { useAppSelector } from '../../context/RuntimeProvider'
import type { Preset } from '../../domain/presets/preset'
import { usesOfPreset } from '../../domain/userData/uses'
import { useRun } from '../../hooks/useRun'
import { useScheduleName } from '../../hooks/useScheduleName'
import { saveEdit } from '../../store/core/userData/saveEdit'
import { selectUserData } from '../../store/core/userData/selectors'
import { presetDeleted } from '../../store/core/userData/userDataSlice'
import { duplicatePreset } from '../../store/features/presets/drafts'
import { selectIsOwnedByOtherPhone } from '../../store/features/presets/syncItems'
import { rewriteItems } from '../../store/sync/syncBridge'

export function PresetMenu({
    preset,
    onDismiss,
}: Readonly<{ preset: Preset; onDismiss: () => void }>): ReactElement {
    const { t } = useTranslation()
    const router = useRouter()
    const run = useRun()
    const ask = useAsk()
    const nameOf = useScheduleName()
    const uses = usesOfPreset(useAppSelector(selectUserData), preset.id)

    const hasOtherOwner = useAppSelector((state) =>
        selectIsOwnedByOtherPhone(state, preset),
    )

    function consequences(): string {
        const users = [
            ...uses.schedules.map(nameOf),
            ...uses.profiles.map(({ name }) =>
                t('presets.usedByProfile', { name }),
            ),
            ...(uses.isOnWidget ? [t('presets.usedByWidget')] : []),
        ]
        if (users.length === 0) return t('common.noUndo')

        const list = users.map((user) => `• ${user}`).join('\n')
        const lines = [t('presets.deleteUsed', { list })]
        if (uses.schedules.length > 0) lines.push(t('presets.schedulesGoOff'))
        return lines.join('\n\n')
    }

    async function askAndDelete(): Promise<void> {
        const isAgreed = await ask({
            title: t('common.deleteTitle', { name: preset.name }),
            text: consequences(),
            yes: t('common.delete'),
            isDestructive: true,
        })
        if (isAgreed) await run(saveEdit(presetDeleted(preset)))
    }

    function choose(
        choice: 'edit' | 'duplicate' | 'takeBack' | 'delete',
    ): void {
        if (choice === 'edit')
            router.push({ pathname: '/preset', params: { id: preset.id } })
        else if (choice === 'duplicate') void run(duplicatePreset(preset))
        else if (choice === 'takeBack') void run(rewriteItems([preset.id]))
        else void askAndDelete()
    }

    return (
        <ChoiceDialog
            title={preset.name}
            choices={[
                {
                    value: 'edit',
                    label: t('common.edit'),
                    leading: 'pencil-outline',
                },
                {
                    value: 'duplicate',
                    label: t('presets.duplicate'),
                    leading: 'content-copy',
                },
                ...(hasOtherOwner
                    ? [
                          {
                              value: 'takeBack' as const,
                              label: t('common.takeBack'),
                              leading: 'restore',
                          },
                      ]
                    : []),
                {
                    value: 'delete',
                    label: t('common.delete'),
                    leading: 'delete-outline',
                },
            ]}
            onChoose={choose}
            onDismiss={onDismiss}
        />
    )
}
