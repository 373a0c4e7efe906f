export { AwayScreen as default } from '../screens/schedules/away/AwayScreen'
