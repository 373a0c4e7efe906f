export { EffectsScreen as default } from '../../../screens/effects/EffectsScreen'
