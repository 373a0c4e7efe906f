import { useRouter } from 'expo-router'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { AppIconButton } from '../../components/controls/AppIconButton'
import { Heading } from '../../components/layout/Heading'
import { Muted } from '../../components/layout/Muted'
import { Panel } from '../../components/layout/Panel'
import { Row } from '../../components/layout/Row'
import { describeAction } from '../../components/light/describe'
import { MissingNote } from '../../components/light/MissingNote'
import { Toggle } from '../../components/controls/Toggle'
import { useAppSelector } from '../../context/RuntimeProvider'
import type { GeoProfile } from '../../domain/geofence/geofence'
import { actionOf, CROSSINGS } from '../../domain/geofence/profileChoice'
import { useFormats } from '../../hooks/useFormats'
import { useRun } from '../../hooks/useRun'
import { selectLayout } from '../../store/core/home/selectors'
import { saveEdit } from '../../store/core/userData/saveEdit'
import {
    selectPresets,
    selectProfiles,
} from '../../store/core/userData/selectors'
import {
    profileMoved,
    profileSaved,
} from '../../store/core/userData/userDataSlice'

export function ProfileList(): ReactElement {
    const { t } = useTranslation()
    const profiles = useAppSelector(selectProfiles)
    return (
        <>
            <Heading>{t('geofence.profiles')}</Heading>
            {profiles.length === 0 && (
                <Panel padded>
                    <Muted>{t('geofence.noProfiles')}</Muted>
                </Panel>
            )}
            {profiles.map((profile, index) => (
                <ProfileCard key={profile.id} profile={profile} index={index} />
            ))}
            {profiles.length > 1 && (
                <Muted variant="bodySmall">{t('geofence.order')}</Muted>
            )}
        </>
    )
}

function ProfileCard({
    profile,
    index,
}: Readonly<{ profile: GeoProfile; index: number }>): ReactElement {
    const { t } = useTranslation()
    const router = useRouter()
    const run = useRun()
    const formats = useFormats()
    const presets = useAppSelector(selectPresets)
    const layout = useAppSelector(selectLayout)
    const { id, name, startTime, endTime } = profile

    const hours =
        startTime === endTime
            ? t('geofence.allDay')
            : `${formats.time(startTime)} – ${formats.time(endTime)}`
    const lines = [
        formats.weekdays(profile.weekdays),
        profile.onlyAfterDark ? t('geofence.whenDark', { hours }) : hours,
        ...CROSSINGS.map((crossing) =>
            t(`geofence.does.${crossing}`, {
                action: describeAction(
                    actionOf(profile, crossing),
                    presets,
                    layout,
                    t,
                ),
            }),
        ),
    ]

    return (
        <Panel>
            <Row
                title={name}
                detail={lines.join('\n')}
                note={<MissingNote usedBy={{ geoProfiles: [profile] }} />}
                controls={
                    <View style={styles.controls}>
                        <Toggle
                            name={name}
                            value={profile.enabled}
                            onChange={(enabled) =>
                                void run(
                                    saveEdit(
                                        profileSaved({ ...profile, enabled }),
                                    ),
                                )
                            }
                        />
                        {index > 0 && (
                            <AppIconButton
                                icon="arrow-up"
                                name={t('geofence.moveUp', {
                                    name,
                                })}
                                onPress={() =>
                                    void run(
                                        saveEdit(
                                            profileMoved({
                                                from: index,
                                                to: index - 1,
                                            }),
                                        ),
                                    )
                                }
                            />
                        )}
                    </View>
                }
                onPress={() => {
                    router.push({ pathname: '/profile', params: { id } })
                }}
            />
        </Panel>
    )
}

const styles = StyleSheet.create({
    controls: { alignItems: 'center' },
})
