import { yupResolver } from '@hookform/resolvers/yup'
import { useLocalSearchParams } from 'expo-router'
import { useState, type ReactElement } from 'react'
import { useForm } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { array, object, string, type ObjectSchema } from 'yup'
import { Checklist } from '../../components/form/Checklist'
import { lightItems } from '../../components/form/choices'
import { EditorScreen } from '../../components/form/EditorScreen'
import { FieldError } from '../../components/form/FieldError'
import { bridgeNameRule, errorKey } from '../../components/form/inputRules'
import { TextField } from '../../components/form/TextField'
import { useField } from '../../components/form/useField'
import { Heading } from '../../components/layout/Heading'
import { Panel } from '../../components/layout/Panel'
import { useSaveGroup } from '../../components/light/useSaveGroup'
import { GoneScreen } from '../../components/screen/GoneScreen'
import { useAppSelector } from '../../context/RuntimeProvider'
import {
    defaultGroupKind,
    hasRoomClass,
    type GroupDraft,
    type GroupKind,
} from '../../domain/lights/group'
import { requireBridge } from '../../store/core/connection/selectors'
import { selectGroup, selectLayout } from '../../store/core/home/selectors'
import { KindField } from './KindField'
import { RoomClassField } from './RoomClassField'

const lightIdsRule = array(string().required()).required()

const schema: ObjectSchema<GroupDraft> = object({
    name: bridgeNameRule,
    kind: string<GroupKind>().required(),
    roomClass: string().nullable().defined(),
    lightIds: lightIdsRule.min(1, errorKey('noLight')),
})

// A room that another app has emptied can still be renamed.
const emptyRoomSchema: ObjectSchema<GroupDraft> = schema.shape({
    lightIds: lightIdsRule,
})

export function GroupEditorScreen(): ReactElement {
    const { t } = useTranslation()
    const saveGroup = useSaveGroup()
    const { id = null, roomFor } = useLocalSearchParams<{
        id?: string
        /** The light for which a new room is made. */
        roomFor?: string
    }>()
    const group = useAppSelector((state) => selectGroup(state, id))
    const layout = useAppSelector(selectLayout)
    const bridge = useAppSelector(requireBridge)
    const [shown] = useState(group)
    const form = useForm<GroupDraft>({
        resolver: yupResolver(
            shown?.lightIds.length === 0 ? emptyRoomSchema : schema,
        ),
        defaultValues: shown ?? {
            name: '',
            roomClass: 'Other',
            kind: roomFor ? 'room' : defaultGroupKind(bridge),
            lightIds: roomFor ? [roomFor] : [],
        },
    })
    const name = useField(form, 'name')
    const kind = useField(form, 'kind')
    const roomClass = useField(form, 'roomClass')
    const lightIds = useField(form, 'lightIds')
    const hasClass = hasRoomClass(kind.value)

    function save(values: GroupDraft): Promise<object | null> {
        const draft = hasClass ? values : { ...values, roomClass: null }
        return saveGroup(draft, shown)
    }

    if (id !== null && !(group && shown)) return <GoneScreen />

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
                    <FieldError errorCode={lightIds.errorCode} />
                    <Panel>
                        <Checklist
                            items={lightItems(layout)}
                            value={lightIds.value}
                            onChange={lightIds.onChange}
                        />
                    </Panel>
                </>
            )}
        </EditorScreen>
    )
}
