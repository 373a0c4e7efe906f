export { AlarmEditorScreen as default } from '../screens/schedules/AlarmEditorScreen'
