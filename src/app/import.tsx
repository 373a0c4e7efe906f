export { ImportScreen as default } from '../screens/settings/ImportScreen'
