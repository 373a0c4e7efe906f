export { RenameAccessoryScreen as default } from '../screens/accessories/RenameAccessoryScreen'
