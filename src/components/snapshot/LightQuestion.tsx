import { compact } from 'es-toolkit'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { Icon } from 'react-native-paper'
import type { Group } from '../../domain/lights/group'
import type { LightIdentity } from '../../domain/lights/light'
import type { UnmatchedLight } from '../../domain/snapshot/planLights'
import { useDisclosure } from '../../hooks/useDisclosure'
import { ChoiceDialog } from '../controls/ChoiceDialog'
import { Notice } from '../controls/Notice'
import { Panel } from '../layout/Panel'
import { Row } from '../layout/Row'

interface Props {
    unmatched: UnmatchedLight
    freeLights: LightIdentity[]
    /** The bridge's, to tell in which room a light is. */
    groups: Group[]
    onAnswer: (replacementId: string | null) => void
}

/** Asks which light, if any, takes the place of one that the bridge lacks. */
export function LightQuestion({
    unmatched: { light, suggestion, replacement },
    freeLights,
    groups,
    onAnswer,
}: Readonly<Props>): ReactElement {
    const { t } = useTranslation()
    const dialog = useDisclosure()
    const { name } = light
    const roomOf = ({ id }: LightIdentity): string | undefined =>
        groups.find(
            ({ kind, lightIds }) => kind === 'room' && lightIds.includes(id),
        )?.name

    if (suggestion) {
        const room = roomOf(suggestion)
        return (
            <Notice
                icon="lightbulb-question-outline"
                text={
                    room === undefined
                        ? t('backup.lights.sameName', { name })
                        : t('backup.lights.sameNameIn', { name, room })
                }
                secondAction={{
                    label: t('backup.lights.no'),
                    onPress: () => {
                        onAnswer(null)
                    },
                }}
                action={{
                    label: t('backup.lights.yes'),
                    onPress: () => {
                        onAnswer(suggestion.id)
                    },
                }}
            />
        )
    }

    const candidates = compact([replacement, ...freeLights])
    const hasChoice = candidates.length > 0
    return (
        <Panel>
            <Row
                title={name}
                detail={
                    replacement
                        ? t('backup.lights.replacedBy', {
                              name: replacement.name,
                          })
                        : t('backup.lights.noReplacement')
                }
                leading={
                    replacement ? 'swap-horizontal' : 'lightbulb-off-outline'
                }
                trailing={hasChoice && <Icon source="menu-down" size={24} />}
                onPress={hasChoice ? dialog.open : undefined}
            />
            {dialog.isOpen && (
                <ChoiceDialog
                    title={t('backup.lights.choose', { name })}
                    choices={[
                        {
                            value: null,
                            label: t('backup.lights.noReplacement'),
                        },
                        ...candidates.map((each) => ({
                            value: each.id,
                            label: each.name,
                            detail: roomOf(each),
                        })),
                    ]}
                    selected={replacement?.id ?? null}
                    onChoose={onAnswer}
                    onDismiss={dialog.close}
                />
            )}
        </Panel>
    )
}
