import { yupResolver } from '@hookform/resolvers/yup'
import type { ReactElement } from 'react'
import { useForm } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { array, mixed, number, object, string, type ObjectSchema } from 'yup'
import { groupChoices } from '../../components/form/choices'
import { EditorScreen } from '../../components/form/EditorScreen'
import { FaultText } from '../../components/form/FaultText'
import { SelectField } from '../../components/form/SelectField'
import { TextField } from '../../components/form/TextField'
import { useField } from '../../components/form/useField'
import { LabelledSlider } from '../../components/LabelledSlider'
import { Heading } from '../../components/layout/Heading'
import { Panel } from '../../components/layout/Panel'
import { useRun } from '../../components/useRun'
import { useAppSelector } from '../../context/RuntimeProvider'
import type { Group } from '../../domain/group'
import { fault, nameRule } from '../../domain/inputRules'
import { MAX_TRANSITION_SEC, type Preset } from '../../domain/preset'
import { selectHome } from '../../store/home/selectors'
import { presetSaved } from '../../store/library/librarySlice'
import { saveEdit } from '../../store/persistence/savedData'
import { chooseLamps, type LampEntry } from './lampEntries'
import { PresetLamps } from './PresetLamps'

interface Values extends Pick<Preset, 'name' | 'groupId' | 'transitionSec'> {
    lamps: LampEntry[]
}

const schema: ObjectSchema<Values> = object({
    name: nameRule,
    groupId: string().nullable().defined(),
    transitionSec: number().required(),
    lamps: array(mixed<LampEntry>().required())
        .required()
        .min(1, fault('noLight')),
})

export function PresetForm({
    title,
    draft,
}: Readonly<{ title: string; draft: Preset }>): ReactElement {
    const { t } = useTranslation()
    const run = useRun()
    const home = useAppSelector(selectHome)
    const form = useForm<Values>({
        resolver: yupResolver(schema),
        defaultValues: {
            name: draft.name,
            groupId: draft.groupId,
            transitionSec: draft.transitionSec,
            lamps: Object.entries(draft.states).map(([id, state]) => ({
                id,
                state,
            })),
        },
    })
    const name = useField(form, 'name')
    const groupId = useField(form, 'groupId')
    const transition = useField(form, 'transitionSec')
    const lamps = useField(form, 'lamps')
    const groupOf = (id: string | null): Group | undefined =>
        home.groups.find((group) => group.id === id)

    function chooseGroup(id: string | null): void {
        const group = groupOf(id)
        groupId.onChange(id)
        if (group)
            lamps.onChange(
                chooseLamps(group.lightIds, lamps.value, home.lights),
            )
    }

    function save({
        lamps: entries,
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
                    ...groupChoices(home.groups),
                ]}
                value={groupId.value}
                onChange={chooseGroup}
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
            <FaultText fault={lamps.fault} />
            <PresetLamps
                home={home}
                group={groupOf(groupId.value)}
                entries={lamps.value}
                onChange={lamps.onChange}
            />
        </EditorScreen>
    )
}
