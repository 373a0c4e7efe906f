export { WidgetSettingsScreen as default } from '../screens/settings/WidgetSettingsScreen'
