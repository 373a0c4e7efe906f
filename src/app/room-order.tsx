export { RoomOrderScreen as default } from '../screens/lights/RoomOrderScreen'
