import { useRouter } from 'expo-router'
import { useState, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { ChoiceDialog } from '../../components/controls/ChoiceDialog'
import { groupChoices } from '../../components/form/choices'
import { Notice } from '../../components/controls/Notice'
import { describeTarget } from '../../components/light/describe'
import { LookTiles } from '../../components/light/LookTiles'
import { useRun } from '../../hooks/useRun'
import { useAppSelector } from '../../context/RuntimeProvider'
import type { Look, LookId } from '../../domain/presets/looks'
import { groupTarget, type Target } from '../../domain/lights/target'
import { selectIsReadOnly } from '../../store/core/connection/selectors'
import { selectLayout } from '../../store/core/home/selectors'
import { applyLook } from '../../store/features/presets/apply'

/** Applies a ready-made look to a group of the owner's choice, then offers to keep it. */
export function ReadyLooks(): ReactElement {
    const { t } = useTranslation()
    const router = useRouter()
    const run = useRun()
    const home = useAppSelector(selectLayout)
    const isReadOnly = useAppSelector(selectIsReadOnly)
    const [chosen, setChosen] = useState<Look | null>(null)
    const [applied, setApplied] = useState<{
        lookId: LookId
        groupId?: string
    } | null>(null)

    async function apply(look: Look, groupId?: string): Promise<void> {
        const result = await run(applyLook(look, targetOf(groupId)))
        setApplied(result && { lookId: look.id, groupId })
    }

    return (
        <>
            <LookTiles disabled={isReadOnly} onPress={setChosen} />
            {applied && (
                <Notice
                    icon="check"
                    text={t('presets.lookApplied', {
                        name: t(`presets.look.${applied.lookId}`),
                        target: describeTarget(
                            targetOf(applied.groupId),
                            home,
                            t,
                        ),
                    })}
                    action={{
                        label: t('presets.saveAs'),
                        onPress: () => {
                            setApplied(null)
                            router.push({
                                pathname: '/preset',
                                params: applied,
                            })
                        },
                    }}
                />
            )}
            {chosen && (
                <ChoiceDialog<string | null>
                    title={t('presets.applyTo', {
                        name: t(`presets.look.${chosen.id}`),
                    })}
                    choices={[
                        ...groupChoices(home.groups),
                        {
                            value: null,
                            label: t('action.allLights'),
                            leading: 'home-outline',
                        },
                    ]}
                    onChoose={(groupId) =>
                        void apply(chosen, groupId ?? undefined)
                    }
                    onDismiss={() => {
                        setChosen(null)
                    }}
                />
            )}
        </>
    )
}

function targetOf(groupId?: string): Target {
    return groupId === undefined ? 'all' : groupTarget(groupId)
}
