import { useState, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { AppButton } from '../../components/controls/AppButton'
import {
    ChoiceDialog,
    type Choice,
} from '../../components/controls/ChoiceDialog'
import { groupChoices, lightItems } from '../../components/form/choices'
import { describeTarget } from '../../components/light/describe'
import { SleepTimerDialog } from '../../components/sleepTimer/SleepTimerDialog'
import { useAppSelector } from '../../context/RuntimeProvider'
import {
    groupTarget,
    lightTarget,
    type Target,
} from '../../domain/lights/target'
import type { WidgetSlot } from '../../domain/widget/widgetSlot'
import { useDisclosure } from '../../hooks/useDisclosure'
import { selectLayout } from '../../store/core/home/selectors'

/** Asks for the lights, and then for the length, of a button that starts a sleep timer. */
export function AddSleepTimerButton({
    onAdd,
}: Readonly<{ onAdd: (slot: WidgetSlot) => void }>): ReactElement {
    const { t } = useTranslation()
    const choosing = useDisclosure()
    const layout = useAppSelector(selectLayout)
    const [target, setTarget] = useState<Target | undefined>()
    const choices: (Choice<string> & { target: Target })[] = [
        {
            value: 'all',
            label: t('action.allLights'),
            leading: 'home-outline',
            target: 'all',
        },
        ...groupChoices(layout.groups).map((choice) => ({
            ...choice,
            target: groupTarget(choice.value),
        })),
        ...lightItems(layout).map(({ id, name, detail }) => ({
            value: `light-${id}`,
            label: name,
            detail,
            leading: 'lightbulb-outline',
            target: lightTarget(id),
        })),
    ]

    return (
        <>
            <AppButton icon="timer-outline" onPress={choosing.open}>
                {t('schedules.sleep.add')}
            </AppButton>
            {choosing.isOpen && (
                <ChoiceDialog
                    title={t('schedules.sleep.title')}
                    choices={choices}
                    onChoose={(chosen) => {
                        setTarget(
                            choices.find(({ value }) => value === chosen)
                                ?.target,
                        )
                    }}
                    onDismiss={choosing.close}
                />
            )}
            {target && (
                <SleepTimerDialog
                    title={t('schedules.sleep.titleFor', {
                        name: describeTarget(target, layout, t),
                    })}
                    onChoose={(length) => {
                        onAdd({ kind: 'sleepTimer', target, ...length })
                    }}
                    onDismiss={() => {
                        setTarget(undefined)
                    }}
                />
            )}
        </>
    )
}
