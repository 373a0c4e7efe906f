import { Platform } from 'react-native'
import { startApp } from '../src/startApp'

// Required, not imported: a browser cannot even load the phone's services.
const { services } =
    Platform.OS === 'web'
        ? require('./preview/services')
        : require('./phoneServices')

startApp(services)
