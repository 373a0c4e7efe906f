export { PresetEditorScreen as default } from '../screens/presets/PresetEditorScreen'
