import { Platform } from 'react-native'
import type { Widget } from '../../services/widget'
import { androidWidget } from './androidWidget'
import { iosWidget } from './iosWidget'

export const widget: Widget = Platform.OS === 'ios' ? iosWidget : androidWidget
