import app.homeward.device.portable.Exchange
import app.homeward.device.portable.Failure
import app.homeward.device.portable.PinnedHttp
import app.homeward.device.portable.placeFile
import java.io.File
import java.util.Base64
import javax.net.SocketFactory
import kotlin.system.exitProcess

private fun answer(id: String, result: Result<ByteArray>) =
  println(result.fold({ "$id\tok\t${Base64.getEncoder().encodeToString(it)}" }, { "$id\t${(it as? Failure)?.code}\t$it" }))

/** Lends the Kotlin that needs no Android to a test: one call a line, its fields between tabs. */
fun main() {
  var http = PinnedHttp(SocketFactory.getDefault())
  for (line in generateSequence(::readLine)) {
    val (verb, id) = line.split("\t")
    val fields = line.split("\t").drop(2)
    when (verb) {
      "request" -> {
        val (url, method, fingerprint, lane) = fields
        val (idleMs, maxBytes, encoded) = fields.drop(4)
        val headers = fields.drop(7).chunked(2).associate { (name, value) -> name to value }
        val body = Base64.getDecoder().decode(encoded).takeIf { it.isNotEmpty() }
        val onMoved = { bytes: Int -> println("$id\tmoved\t$bytes") }
        http.send(Exchange(id, url, method, headers, fingerprint, lane, idleMs.toLong(), maxBytes.toLong(), body, onMoved)) {
          answer(id, it)
        }
      }
      "cancel" -> http.cancel(id)
      "probe" -> answer(id, runCatching { http.probe(fields[0], fields[1].toInt(), fields[2].toInt()) })
      "loseWifi" -> http = http.close().let { PinnedHttp(SocketFactory.getDefault()) }
      "place" ->
        answer(id, runCatching { "${placeFile(File(fields[0]), File(fields[1]), fields[2].toLong())}".toByteArray() })
    }
  }
  exitProcess(0)
}
