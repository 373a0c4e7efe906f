export { BridgeSpaceScreen as default } from '../screens/settings/BridgeSpaceScreen'
