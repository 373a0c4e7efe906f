export { AccessoryEditorScreen as default } from '../screens/accessories/AccessoryEditorScreen'
