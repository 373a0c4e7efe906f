export { RenameSceneScreen as default } from '../screens/presets/RenameSceneScreen'
