import app.evenglow.transport.BridgeClient
import app.evenglow.transport.BridgeRequest
import app.evenglow.transport.BridgeResult
import java.util.Base64
import kotlin.system.exitProcess

// Serves driver.ts: a line for each request and each result, with tabs between
// the fields, bodies in Base64, and an empty field for null.
fun main() {
    val client = BridgeClient()
    for (line in generateSequence(::readlnOrNull)) {
        val (id, rest) = line.split('\t', limit = 2)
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
