export { MainTabs as default } from '../../../screens/shell/MainTabs'
