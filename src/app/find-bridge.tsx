export { FindBridgeScreen as default } from '../screens/setup/FindBridgeScreen'
