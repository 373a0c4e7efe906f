import { compact, difference } from 'es-toolkit'
import type { TFunction } from 'i18next'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import type { KnownLights } from '../../domain/lights/knownLights'
import { pickLights } from '../../domain/lights/light'
import {
    groupsToCreate,
    type GroupPlan,
} from '../../domain/snapshot/planGroups'
import { Notice } from '../controls/Notice'
import { Toggle } from '../controls/Toggle'
import { Heading } from '../layout/Heading'
import { Muted } from '../layout/Muted'
import { Panel } from '../layout/Panel'
import { Row } from '../layout/Row'
import { listNames } from '../light/describe'
import { groupIcon } from '../light/icons'
import type { SectionProps } from './sectionProps'

/** With fewer places left than this, the owner is warned. */
const FEW_GROUP_SLOTS = 10

/** The groups that the bridge lacks, or has with other members. */
export function GroupsSection({
    preview,
    plan,
    choices,
    onChoose,
}: Readonly<SectionProps>): ReactElement | null {
    const { t } = useTranslation()
    const changed = plan.groups.filter(({ kind }) => kind !== 'same')
    if (changed.length === 0) return null

    const needed = groupsToCreate(changed).length
    const free = preview.destination.freeGroupSlots
    return (
        <>
            <Heading>{t('groups.title')}</Heading>
            {needed > 0 && free - needed < FEW_GROUP_SLOTS && (
                <Notice
                    tone="error"
                    text={t('backup.groups.space', { count: free, needed })}
                />
            )}
            {changed.some(({ kind }) => kind === 'differs') && (
                <Muted>{t('backup.groups.canFollow')}</Muted>
            )}
            <Panel>
                {changed.map((each) => {
                    const { group, kind, isUsed } = each
                    return (
                        <Row
                            key={group.id}
                            title={group.name}
                            detail={describe(each, plan.knownLights, t)}
                            leading={groupIcon(group)}
                            controls={
                                kind === 'notCreatable' ? undefined : (
                                    <Toggle
                                        name={t(
                                            kind === 'new'
                                                ? 'backup.groups.create'
                                                : 'backup.groups.use',
                                            { name: group.name },
                                        )}
                                        value={isUsed}
                                        onChange={(value) => {
                                            onChoose({
                                                usesGroup: {
                                                    ...choices.usesGroup,
                                                    [group.id]: value,
                                                },
                                            })
                                        }}
                                    />
                                )
                            }
                        />
                    )
                })}
            </Panel>
        </>
    )
}

function describe(
    { group, kind, onBridge, isUsed }: GroupPlan,
    lights: KnownLights,
    t: TFunction,
): string {
    const namesOf = (ids: string[]): string =>
        listNames(
            pickLights(lights, ids).map(({ name }) => name),
            t,
        )
    const lacking = difference(group.lightIds, onBridge.lightIds)
    const extra = difference(onBridge.lightIds, group.lightIds)
    const isCreated = kind === 'new' && isUsed
    const isWaiting = group.lightIds.some((id) => lights[id]?.isPending)

    return compact([
        lacking.length > 0 &&
            t('backup.groups.lacks', { names: namesOf(lacking) }),
        extra.length > 0 &&
            t('backup.groups.alsoHas', { names: namesOf(extra) }),
        kind === 'differs' && isUsed && t('backup.groups.used'),
        kind === 'notCreatable' && t('backup.groups.notCreatable'),
        kind === 'new' && !isUsed && t('backup.groups.notCreated'),
        isCreated &&
            t(
                isWaiting
                    ? 'backup.groups.createdLater'
                    : 'backup.groups.created',
            ),
        isCreated && onBridge.kind !== group.kind && t('backup.groups.plain'),
        kind !== 'differs' && !isUsed && t('backup.groups.keepsLights'),
    ]).join(' ')
}
