import type { GeoHome } from '../../domain/geofence'
import { ProblemError } from '../../domain/problem'
import type { LocationAccess } from '../../services/location'
import { geoHomeSaved } from '../library/librarySlice'
import { selectGeoHome } from '../library/selectors'
import { saveEdit } from '../persistence/savedData'
import type { AppThunk, RootState } from '../types'
import { accessRead } from './accessSlice'
import { watchingEnded } from './presenceSlice'

const DEFAULT_RADIUS_M = 200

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
    return async (dispatch, getState, { services }) => {
        const { lat, lng } = await services.location.position().catch(() => {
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

/** Has the phone watch the fence exactly while it is enabled and allowed. */
export function registerFence(): AppThunk {
    return (dispatch, getState, { services: { location }, turns }) =>
        turns.share('fence', async () => {
            dispatch(accessRead(await location.access()))
            const home = selectGeoHome(getState())
            if (home && selectIsFenceActive(getState())) {
                // Also if it seems to be watched: Android drops fences unannounced when location is switched off.
                await location.watch({
                    lat: home.lat,
                    lng: home.lng,
                    radiusM: home.radiusM,
                })
            } else {
                dispatch(watchingEnded())
                await location.unwatch()
            }
        })
}
