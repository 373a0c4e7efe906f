import { yupResolver } from '@hookform/resolvers/yup'
import { compact, union } from 'es-toolkit'
import { useState, type ReactElement } from 'react'
import { useForm } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { array, mixed, number, object, string, type ObjectSchema } from 'yup'
import { LabelledSlider } from '../../components/controls/LabelledSlider'
import { groupChoices } from '../../components/form/choices'
import { EditorScreen } from '../../components/form/EditorScreen'
import { FieldError } from '../../components/form/FieldError'
import { errorKey, nameRule } from '../../components/form/inputRules'
import { SelectField } from '../../components/form/SelectField'
import { TextField } from '../../components/form/TextField'
import { useField } from '../../components/form/useField'
import { Heading } from '../../components/layout/Heading'
import { Panel } from '../../components/layout/Panel'
import { useAppSelector } from '../../context/RuntimeProvider'
import type { Group } from '../../domain/lights/group'
import { findGroup } from '../../domain/lights/home'
import type { LightState, LightStates } from '../../domain/lights/light'
import { MAX_TRANSITION_SEC, type Preset } from '../../domain/presets/preset'
import {
    chooseGroup,
    chosenStates,
    startPresetEdit,
    type PresetEdit,
} from '../../domain/presets/presetEdit'
import { useRun } from '../../hooks/useRun'
import { selectHome } from '../../store/core/home/selectors'
import { saveEdit } from '../../store/core/userData/saveEdit'
import { presetSaved } from '../../store/core/userData/userDataSlice'
import { PresetLights } from './PresetLights'

/** A list suits the form better than a record: it would read numeric keys as array indices. */
interface LightEntry {
    id: string
    state: LightState
}

interface Values extends Pick<Preset, 'name' | 'groupId' | 'transitionSec'> {
    lights: LightEntry[]
}

const schema: ObjectSchema<Values> = object({
    name: nameRule,
    groupId: string().nullable().defined(),
    transitionSec: number().required(),
    lights: array(mixed<LightEntry>().required())
        .required()
        .min(1, errorKey('noLight')),
})

function entriesOf(states: LightStates): LightEntry[] {
    return Object.entries(states).map(([id, state]) => ({ id, state }))
}

export function PresetForm({
    title,
    draft,
}: Readonly<{ title: string; draft: Preset }>): ReactElement {
    const { t } = useTranslation()
    const run = useRun()
    const home = useAppSelector(selectHome)
    const [edit, setEdit] = useState(startPresetEdit(draft))
    const form = useForm<Values>({
        resolver: yupResolver(schema),
        defaultValues: {
            name: draft.name,
            groupId: draft.groupId,
            transitionSec: draft.transitionSec,
            lights: entriesOf(draft.states),
        },
    })
    const name = useField(form, 'name')
    const groupId = useField(form, 'groupId')
    const transition = useField(form, 'transitionSec')
    const lights = useField(form, 'lights')
    const groupOf = (id: string | null): Group | undefined =>
        findGroup(home, id)

    function change(next: PresetEdit): void {
        setEdit(next)
        groupId.onChange(next.groupId)
        lights.onChange(entriesOf(chosenStates(next)))
    }

    function save({
        lights: entries,
        ...values
    }: Values): Promise<object | null> {
        const states = Object.fromEntries(
            entries.map(({ id, state }) => [id, state]),
        )
        // The group may have gone while the editor was open.
        return run(
            saveEdit(
                presetSaved({
                    ...draft,
                    ...values,
                    groupId: groupOf(values.groupId)?.id ?? null,
                    states,
                }),
            ),
        )
    }

    return (
        <EditorScreen title={title} form={form} onSave={save}>
            <TextField {...name} label={t('common.name')} />
            <SelectField
                label={t('presets.target')}
                choices={[
                    {
                        value: null,
                        label: t('presets.chosenLights'),
                        leading: 'format-list-checks',
                    },
                    ...groupChoices(
                        union(home.groups, compact([groupOf(draft.groupId)])),
                    ),
                ]}
                value={groupId.value}
                onChange={(id) => {
                    change(chooseGroup(edit, id, home))
                }}
            />
            <Panel padded>
                <LabelledSlider
                    name={t('presets.transition')}
                    value={transition.value}
                    min={0}
                    max={MAX_TRANSITION_SEC}
                    describe={(seconds) => t('time.seconds', { seconds })}
                    onChange={transition.onChange}
                />
            </Panel>
            <Heading>{t('lights.title')}</Heading>
            <FieldError errorCode={lights.errorCode} />
            <PresetLights home={home} edit={edit} onChange={change} />
        </EditorScreen>
    )
}
