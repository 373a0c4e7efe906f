export { AddLightsScreen as default } from '../screens/lights/AddLightsScreen'
