import { useRouter } from 'expo-router'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import {
    ChoiceDialog,
    type Choice,
} from '../../components/controls/ChoiceDialog'
import { Panel } from '../../components/layout/Panel'
import { Row } from '../../components/layout/Row'
import {
    STARTING_POINT_IDS,
    type StartingPointId,
} from '../../domain/schedules/startingPoints'

const ICONS: Record<StartingPointId, string> = {
    wakeUp: 'weather-sunset-up',
    goToSleep: 'weather-night',
    outdoor: 'outdoor-lamp',
    blank: 'alarm-plus',
}

function useStartingPoints(): {
    choices: Choice<StartingPointId>[]
    open: (start: StartingPointId) => void
} {
    const { t } = useTranslation()
    const router = useRouter()
    return {
        choices: STARTING_POINT_IDS.map((id) => ({
            value: id,
            label: t(`schedules.start.${id}.name`),
            detail: t(`schedules.start.${id}.detail`),
            leading: ICONS[id],
        })),
        open: (start) => {
            router.push({ pathname: '/alarm', params: { start } })
        },
    }
}

export function StartingPointDialog({
    onDismiss,
}: Readonly<{ onDismiss: () => void }>): ReactElement {
    const { t } = useTranslation()
    const { choices, open } = useStartingPoints()
    return (
        <ChoiceDialog
            title={t('schedules.alarm.new')}
            choices={choices}
            onChoose={open}
            onDismiss={onDismiss}
        />
    )
}

export function StartingPointList(): ReactElement {
    const { choices, open } = useStartingPoints()
    return (
        <Panel>
            {choices.map(({ value, label, detail, leading }) => (
                <Row
                    key={value}
                    title={label}
                    detail={detail}
                    leading={leading}
                    onPress={() => {
                        open(value)
                    }}
                />
            ))}
        </Panel>
    )
}
