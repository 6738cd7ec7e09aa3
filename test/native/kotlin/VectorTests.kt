package app.surerise.alarm.rules

import java.io.File
import java.time.LocalDate
import java.time.ZoneId
import java.util.TimeZone
import kotlin.test.assertEquals

private class Row(
    private val cells: Map<String, String>,
) {
    operator fun get(column: String) = cells.getValue(column)

    fun words(column: String) = this[column].split(" ").filter { it.isNotEmpty() }

    fun zone(): TimeZone = TimeZone.getTimeZone(ZoneId.of(this["zone"]))

    fun moment() = Moment(instant(this["now"]), zone())

    fun timeOfDay() = this["time"].split(":").map { it.toInt() }

    fun wallClock(): WallClock? {
        if (this["time"].isEmpty()) return null
        val (hour, minute) = timeOfDay()
        return WallClock(hour, minute, this["weekday"].toIntOrNull())
    }

    /** "alarm/first ring/kind/firing time", which is also the ring's id. */
    fun ring(text: String): Ring {
        val (alarmId, first, kind, time) = text.split("/")
        return mainRing.copy(
            systemId = text,
            alarmId = alarmId,
            kind = RingKind.entries.first { it.wire == kind },
            fireAt = at(time),
            afterFirstMs = at(time) - at(first),
            snoozeMin = this["snooze_min"].toInt(),
            windowMin = this["window_min"].toInt(),
        )
    }
}

private fun eachRow(
    file: String,
    body: (Row) -> Unit,
) {
    val lines = File("test/cases/$file").readLines()
    val header = lines[0].split(",")
    for (line in lines.drop(1)) {
        test("$file: $line") { body(Row(header.zip(line.split(",")).toMap())) }
    }
}

private fun eachRebooking(
    file: String,
    rebook: Booking.(Moment) -> Booking?,
) = eachRow(file) { row ->
    val booking = Booking(mainRing.copy(fireAt = instant(row["fire_at"]), wallClock = row.wallClock()))
    assertEquals(row.words("next").map(::instant), listOfNotNull(booking.rebook(row.moment())?.ring?.fireAt))
}

fun vectorTests() {
    eachRow("wallclock.csv") { row ->
        val (hour, minute) = row.timeOfDay()
        assertEquals(instant(row["fire_utc"]), instantAt(LocalDate.parse(row["date"]).toEpochDay(), hour, minute, row.zone()))
    }

    eachRow("next-showing.csv") { row ->
        assertEquals(instant(row["next"]), nextShowing(checkNotNull(row.wallClock()), row.moment()))
    }

    eachRow("trailing.csv") { row ->
        val action = JournalAction.entries.first { it.wire == row["action"] }
        val moves = movesAfter(row.words("held").map(row::ring), row.ring(row["answered"]), action, at(row["at"])) { "new" }
        assertEquals(row.words("booked").map { row.ring(it).copy(systemId = "new", wallClock = null) }, moves.map { it.ring })
        assertEquals(row.words("cancelled"), moves.mapNotNull { it.replaces })
    }

    eachRebooking("clock-change.csv", Booking::afterClockChange)
    eachRebooking("restart.csv", Booking::afterRestart)
}
