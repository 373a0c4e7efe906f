export { AccessoryScreen as default } from '../screens/accessories/AccessoryScreen'
