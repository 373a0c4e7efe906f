export { AccessoriesScreen as default } from '../screens/accessories/AccessoriesScreen'
