import { yupResolver } from '@hookform/resolvers/yup'
import { useLocalSearchParams } from 'expo-router'
import type { ReactElement } from 'react'
import { useForm } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { array, object, string, type ObjectSchema } from 'yup'
import { Checklist } from '../../components/form/Checklist'
import { lightItems } from '../../components/form/choices'
import { EditorScreen } from '../../components/form/EditorScreen'
import { FaultText } from '../../components/form/FaultText'
import { SelectField } from '../../components/form/SelectField'
import { TextField } from '../../components/form/TextField'
import { useField, type Field } from '../../components/form/useField'
import { Heading } from '../../components/layout/Heading'
import { Muted } from '../../components/layout/Muted'
import { Panel } from '../../components/layout/Panel'
import { ROOM_ICONS, type RoomClass } from '../../components/light/icons'
import { Segments } from '../../components/Segments'
import { useRun } from '../../components/useRun'
import { useAppSelector } from '../../context/RuntimeProvider'
import {
    canHaveGroup,
    type GroupDraft,
    type GroupKind,
} from '../../domain/group'
import { bridgeNameRule, fault } from '../../domain/inputRules'
import { requireBridge } from '../../store/connection/selectors'
import { saveGroup } from '../../store/groups/manage'
import { selectGroup, selectLayout } from '../../store/home/selectors'
import { useAskToMove } from './useAskToMove'

const NEW_KINDS = ['group', 'room', 'zone'] as const
const NEW_GROUP: GroupDraft = {
    name: '',
    kind: 'group',
    roomClass: 'Other',
    lightIds: [],
}

const schema: ObjectSchema<GroupDraft> = object({
    name: bridgeNameRule,
    kind: string<GroupKind>().required(),
    roomClass: string().nullable().defined(),
    lightIds: array(string().required()).required().min(1, fault('noLight')),
})

export function GroupEditorScreen(): ReactElement {
    const { t } = useTranslation()
    const run = useRun()
    const askToMove = useAskToMove()
    const { id = null } = useLocalSearchParams<{ id?: string }>()
    const group = useAppSelector((state) => selectGroup(state, id))
    const home = useAppSelector(selectLayout)
    const form = useForm<GroupDraft>({
        resolver: yupResolver(schema),
        defaultValues: group ?? NEW_GROUP,
    })
    const name = useField(form, 'name')
    const kind = useField(form, 'kind')
    const roomClass = useField(form, 'roomClass')
    const lightIds = useField(form, 'lightIds')
    const hasClass = kind.value === 'room' || kind.value === 'zone'

    async function save(values: GroupDraft): Promise<object | null> {
        const draft = hasClass ? values : { ...values, roomClass: null }
        return (await askToMove(draft, id)) ? run(saveGroup(draft, id)) : null
    }

    return (
        <EditorScreen
            title={t(id === null ? 'groups.new' : 'groups.edit')}
            form={form}
            onSave={save}
        >
            <TextField {...name} label={t('common.name')} />
            {id === null && <KindField {...kind} />}
            {hasClass && <RoomClassField {...roomClass} />}
            {kind.value !== 'fixed' && (
                <>
                    <Heading>{t('lights.title')}</Heading>
                    <FaultText fault={lightIds.fault} />
                    <Panel>
                        <Checklist
                            items={lightItems(home)}
                            value={lightIds.value}
                            onChange={lightIds.onChange}
                        />
                    </Panel>
                </>
            )}
        </EditorScreen>
    )
}

function KindField({
    value,
    onChange,
}: Readonly<Field<GroupKind>>): ReactElement {
    const { t } = useTranslation()
    const bridge = useAppSelector(requireBridge)
    const kinds = NEW_KINDS.filter((kind) => canHaveGroup(bridge, kind))
    const lacking = NEW_KINDS.filter((kind) => !kinds.includes(kind)).map(
        (kind) => t(`groups.kinds.${kind}`),
    )

    return (
        <>
            <Segments
                values={kinds}
                value={value}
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
            {lacking.length > 0 && (
                <Muted>
                    {t('groups.tooOld', { kinds: lacking.join(', ') })}
                </Muted>
            )}
        </>
    )
}

function RoomClassField(field: Readonly<Field<string | null>>): ReactElement {
    const { t } = useTranslation()
    const choices = Object.entries(ROOM_ICONS).map(([value, icon]) => ({
        value,
        label: t(`groups.class.${value as RoomClass}`),
        leading: icon,
    }))
    // A class chosen in another app stays on offer.
    const foreign =
        field.value === null || field.value in ROOM_ICONS
            ? []
            : [
                  {
                      value: field.value,
                      label: field.value,
                      leading: 'shape-outline',
                  },
              ]
    return (
        <SelectField
            {...field}
            label={t('groups.roomClass')}
            choices={[...foreign, ...choices]}
        />
    )
}
