export { CreditsScreen as default } from '../screens/about/CreditsScreen'
