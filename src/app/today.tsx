export { TodayScreen as default } from '../screens/schedules/today/TodayScreen'
