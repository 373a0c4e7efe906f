import { partition } from 'es-toolkit'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import type { Field } from '../../components/form/useField'
import { Muted } from '../../components/layout/Muted'
import { Notice } from '../../components/controls/Notice'
import { Segments } from '../../components/controls/Segments'
import { useAppSelector } from '../../context/RuntimeProvider'
import { canHaveGroup, type GroupKind } from '../../domain/lights/group'
import { requireBridge } from '../../store/core/connection/selectors'

const NEW_KINDS = ['group', 'room', 'zone'] as const

/** Chooses what a new group is, among the kinds that the bridge has. */
export function KindField({
    value,
    onChange,
}: Readonly<Field<GroupKind>>): ReactElement {
    const { t } = useTranslation()
    const bridge = useAppSelector(requireBridge)
    const [kinds, lacking] = partition(NEW_KINDS, (kind) =>
        canHaveGroup(bridge, kind),
    )
    if (lacking.includes('room'))
        return <Notice text={t('groups.tooOldForRooms')} />

    return (
        <>
            <Segments
                values={kinds}
                value={value === 'fixed' ? 'group' : value}
                labelOf={(kind) => t(`groups.kind.${kind}`)}
                onChange={onChange}
            />
            <Muted>
                {t(
                    value === 'room'
                        ? 'groups.aboutRoom'
                        : 'groups.aboutOthers',
                )}
            </Muted>
            {lacking.includes('zone') && (
                <Notice text={t('groups.tooOldForZones')} />
            )}
        </>
    )
}
