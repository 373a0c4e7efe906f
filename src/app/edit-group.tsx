export { GroupEditorScreen as default } from '../screens/groups/GroupEditorScreen'
