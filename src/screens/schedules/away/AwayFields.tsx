import { compact, sortBy, union } from 'es-toolkit'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import { Checklist } from '../../../components/form/Checklist'
import { FieldError } from '../../../components/form/FieldError'
import type { Field } from '../../../components/form/useField'
import { useMissingItems } from '../../../components/form/useMissingItems'
import { Heading } from '../../../components/layout/Heading'
import { Muted } from '../../../components/layout/Muted'
import { Panel } from '../../../components/layout/Panel'
import { describeAction } from '../../../components/light/describe'
import { useAppSelector } from '../../../context/RuntimeProvider'
import { lightsForAway } from '../../../domain/away/awayRooms'
import { roomsForAway } from '../../../domain/away/suggestedAway'
import { lightsWithoutRoom } from '../../../domain/lights/home'
import { endOf } from '../../../domain/schedules/end'
import { listOrder } from '../../../domain/schedules/schedule'
import { shiftDate } from '../../../domain/time/wallTime'
import { useFormats } from '../../../hooks/useFormats'
import { useScheduleName } from '../../../hooks/useScheduleName'
import {
    selectAbsentGroups,
    selectAbsentLights,
    selectLayout,
} from '../../../store/core/home/selectors'
import {
    selectPresets,
    selectSchedules,
} from '../../../store/core/userData/selectors'

interface RoomsProps {
    groupIds: Field<string[]>
    lightIds: Field<string[]>
}

/** The rooms, and under them the lights that are in none. */
export function AwayRoomsField({
    groupIds,
    lightIds,
}: Readonly<RoomsProps>): ReactElement {
    const { t } = useTranslation()
    const layout = useAppSelector(selectLayout)
    const missingGroups = useMissingItems(selectAbsentGroups, groupIds.value)
    const missingLights = useMissingItems(selectAbsentLights, lightIds.value)
    const singleIds = union(
        lightsWithoutRoom(layout).map(({ id }) => id),
        lightIds.value,
    )

    return (
        <>
            <Heading>{t('away.rooms')}</Heading>
            <Panel style={styles.list}>
                <Checklist
                    items={[...roomsForAway(layout), ...missingGroups]}
                    value={groupIds.value}
                    onChange={groupIds.onChange}
                />
                <Checklist
                    items={[
                        ...lightsForAway(singleIds, layout),
                        ...missingLights,
                    ]}
                    value={lightIds.value}
                    onChange={lightIds.onChange}
                />
            </Panel>
            <FieldError errorCode={groupIds.errorCode} />
            <Muted variant="bodySmall" style={styles.note}>
                {t('away.leftAlone')}
            </Muted>
        </>
    )
}

export function PausedAlarmsField({
    lastDay,
    value,
    onChange,
}: Readonly<Field<string[]> & { lastDay: string }>): ReactElement | null {
    const { t } = useTranslation()
    const formats = useFormats()
    const nameOf = useScheduleName()
    const layout = useAppSelector(selectLayout)
    const presets = useAppSelector(selectPresets)
    const alarms = useAppSelector(selectSchedules).filter(
        (schedule) => schedule.kind === 'alarm',
    )
    if (alarms.length === 0) return null

    const items = sortBy(alarms, [listOrder]).map((alarm) => ({
        id: alarm.id,
        name: nameOf(alarm),
        detail: compact([
            alarm.name && formats.trigger(alarm.trigger, endOf(alarm)),
            describeAction(alarm.action, presets, layout, t),
            !alarm.enabled && t('schedules.status.off'),
        ]).join(' · '),
    }))

    return (
        <>
            <Heading>{t('away.alarms')}</Heading>
            <Panel style={styles.list}>
                <Checklist items={items} value={value} onChange={onChange} />
            </Panel>
            <Muted variant="bodySmall" style={styles.note}>
                {t('away.resume', { day: formats.day(shiftDate(lastDay, 1)) })}
            </Muted>
        </>
    )
}

const styles = StyleSheet.create({
    list: { paddingVertical: 4 },
    note: { marginHorizontal: 4 },
})
