export { GroupScreen as default } from '../screens/groups/GroupScreen'
