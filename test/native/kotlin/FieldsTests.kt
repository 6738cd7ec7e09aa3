package app.surerise.alarm.rules

import kotlin.test.assertEquals
import kotlin.test.assertFails

private fun asFromJavaScript(fields: Map<*, *>): Map<*, *> =
    fields.mapValues { (_, value) ->
        when (value) {
            is Number -> value.toDouble()
            is Map<*, *> -> asFromJavaScript(value)
            else -> value
        }
    }

fun fieldsTests() {
    test("weekly, one-off and fixed rings cross the bridge, where every number is a double") {
        for (ring in listOf(mainRing, mainRing.copy(wallClock = WallClock(7, 5, null)), backupRing)) {
            assertEquals(ring, asFromJavaScript(ring.toFields()).toRing())
        }
    }

    test("a countdown crosses the bridge") {
        val fields = mapOf("startedAt" to at("07:00"), "deadline" to at("07:05"), "texts" to mainRing.toFields()["texts"])
        assertEquals(Countdown(at("07:00"), at("07:05"), mainRing.texts), asFromJavaScript(fields).toCountdown())
    }

    test("bookings and journal entries read back as they were stored") {
        val booking = Booking(mainRing, at("07:00") - WEEK)
        val entry = JournalEntry("entry", JournalAction.SNOOZE, at("07:00:20"), "main", "work", at("07:00"))
        assertEquals(booking, booking.toFields().toBooking())
        assertEquals(entry, entry.toFields().toJournalEntry())
    }

    test("a damaged record is not read as a ring") {
        assertFails { (mainRing.toFields() - "fireAt").toRing() }
        assertFails { (mainRing.toFields() + ("kind" to "backup3")).toRing() }
    }
}
