package app.surerise.alarm.core

import com.google.gson.Gson
import java.io.IOException
import java.util.TimeZone
import java.util.UUID

// The Kotlin core as a program. It reads one command a line. While carrying one out it asks the
// simulated phone in test/systems for whatever it would ask of Android, and reads each answer.

private val gson = Gson()
private val input = System.`in`.bufferedReader(Charsets.UTF_8)
private val output = System.out.bufferedWriter(Charsets.UTF_8)

private fun send(vararg fields: Pair<String, Any?>) {
    output.write(gson.toJson(fields.toMap()) + "\n")
    output.flush()
}

private fun receive(): Fields = gson.fromJson(input.readLine() ?: kotlin.system.exitProcess(0), Map::class.java)

private fun ask(
    name: String,
    vararg args: Any?,
): Any? {
    send("ask" to name, "args" to args)
    val answer = receive()
    val error = answer["error"] ?: return answer["result"]
    throw if (name == "book" || name == "cancel") AlarmRefused(isFull = error == "full") else IOException("$error")
}

private object SimulatedPhone : Phone, SystemAlarms, Files, Json {
    lateinit var command: Fields

    override val alarms get() = this
    override val files get() = this
    override val json get() = this

    override fun moment() = Moment(command.long("now"), TimeZone.getTimeZone(command.text("zone")))

    override fun bootCount() = command.int("bootCount")

    override fun uptime() = command.long("uptime")

    override fun newId() = UUID.randomUUID().toString()

    override fun nameChannels(texts: RingTexts) = tell("nameChannels", texts.channel)

    override fun play(sounding: Sounding?) = tell("play", sounding?.toFields())

    override fun show(countdown: Countdown?) = tell("show", gson.toJson(countdown?.toFields()))

    override fun logFailure(
        step: String,
        error: Throwable,
    ) = tell("log", step, "$error")

    override fun isAllowed() = ask("isAllowed") == true

    override fun book(
        id: String,
        at: Long,
    ) = tell("book", id, at)

    override fun cancel(id: String) = tell("cancel", id)

    override fun withToken(ids: List<String>) = (ask("withToken", ids) as List<*>).map { it as String }.toSet()

    override fun nextAlarmAt() = (ask("nextAlarmAt") as Number?)?.toLong()

    override fun read(name: String) = ask("read", name) as String?

    override fun write(
        name: String,
        text: String,
    ) = tell("write", name, text)

    override fun append(
        name: String,
        text: String,
    ) = tell("append", name, text)

    override fun parse(text: String): Any? = gson.fromJson(text, Map::class.java)

    override fun stringify(fields: Fields): String = gson.toJson(fields)

    private fun tell(
        name: String,
        vararg args: Any?,
    ) {
        ask(name, *args)
    }
}

/** The core's decisions that need no keeper. */
private fun decide(
    call: String,
    query: Fields,
): Any =
    when (call) {
        "instantAt" -> {
            instantAt(query.date("date"), 0, query.int("minutes"), TimeZone.getTimeZone(query.text("zone")))
        }

        "volumeFor" -> {
            volumeFor(enumOf(query.text("intensity")), query.int("current"), query.int("max"))
        }

        "readiness" -> {
            gson.fromJson(gson.toJsonTree(query), PhoneSettings::class.java).toReadiness()
        }

        "overLock" -> {
            val overLock = OverLock()
            query.list("steps").map { step ->
                if (step is Fields) {
                    overLock.countdownShown(
                        step.recordOrNull("countdown")?.toCountdown(),
                        step.long("now"),
                    )
                } else {
                    overLock.wakeUpScreenLeft()
                }
                overLock.until
            }
        }

        else -> {
            error("Unknown call: $call")
        }
    }

private fun RingKeeper.carryOut(
    call: String,
    argument: String?,
): Any? =
    when (call) {
        "applyChanges" -> applyChanges(argument!!).wire
        "listPending" -> listPending()
        "readActivity" -> readActivity()
        "acknowledge" -> acknowledge(argument!!)
        "stop" -> stop()
        "snooze" -> snooze()
        "setCountdown" -> setCountdown(argument)
        "fire" -> fire(argument!!)
        "look" -> look().now
        "restore" -> restore()
        "timeOut" -> sounding?.let { timeOut(it.firing) }
        else -> decide(call, SimulatedPhone.parse(argument!!) as Fields)
    }

fun main() {
    // One for each living process of the app.
    val keepers = mutableMapOf<Any?, RingKeeper>()
    while (true) {
        val command = receive()
        SimulatedPhone.command = command
        keepers.keys.removeAll(command.list("ended").toSet())
        val keeper = keepers.getOrPut(command["process"]) { RingKeeper(SimulatedPhone) }
        try {
            send("result" to keeper.carryOut(command.text("call"), command["argument"] as String?).takeIf { it != Unit })
        } catch (error: Exception) {
            send("error" to error.stackTraceToString(), "injected" to (error is IOException))
        }
    }
}
