import app.bartizan.transport.Transport
import com.google.gson.Gson
import java.io.File
import java.security.KeyStore
import java.security.cert.CertificateFactory

private class Command(val request: Map<String, Any?>?, val open: Map<String, Any?>?, val cancel: String?)

/** Makes an authority the JVM's system trust, as installing it on a phone would. */
private fun install(authority: File) {
  val store = KeyStore.getInstance("JKS").apply { load(null) }
  val certificate = CertificateFactory.getInstance("X.509").generateCertificate(authority.inputStream())
  store.setCertificateEntry("authority", certificate)
  val file = authority.resolveSibling("trust.jks")
  file.outputStream().use { store.store(it, CharArray(0)) }
  System.setProperty("javax.net.ssl.trustStore", file.path)
}

/** Stands where TransportModule does: a line of JSON in for each call, and one out for each outcome. */
fun main(args: Array<String>) {
  install(File(args[0]))
  val gson = Gson()
  val transport = Transport()
  for (line in generateSequence(::readLine)) {
    val command = gson.fromJson(line, Command::class.java)
    when {
      command.request != null -> {
        fun answer(outcome: Any?) = println(gson.toJson(listOf(command.request["id"], outcome)))
        try {
          transport.request(command.request).whenComplete { outcome, _ -> answer(outcome) }
        } catch (_: IllegalArgumentException) {
          answer(null)
        }
      }

      command.open != null -> transport.openClientCertificate(command.open).thenAccept {
        println(gson.toJson(listOf(command.open["id"], it)))
      }

      command.cancel != null -> transport.cancel(command.cancel)

      else -> transport.reset()
    }
  }
  transport.close()
}
