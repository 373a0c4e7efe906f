export { WidgetSettingsScreen as default } from '../screens/widget/WidgetSettingsScreen'
