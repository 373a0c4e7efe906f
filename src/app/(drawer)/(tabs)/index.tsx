export { LightsScreen as default } from '../../../screens/lights/LightsScreen'
