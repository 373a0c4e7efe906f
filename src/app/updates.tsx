export { UpdatesScreen as default } from '../screens/settings/UpdatesScreen'
