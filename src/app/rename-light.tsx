export { RenameLightScreen as default } from '../screens/lights/RenameLightScreen'
