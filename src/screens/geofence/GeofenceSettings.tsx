import { useState, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import { AppButton } from '../../components/controls/AppButton'
import { LabelledSlider } from '../../components/controls/LabelledSlider'
import { Notice } from '../../components/controls/Notice'
import { useAsk } from '../../components/controls/Questions'
import { ToggleRow } from '../../components/controls/ToggleRow'
import { Muted } from '../../components/layout/Muted'
import { Panel } from '../../components/layout/Panel'
import { Row } from '../../components/layout/Row'
import {
    useAppDispatch,
    useAppSelector,
    useServices,
} from '../../context/RuntimeProvider'
import { GUTTER } from '../../context/theme'
import { MAX_RADIUS_M, MIN_RADIUS_M } from '../../domain/geofence/geofence'
import { showToast } from '../../hooks/toast'
import { useBusyRun, useRun } from '../../hooks/useRun'
import { saveEdit } from '../../store/core/userData/saveEdit'
import { selectGeoHome } from '../../store/core/userData/selectors'
import { geoHomeSaved } from '../../store/core/userData/userDataSlice'
import type { GeofenceAccess } from '../../store/features/geofence/accessSlice'
import {
    requestLocationAccess,
    selectIsGeofenceActive,
    setGeoHomeHere,
} from '../../store/features/geofence/setup'
import { selectPendingSunLocation } from '../../store/features/geofence/sunLocation'
import { GeofenceDrawing } from './GeofenceDrawing'

/**
 * These also block "Use current location", so they are always explained. Any other
 * missing access is explained only once the owner enables the geofence.
 */
const BLOCKS_POSITION: GeofenceAccess[] = [
    'denied',
    'approximate',
    'switchedOff',
]

/** The geofence's switch, centre and radius. */
export function GeofenceSettings(): ReactElement {
    const { t } = useTranslation()
    const dispatch = useAppDispatch()
    const ask = useAsk()
    const [locate, isLocating] = useBusyRun()
    const geoHome = useAppSelector(selectGeoHome)
    const pendingSunLocation = useAppSelector(selectPendingSunLocation)

    async function moveGeoHome(): Promise<void> {
        const question = {
            title: t('geofence.moveTitle'),
            text: t('geofence.moveText'),
            yes: t('geofence.moveYes'),
        }
        if (geoHome !== null && !(await ask(question))) return
        if (await locate(setGeoHomeHere()))
            showToast('success', t('geofence.homeIsHere'))
    }

    return (
        <>
            <EnableSwitch />
            <Panel padded>
                {geoHome ? (
                    <Row
                        isProminent
                        title={t('geofence.homeSet')}
                        detail={t('geofence.homeSetHint', {
                            metres: geoHome.radiusM,
                        })}
                        leading={<GeofenceDrawing radiusM={geoHome.radiusM} />}
                        style={styles.home}
                    />
                ) : (
                    <Muted>{t('geofence.noHome')}</Muted>
                )}
                {pendingSunLocation && (
                    <Muted>{t('geofence.sunLocationPending')}</Muted>
                )}
                <AppButton
                    mode={geoHome ? 'contained-tonal' : 'contained'}
                    icon="crosshairs-gps"
                    loading={isLocating}
                    onPress={() => void moveGeoHome()}
                >
                    {t('geofence.useCurrent')}
                </AppButton>
                {geoHome && (
                    <LabelledSlider
                        name={t('geofence.radius')}
                        value={geoHome.radiusM}
                        min={MIN_RADIUS_M}
                        max={MAX_RADIUS_M}
                        step={50}
                        describe={(metres) => t('geofence.metres', { metres })}
                        onChange={(radiusM) =>
                            dispatch(geoHomeSaved({ ...geoHome, radiusM }))
                        }
                    />
                )}
            </Panel>
        </>
    )
}

function EnableSwitch(): ReactElement {
    const { t } = useTranslation()
    const { lifecycle } = useServices()
    const run = useRun()
    const ask = useAsk()
    const geoHome = useAppSelector(selectGeoHome)
    const access = useAppSelector((state) => state.locationAccess)
    const isActive = useAppSelector(selectIsGeofenceActive)
    const [hasAsked, setHasAsked] = useState(false)

    async function obtainAccess(): Promise<boolean> {
        if (access === 'granted') return true
        const question = {
            title: t('geofence.askTitle'),
            text: t('geofence.askText'),
            yes: t('common.continue'),
        }
        if (!(await ask(question))) return false

        const answer = await run(requestLocationAccess())
        setHasAsked(true)
        return answer?.value === 'granted'
    }

    async function switchTo(enabled: boolean): Promise<void> {
        if (geoHome && (!enabled || (await obtainAccess())))
            await run(saveEdit(geoHomeSaved({ ...geoHome, enabled })))
    }

    const isWanted = hasAsked || geoHome?.enabled === true
    const lacksAccess =
        access !== null &&
        access !== 'granted' &&
        (isWanted || BLOCKS_POSITION.includes(access))

    return (
        <>
            <Panel>
                <ToggleRow
                    title={t('geofence.enable')}
                    detail={t('geofence.enableHint')}
                    value={isActive}
                    disabled={geoHome === null}
                    onChange={(enabled) => void switchTo(enabled)}
                />
            </Panel>
            {lacksAccess && (
                <Notice
                    tone="error"
                    icon="map-marker-off-outline"
                    text={t(`geofence.access.${access}`)}
                    action={{
                        label: t('common.openSettings'),
                        onPress: () => void lifecycle.openSystemSettings(),
                    }}
                />
            )}
        </>
    )
}

const styles = StyleSheet.create({
    home: { marginHorizontal: -GUTTER, marginVertical: -8 },
})
