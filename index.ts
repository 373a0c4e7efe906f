import { phoneServices } from './src/phone/phoneServices'
import { startApp } from './src/startApp'

startApp(phoneServices)
