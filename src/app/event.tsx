export { EventEditorScreen as default } from '../screens/schedules/EventEditorScreen'
