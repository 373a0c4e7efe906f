export { SetUpAgainScreen as default } from '../screens/settings/SetUpAgainScreen'
