import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { listedGroups } from '../../domain/snapshot/preview'
import { useDisclosure } from '../../hooks/useDisclosure'
import { AppButton } from '../controls/AppButton'
import { Notice } from '../controls/Notice'
import { Heading } from '../layout/Heading'
import { LightQuestion } from './LightQuestion'
import type { SectionProps } from './sectionProps'

const FOLDED_COUNT = 3

/** The lights that the bridge lacks, and what becomes of the references to them. */
export function LightsSection({
    preview,
    plan,
    choices,
    onChoose,
}: Readonly<SectionProps>): ReactElement | null {
    const { t } = useTranslation()
    const all = useDisclosure()
    const { unmatchedLights, missingLights, droppedCount } = plan
    if (unmatchedLights.length + droppedCount === 0) return null

    // A new bridge can lack dozens. A light with a question or an answer is never folded away.
    const shown = unmatchedLights.filter(
        ({ light, suggestion }, index) =>
            all.isOpen ||
            index < FOLDED_COUNT ||
            Boolean(suggestion) ||
            light.id in choices.replacements,
    )
    const canWait = preview.kind === 'bridgeChange' && missingLights.length > 0
    const changeMind = {
        label: t(
            choices.dropsMissingLights
                ? 'backup.lights.wait'
                : 'backup.lights.drop',
        ),
        onPress: () => {
            onChoose({ dropsMissingLights: !choices.dropsMissingLights })
        },
    }
    return (
        <>
            <Heading>{t('backup.lights.title')}</Heading>
            {shown.map((unmatched) => (
                <LightQuestion
                    key={unmatched.light.id}
                    unmatched={unmatched}
                    freeLights={plan.freeLights}
                    groups={listedGroups(preview.destination)}
                    onAnswer={(id) => {
                        onChoose({
                            replacements: {
                                ...choices.replacements,
                                [unmatched.light.id]: id,
                            },
                        })
                    }}
                />
            ))}
            {shown.length < unmatchedLights.length && (
                <AppButton icon="chevron-down" onPress={all.open}>
                    {t('backup.lights.showAll', {
                        total: unmatchedLights.length,
                    })}
                </AppButton>
            )}
            {canWait && !choices.dropsMissingLights && (
                <Notice
                    icon="timer-sand"
                    text={t('backup.lights.kept', {
                        count: missingLights.length,
                    })}
                    action={changeMind}
                />
            )}
            {droppedCount > 0 && (
                <Notice
                    tone="error"
                    text={t('backup.dropped', { count: droppedCount })}
                    action={canWait ? changeMind : undefined}
                />
            )}
        </>
    )
}
