import { yupResolver } from '@hookform/resolvers/yup'
import { useState, type ReactElement } from 'react'
import { useForm } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { AwayNotice } from '../../../components/away/AwayNotice'
import { Notice } from '../../../components/controls/Notice'
import { EditorScreen } from '../../../components/form/EditorScreen'
import { PickerField } from '../../../components/form/PickerField'
import { useField } from '../../../components/form/useField'
import { Muted } from '../../../components/layout/Muted'
import { Panel } from '../../../components/layout/Panel'
import { Screen } from '../../../components/screen/Screen'
import { useAppSelector, useServices } from '../../../context/RuntimeProvider'
import { GAP, GUTTER } from '../../../context/theme'
import { bedtimeOn, type Away } from '../../../domain/away/away'
import { isBedtimeTooEarly } from '../../../domain/away/awayEvening'
import { awayRooms } from '../../../domain/away/awayRooms'
import { suggestedAway } from '../../../domain/away/suggestedAway'
import { useLeave } from '../../../hooks/useLeave'
import { useRun } from '../../../hooks/useRun'
import { useToday } from '../../../hooks/useToday'
import { selectCalendar } from '../../../store/core/bridgeResources/calendar'
import { selectLayout } from '../../../store/core/home/selectors'
import {
    selectAway,
    selectPresets,
    selectSchedules,
} from '../../../store/core/userData/selectors'
import { saveAway } from '../../../store/features/away/manage'
import { selectScheduleContext } from '../../../store/features/schedules/entries'
import { HomeTimeNote } from '../HomeTimeNote'
import { SunNotice } from '../SunNotice'
import { ZoneNotice } from '../ZoneNotice'
import { AwayRoomsField, PausedAlarmsField } from './AwayFields'
import { awayFormSchema, awayValuesOf, type AwayValues } from './awayForm'
import { HouseDrawing } from './HouseDrawing'

const MIN_DATE_WIDTH = 160

export function AwayScreen(): ReactElement {
    const { t } = useTranslation()
    const canUseRules = useAppSelector(selectScheduleContext).canUseRules

    if (canUseRules) return <AwayEditor />
    return (
        <Screen title={t('away.title')}>
            <Notice text={t('away.tooOld')} />
        </Screen>
    )
}

function AwayEditor(): ReactElement {
    const { t } = useTranslation()
    const run = useRun()
    const today = useToday()
    const layout = useAppSelector(selectLayout)
    const calendar = useAppSelector(selectCalendar)
    const initial = useEditedAway()

    const form = useForm<AwayValues>({
        resolver: yupResolver(awayFormSchema(today)),
        defaultValues: awayValuesOf(initial),
    })
    const firstDay = useField(form, 'firstDay')
    const lastDay = useField(form, 'lastDay')
    const bedtime = useField(form, 'bedtime')
    const groupIds = useField(form, 'groupIds')
    const lightIds = useField(form, 'lightIds')
    const pausedAlarmIds = useField(form, 'pausedAlarmIds')

    const away: Away = {
        ...initial,
        firstDay: firstDay.value,
        lastDay: lastDay.value,
        bedtime: bedtime.value,
        target: { groupIds: groupIds.value, lightIds: lightIds.value },
        pausedAlarmIds: pausedAlarmIds.value,
    }
    const roomCount = awayRooms(away, layout, null).length
    const knowsSun = calendar.sky?.daylight.hasLocation ?? false

    return (
        <EditorScreen
            title={t('away.title')}
            form={form}
            onSave={() => run(saveAway(away))}
        >
            <CurrentAway />
            <ZoneNotice />
            <Panel>
                <HouseDrawing litCount={roomCount} />
                <Muted style={styles.intro}>{t('away.intro')}</Muted>
            </Panel>
            {roomCount > 0 && !knowsSun && <SunNotice events={['dusk']} />}
            <View style={styles.days}>
                <View style={styles.day}>
                    <PickerField
                        mode="date"
                        label={t('away.from')}
                        {...firstDay}
                    />
                </View>
                <View style={styles.day}>
                    <PickerField
                        mode="date"
                        label={t('away.until')}
                        {...lastDay}
                    />
                </View>
            </View>
            <PickerField mode="time" label={t('away.bedtime')} {...bedtime} />
            <HomeTimeNote at={bedtimeOn(away.firstDay, away, calendar.zone)} />
            {isBedtimeTooEarly(away, layout, calendar) && (
                <Notice icon="weather-sunset" text={t('away.tooLight')} />
            )}
            <AwayRoomsField groupIds={groupIds} lightIds={lightIds} />
            <PausedAlarmsField lastDay={away.lastDay} {...pausedAlarmIds} />
        </EditorScreen>
    )
}

/** Inside the editor, so that it can close it without a question. */
function CurrentAway(): ReactElement {
    return <AwayNotice onEnded={useLeave()} />
}

/** The Away that is on or ahead, or else a suggestion for the next. */
function useEditedAway(): Away {
    const [newId] = useState(useServices().newUuid)
    const today = useToday()
    const last = useAppSelector(selectAway)
    const layout = useAppSelector(selectLayout)
    const presets = useAppSelector(selectPresets)
    const schedules = useAppSelector(selectSchedules)

    if (last?.enabled && last.lastDay >= today) return last
    return {
        id: last?.id ?? newId,
        ...suggestedAway(last, { layout, presets, schedules, today }),
    }
}

const styles = StyleSheet.create({
    intro: { padding: GUTTER },
    days: { flexDirection: 'row', flexWrap: 'wrap', gap: GAP },
    day: { flexGrow: 1, flexBasis: MIN_DATE_WIDTH },
})
