import { useRouter } from 'expo-router'
import { Fragment, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { RetryNotice } from '../../components/connection/RetryNotice'
import { StatusNotices } from '../../components/connection/StatusNotices'
import { AppIconButton } from '../../components/controls/AppIconButton'
import { Heading } from '../../components/layout/Heading'
import { Panel } from '../../components/layout/Panel'
import { Placeholder } from '../../components/layout/Placeholder'
import { Row } from '../../components/layout/Row'
import { groupIcon } from '../../components/light/icons'
import { Swatch } from '../../components/light/Swatch'
import { useLiveLights } from '../../components/light/useLiveLights'
import { Screen } from '../../components/screen/Screen'
import { useAppSelector } from '../../context/RuntimeProvider'
import type { Group, GroupKind } from '../../domain/lights/group'
import { groupTarget } from '../../domain/lights/target'
import { selectIsReadOnly } from '../../store/core/connection/selectors'
import { selectGroups } from '../../store/core/home/selectors'

const KINDS: GroupKind[] = ['room', 'zone', 'group', 'fixed']

export function GroupsScreen(): ReactElement {
    const { t } = useTranslation()
    const router = useRouter()
    const groups = useAppSelector(selectGroups)
    const isReadOnly = useAppSelector(selectIsReadOnly)
    const kinds = KINDS.filter((kind) =>
        groups.some((group) => group.kind === kind),
    )

    return (
        <Screen
            title={t('groups.title')}
            actions={
                <AppIconButton
                    icon="plus"
                    name={t('groups.new')}
                    disabled={isReadOnly}
                    onPress={() => {
                        router.push('/edit-group')
                    }}
                />
            }
        >
            <StatusNotices />
            <RetryNotice />
            {groups.length === 0 && (
                <Placeholder
                    icon="lightbulb-group-outline"
                    title={t('groups.emptyTitle')}
                    text={t('groups.emptyText')}
                />
            )}
            {kinds.map((kind) => (
                <Fragment key={kind}>
                    <Heading>{t(`groups.kinds.${kind}`)}</Heading>
                    <Panel>
                        {groups
                            .filter((group) => group.kind === kind)
                            .map((group) => (
                                <GroupLink key={group.id} group={group} />
                            ))}
                    </Panel>
                </Fragment>
            ))}
        </Screen>
    )
}

function GroupLink({ group }: Readonly<{ group: Group }>): ReactElement {
    const { t } = useTranslation()
    const router = useRouter()
    const { lights, colors } = useLiveLights(groupTarget(group.id))
    return (
        <Row
            title={group.name}
            detail={t('lights.count', { count: lights.length })}
            leading={<Swatch colors={colors} icon={groupIcon(group)} />}
            onPress={() => {
                router.push({ pathname: '/group', params: { id: group.id } })
            }}
        />
    )
}
