import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { listedGroups } from '../../domain/snapshot/preview'
import { Notice } from '../controls/Notice'
import { Heading } from '../layout/Heading'
import { LightQuestion } from './LightQuestion'
import type { SectionProps } from './sectionProps'

/** The lights that the bridge lacks, and what becomes of the references to them. */
export function LightsSection({
    preview,
    plan,
    choices,
    onChoose,
}: Readonly<SectionProps>): ReactElement | null {
    const { t } = useTranslation()
    const { unmatchedLights, missingLights, droppedCount } = plan
    if (unmatchedLights.length + droppedCount === 0) return null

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
            {unmatchedLights.map((unmatched) => (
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
