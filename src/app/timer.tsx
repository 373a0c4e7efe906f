export { TimerEditorScreen as default } from '../screens/schedules/TimerEditorScreen'
