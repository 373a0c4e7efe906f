export { GeofenceScreen as default } from '../screens/geofence/GeofenceScreen'
