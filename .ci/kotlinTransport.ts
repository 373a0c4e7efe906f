// Runs Android's transport on a desktop JVM, against servers on loopback.
import './jvm/requests'
import './jvm/failures'
import './jvm/networks'
import './jvm/streams'
