import app.evenglow.transport.BridgeClient
import app.evenglow.transport.BridgeRequest
import app.evenglow.transport.BridgeResult
import app.evenglow.transport.Connector
import app.evenglow.transport.DefaultConnector
import app.evenglow.transport.isLocalHost
import java.net.URL
import java.net.URLConnection
import java.util.Base64
import kotlin.system.exitProcess

// Stands in for a Wi-Fi without internet. It marks its requests, so that a server can tell.
private object MarkedWifi : Connector by DefaultConnector {
    override fun open(url: URL): URLConnection =
        DefaultConnector.open(url).apply { setRequestProperty("X-Network", "wifi") }
}

// Serves driver.ts: a line for each request and each result, with tabs between
// the fields, bodies in Base64, and an empty field for null. A line with only
// a host asks whether that is local.
fun main() {
    val client = BridgeClient { MarkedWifi }
    for (line in generateSequence(::readlnOrNull)) {
        val (id, rest) = line.split('\t', limit = 2)
        if ('\t' !in rest) {
            println("$id\t${isLocalHost(rest)}")
            continue
        }
        val (url, method, body, timeoutMs, pin) = rest.split('\t')
        val text = String(Base64.getDecoder().decode(body))
        val request = BridgeRequest(url, method, text.ifEmpty { null }, timeoutMs.toInt(), pin.ifEmpty { null })
        client.send(request).thenAccept { println("$id\t${describe(it)}") }
    }
    exitProcess(0)
}

private fun describe(result: BridgeResult): String {
    if (result !is BridgeResult.Answered) return result.outcome
    val body = Base64.getEncoder().encodeToString(result.body.toByteArray())
    return listOf(result.outcome, result.status, body, result.fingerprint.orEmpty()).joinToString("\t")
}
