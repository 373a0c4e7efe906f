export { MainDrawer as default } from '../../screens/shell/MainDrawer'
