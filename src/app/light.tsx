export { LightScreen as default } from '../screens/lights/LightScreen'
