export { PresetsScreen as default } from '../../../screens/presets/PresetsScreen'
