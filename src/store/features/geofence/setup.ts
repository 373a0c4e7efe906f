import { omit } from 'es-toolkit'
import { AppError, failWith } from '../../../domain/common/appError'
import type { GeoHome } from '../../../domain/geofence/geofence'
import type { Position } from '../../../domain/time/sun'
import type { LocationAccess } from '../../../services/location'
import { byDeadline } from '../../core/async/deadline'
import { selectDaylight } from '../../core/bridgeResources/calendar'
import { saveEdit } from '../../core/userData/saveEdit'
import { selectGeoHome } from '../../core/userData/selectors'
import { geoHomeSaved } from '../../core/userData/userDataSlice'
import type { AppThunk, RootState } from '../../types'
import { accessRead } from './accessSlice'
import { sideForgotten } from './presenceSlice'
import { geoHomeMoved } from './sunLocationSlice'

const DEFAULT_RADIUS_M = 200
const POSITION_BUDGET_MS = 30_000

export const selectIsGeofenceActive = (state: RootState): boolean =>
    selectGeoHome(state)?.enabled === true && state.locationAccess === 'granted'

export function requestLocationAccess(): AppThunk<Promise<LocationAccess>> {
    return async (dispatch, _getState, { services }) => {
        const access = await services.location.requestAccess()
        dispatch(accessRead(access))
        return access
    }
}

/** Makes the phone's current position the centre of the geofence. */
export function setGeoHomeHere(): AppThunk<Promise<GeoHome>> {
    return async (dispatch, getState) => {
        const { lat, lng } = await dispatch(locate())
        const before = selectGeoHome(getState())
        const geoHome = {
            radiusM: DEFAULT_RADIUS_M,
            enabled: false,
            ...before,
            lat,
            lng,
        }
        if (before && selectDaylight(getState())?.hasLocation !== false)
            dispatch(geoHomeMoved({ lat, lng }))
        await dispatch(saveEdit(geoHomeSaved(geoHome)))
        return geoHome
    }
}

function locate(): AppThunk<Promise<Position>> {
    return async (dispatch, _getState, { services }) => {
        const { location, clock } = services
        const access = await location
            .requestForegroundAccess()
            .catch(failWith('noPosition'))
        dispatch(accessRead(access))
        // An approximate position can be kilometres off, too far for the geofence's centre.
        if (access === 'approximate') throw new AppError('noPosition')

        const deadline = clock.now() + POSITION_BUDGET_MS
        return byDeadline(clock, deadline, location.position()).catch(
            failWith('noPosition'),
        )
    }
}

/**
 * Registers the geofence with the OS if it is enabled and permitted, and unregisters it
 * otherwise. A failure is stored in `locationAccess`.
 */
export function registerGeofence(): AppThunk {
    return (dispatch, getState, { mutexes, services: { location } }) =>
        mutexes.geofenceSetup.coalesce(async () => {
            try {
                const access = await location.access()
                const geoHome = selectGeoHome(getState())
                if (geoHome?.enabled && access === 'granted') {
                    // Always register again: Android silently drops geofences when
                    // location is switched off.
                    await location.watch(omit(geoHome, ['enabled']))
                } else {
                    dispatch(sideForgotten())
                    await location.unwatch()
                }
                dispatch(accessRead(access))
            } catch {
                dispatch(sideForgotten())
                dispatch(accessRead('unavailable'))
            }
        })
}
