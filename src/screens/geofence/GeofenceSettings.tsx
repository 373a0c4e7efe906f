import { useState, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { AppButton } from '../../components/controls/AppButton'
import { LabelledSlider } from '../../components/controls/LabelledSlider'
import { Muted } from '../../components/layout/Muted'
import { Notice } from '../../components/controls/Notice'
import { Panel } from '../../components/layout/Panel'
import { Row } from '../../components/layout/Row'
import { useAsk } from '../../components/controls/Questions'
import { Toggle } from '../../components/controls/Toggle'
import {
    useAppDispatch,
    useAppSelector,
    useServices,
} from '../../context/RuntimeProvider'
import { MAX_RADIUS_M, MIN_RADIUS_M } from '../../domain/geofence/geofence'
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

/** These also stand in the way of setting the home. Any other lack matters only once the owner wants the fence. */
const REFUSALS: GeofenceAccess[] = ['denied', 'approximate', 'switchedOff']

/** The enable switch, the home's position and the radius. */
export function GeofenceSettings(): ReactElement {
    const { t } = useTranslation()
    const dispatch = useAppDispatch()
    const ask = useAsk()
    const [locate, isLocating] = useBusyRun()
    const home = useAppSelector(selectGeoHome)

    async function moveHome(): Promise<void> {
        const question = {
            title: t('geofence.moveTitle'),
            text: t('geofence.moveText'),
            yes: t('geofence.moveYes'),
        }
        if (home === null || (await ask(question)))
            await locate(setGeoHomeHere())
    }

    return (
        <>
            <EnableSwitch />
            <Panel padded>
                <Muted>
                    {home
                        ? t('geofence.homeAt', {
                              latitude: home.lat.toFixed(4),
                              longitude: home.lng.toFixed(4),
                          })
                        : t('geofence.noHome')}
                </Muted>
                <AppButton
                    mode={home ? 'contained-tonal' : 'contained'}
                    icon="crosshairs-gps"
                    loading={isLocating}
                    onPress={() => void moveHome()}
                >
                    {t('geofence.useCurrent')}
                </AppButton>
                {home && (
                    <LabelledSlider
                        name={t('geofence.radius')}
                        value={home.radiusM}
                        min={MIN_RADIUS_M}
                        max={MAX_RADIUS_M}
                        step={50}
                        describe={(metres) => t('geofence.metres', { metres })}
                        onChange={(radiusM) =>
                            dispatch(geoHomeSaved({ ...home, radiusM }))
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
    const home = useAppSelector(selectGeoHome)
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
        if (home && (!enabled || (await obtainAccess())))
            await run(saveEdit(geoHomeSaved({ ...home, enabled })))
    }

    const isWanted = hasAsked || home?.enabled === true
    const isLacking =
        access !== null &&
        access !== 'granted' &&
        (isWanted || REFUSALS.includes(access))

    return (
        <>
            <Panel>
                <Row
                    title={t('geofence.enable')}
                    detail={t('geofence.enableHint')}
                    controls={
                        <Toggle
                            name={t('geofence.enable')}
                            value={isActive}
                            disabled={home === null}
                            onChange={(enabled) => void switchTo(enabled)}
                        />
                    }
                />
            </Panel>
            {isLacking && (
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
