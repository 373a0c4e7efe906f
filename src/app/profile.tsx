export { ProfileEditorScreen as default } from '../screens/geofence/ProfileEditorScreen'
