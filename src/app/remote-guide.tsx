export { RemoteGuideScreen as default } from '../screens/remote/RemoteGuideScreen'
