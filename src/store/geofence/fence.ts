import { omit } from 'es-toolkit'
import type { GeoHome } from '../../domain/geofence'
import { ProblemError } from '../../domain/problem'
import type { Position } from '../../domain/sun'
import type { LocationAccess } from '../../services/location'
import { byDeadline } from '../deadline'
import { geoHomeSaved } from '../library/librarySlice'
import { selectGeoHome } from '../library/selectors'
import { saveEdit } from '../persistence/savedData'
import type { AppThunk, RootState } from '../types'
import { accessRead } from './accessSlice'
import { sideForgotten } from './presenceSlice'

const DEFAULT_RADIUS_M = 200
const POSITION_BUDGET_MS = 30_000

export const selectIsFenceActive = (state: RootState): boolean =>
    selectGeoHome(state)?.enabled === true && state.locationAccess === 'granted'

export function requestLocationAccess(): AppThunk<Promise<LocationAccess>> {
    return async (dispatch, _getState, { services }) => {
        const access = await services.location.requestAccess()
        dispatch(accessRead(access))
        return access
    }
}

/** Makes the phone's present position the home. */
export function setHomeHere(): AppThunk<Promise<GeoHome>> {
    return async (dispatch, getState) => {
        const { lat, lng } = await dispatch(locate()).catch(() => {
            throw new ProblemError('noPosition')
        })
        const home = {
            radiusM: DEFAULT_RADIUS_M,
            enabled: false,
            ...selectGeoHome(getState()),
            lat,
            lng,
        }
        await dispatch(saveEdit(geoHomeSaved(home)))
        return home
    }
}

function locate(): AppThunk<Promise<Position>> {
    return async (dispatch, _getState, { services }) => {
        const { location, clock } = services
        const access = await location.requestForegroundAccess()
        dispatch(accessRead(access))
        // It can be kilometres off, and would later become the fence's centre.
        if (access === 'approximate') throw new ProblemError('noPosition')

        const deadline = clock.now() + POSITION_BUDGET_MS
        return byDeadline(services, deadline, location.position())
    }
}

/** Has the phone watch the fence exactly while it is enabled and allowed. A failure shows in the state. */
export function registerFence(): AppThunk {
    return (dispatch, _getState, { turns }) =>
        turns.share('fence', async () => {
            try {
                dispatch(accessRead(await dispatch(watchIfWanted())))
            } catch {
                dispatch(sideForgotten())
                dispatch(accessRead('unavailable'))
            }
        })
}

function watchIfWanted(): AppThunk<Promise<LocationAccess>> {
    return async (dispatch, getState, { services: { location } }) => {
        const access = await location.access()
        const home = selectGeoHome(getState())
        if (home?.enabled && access === 'granted') {
            // Also if it seems to be watched: Android drops fences unannounced when location is switched off.
            await location.watch(omit(home, ['enabled']))
        } else {
            dispatch(sideForgotten())
            await location.unwatch()
        }
        return access
    }
}
