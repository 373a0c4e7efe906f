import { yupResolver } from '@hookform/resolvers/yup'
import { useLocalSearchParams } from 'expo-router'
import type { ReactElement } from 'react'
import { useForm } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { mixed, object } from 'yup'
import { Notice } from '../../components/controls/Notice'
import { useAsk } from '../../components/controls/Questions'
import { groupChoices } from '../../components/form/choices'
import { EditorScreen } from '../../components/form/EditorScreen'
import { SelectField } from '../../components/form/SelectField'
import { useField } from '../../components/form/useField'
import { Muted } from '../../components/layout/Muted'
import { GoneScreen } from '../../components/screen/GoneScreen'
import { useAppSelector } from '../../context/RuntimeProvider'
import type { AccessoryView } from '../../domain/accessories/accessoryView'
import type { AccessorySetup } from '../../domain/accessories/setup'
import { isValidSetup } from '../../domain/accessories/validSetup'
import { findGroup } from '../../domain/lights/home'
import { useRun } from '../../hooks/useRun'
import { selectLayout } from '../../store/core/home/selectors'
import { selectPresets } from '../../store/core/userData/selectors'
import { selectSetupSpace } from '../../store/features/accessories/selectors'
import {
    draftDefaultSetup,
    saveAccessorySetup,
} from '../../store/features/accessories/setups'
import { selectAccessoryView } from '../../store/features/accessories/views'
import { MotionFields } from './MotionFields'
import { SwitchFields } from './SwitchFields'
import { useLiveAccessories } from './useLiveAccessories'

export function AccessoryEditorScreen(): ReactElement {
    const { id, button } = useLocalSearchParams<{
        id: string
        button?: string
    }>()
    const view = useAppSelector((state) => selectAccessoryView(state, id))
    useLiveAccessories()
    return view?.setup ? (
        <Editor
            view={view}
            saved={view.setup}
            firstButton={Number(button ?? 0)}
        />
    ) : (
        <GoneScreen />
    )
}

interface Props {
    view: AccessoryView
    saved: AccessorySetup
    firstButton: number
}

function Editor({ view, saved, firstButton }: Readonly<Props>): ReactElement {
    const { t } = useTranslation()
    const ask = useAsk()
    const run = useRun()
    const presets = useAppSelector(selectPresets)
    const layout = useAppSelector(selectLayout)
    const { accessory } = view
    // Each time of day shows its own error, as soon as it has one.
    const schema = object({
        setup: mixed<AccessorySetup>()
            .required()
            .test((setup) => isValidSetup(setup, presets, layout)),
    })
    const form = useForm<{ setup: AccessorySetup }>({
        resolver: yupResolver(schema),
        defaultValues: { setup: saved },
    })
    const { value: setup, onChange } = useField(form, 'setup')
    const space = useAppSelector((state) => selectSetupSpace(state, setup))

    async function changeRoom(groupId: string | null): Promise<void> {
        const room = findGroup(layout, groupId)
        if (!room || groupId === setup.groupId) return
        const isAgreed = await ask({
            title: t('accessories.editor.otherRoomTitle', { room: room.name }),
            text: t('accessories.editor.otherRoomText'),
            yes: t('common.continue'),
        })
        const draft =
            isAgreed &&
            (await run(
                draftDefaultSetup(accessory, room.id, (look) =>
                    t(`presets.look.${look}`),
                ),
            ))
        if (draft) onChange(draft.value)
    }

    return (
        <EditorScreen
            title={accessory.name}
            form={form}
            onSave={(values) =>
                run(
                    saveAccessorySetup({
                        ...values.setup,
                        name: accessory.name,
                    }),
                )
            }
        >
            <SelectField
                label={t('accessories.editor.room')}
                choices={groupChoices(layout.groups)}
                value={setup.groupId}
                onChange={(groupId) => void changeRoom(groupId)}
            />
            {setup.kind === 'switch' ? (
                <SwitchFields
                    reading={view}
                    firstButton={firstButton}
                    value={setup}
                    onChange={onChange}
                />
            ) : (
                <MotionFields
                    reading={view}
                    value={setup}
                    onChange={onChange}
                />
            )}
            {space?.errorCode && (
                <Notice
                    tone="error"
                    text={t('accessories.editor.noSpace', {
                        reason: t(`errorCode.${space.errorCode}`),
                    })}
                />
            )}
            {space && (
                <Muted variant="bodySmall">
                    {t('accessories.editor.space', {
                        count: space.ruleCount,
                        free: space.freeRules,
                    })}
                </Muted>
            )}
        </EditorScreen>
    )
}
