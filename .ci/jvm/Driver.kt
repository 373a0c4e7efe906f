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

private val client = BridgeClient { MarkedWifi }

// Serves driver.ts: a line for each call and each result, with tabs between the
// fields, texts in Base64, and an empty field for null. Headers come last.
fun main() {
    for (line in generateSequence(::readlnOrNull)) {
        val fields = line.split('\t')
        val (id, call) = fields
        val arguments = fields.drop(2)
        when (call) {
            "request" -> request(id, arguments)
            "openStream" -> openStream(id, arguments)
            "closeStream" -> client.closeStream(id.toInt())
            "isLocalHost" -> println("$id\t${isLocalHost(arguments.first())}")
        }
    }
    exitProcess(0)
}

private fun request(id: String, arguments: List<String>) {
    val (url, method, body, timeoutMs, pin) = arguments
    val text = String(Base64.getDecoder().decode(body)).ifEmpty { null }
    val headers = headersOf(arguments.drop(5))
    val request = BridgeRequest(url, method, text, timeoutMs.toInt(), pin.ifEmpty { null }, headers)
    client.send(request).thenAccept { println("$id\t${describe(it)}") }
}

private fun openStream(id: String, arguments: List<String>) {
    val (url, pin) = arguments
    client.openStream(id.toInt(), url, pin, headersOf(arguments.drop(2))) { println("$id\t${encode(it.orEmpty())}") }
}

private fun headersOf(fields: List<String>) = fields.chunked(2).associate { (name, value) -> name to value }

private fun encode(text: String) = Base64.getEncoder().encodeToString(text.toByteArray())

private fun describe(result: BridgeResult): String {
    if (result !is BridgeResult.Answered) return result.outcome
    return listOf(result.outcome, result.status, encode(result.body), result.fingerprint.orEmpty()).joinToString("\t")
}
