import { compact } from 'es-toolkit'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { DeleteButton } from '../../components/controls/DeleteButton'
import { useAppSelector } from '../../context/RuntimeProvider'
import { accessoryNameOf } from '../../domain/accessories/setup'
import type { Group } from '../../domain/lights/group'
import { selectKnownAccessories } from '../../store/core/bridgeResources/selectors'
import { removeGroup } from '../../store/core/groups/manage'
import { selectAccessorySetups } from '../../store/core/userData/selectors'

export function DeleteGroupButton({
    group,
    disabled,
}: Readonly<{ group: Group; disabled: boolean }>): ReactElement {
    const { t } = useTranslation()
    const accessories = useAppSelector(selectKnownAccessories)
    const list = useAppSelector(selectAccessorySetups)
        .filter(({ groupId }) => groupId === group.id)
        .map((setup) =>
            t(`accessories.named.${setup.kind}`, {
                name: accessoryNameOf(setup, accessories),
            }),
        )
        .map((name) => `• ${name}`)
        .join('\n')

    return (
        <DeleteButton
            label={t('groups.delete')}
            question={{
                title: t('common.deleteTitle', { name: group.name }),
                text: compact([
                    t('groups.deleteText'),
                    list && t('accessories.stopWithRoom', { list }),
                ]).join('\n\n'),
            }}
            deletion={removeGroup(group.id)}
            disabled={disabled}
        />
    )
}
