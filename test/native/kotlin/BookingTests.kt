package app.surerise.alarm.rules

import kotlin.test.assertEquals
import kotlin.test.assertFailsWith
import kotlin.test.assertNull

private fun FakePhone.refusalOf(ring: Ring) = assertFailsWith<RingRefused> { keeper.schedule(ring) }.refusal

private fun FakePhone.pendingIds() = keeper.listPending().map { it.ring.systemId }

fun bookingTests() {
    phoneTest("booked rings are listed as they were handed over") {
        assertEquals(listOf(PendingRing(mainRing, null), PendingRing(backupRing, null)), keeper.listPending())
    }

    phoneTest("a refusal names its reason and books nothing") {
        assertEquals(Refusal.DUPLICATE_ID, refusalOf(mainRing))
        assertEquals(Refusal.PAST_TIME, refusalOf(mainRing.copy(systemId = "other", fireAt = now)))
        alarms.refusal = Refusal.OVER_LIMIT
        assertEquals(Refusal.OVER_LIMIT, refusalOf(mainRing.copy(systemId = "other")))
        assertEquals(listOf("main", "backup"), pendingIds())
    }

    phoneTest("a ring that cannot be stored is not left booked") {
        ledger.isDiskFull = true
        assertFailsWith<IllegalStateException> { keeper.schedule(mainRing.copy(systemId = "other")) }
        assertEquals(setOf("main", "backup"), alarms.booked.keys)
    }

    phoneTest("a cancelled ring stays silent, and cancelling it again is a success") {
        repeat(2) { keeper.cancel("main") }
        now = at("07:00")
        keeper.fire("main")
        assertNull(keeper.sounding)
        assertEquals(setOf("backup"), alarms.booked.keys)
    }

    phoneTest("a ring that the system lost is not listed, and does not return at boot") {
        alarms.booked -= "backup"
        assertEquals(listOf("main"), pendingIds())
        rebootAt("06:30")
        assertEquals(listOf(at("07:00")), bookedTimes())
    }

    phoneTest("a ring that the system never fired is not listed") {
        now = at("07:02")
        assertEquals(listOf("backup"), pendingIds())
    }

    phoneTest("a ring earlier than the phone's next alarm is booked again") {
        alarms.booked -= "main"
        alarms.staleTokens += "main"
        assertEquals(listOf("main", "backup"), pendingIds())
        assertEquals(listOf(at("07:00"), at("07:06")), bookedTimes())
    }

    phoneTest("rings come back with the permission") {
        alarms.refusal = Refusal.PERMISSION_DENIED
        rebootAt("06:10")
        assertEquals(emptyList(), pendingIds())
        alarms.refusal = null
        keeper.restore()
        assertEquals(listOf(at("07:00"), at("07:06")), bookedTimes())
    }

    phoneTest("a zone change moves wall-clock rings only") {
        zone = "America/New_York"
        keeper.followClock()
        assertEquals(mapOf("main" to at("12:00"), "backup" to at("07:06")), alarms.booked)
    }

    phoneTest("a jump of the clock takes the rings it passed out of the system") {
        now = at("09:00")
        keeper.followClock()
        assertEquals(listOf(at("07:00") + WEEK), bookedTimes())
    }

    phoneTest("a correction of the clock across the ring's time does not cost the ring") {
        now = at("07:00:02")
        keeper.followClock()
        passTimeUntil("07:00:07")
        assertEquals(mainRing, keeper.sounding)
    }

    phoneTest("setting the clock back does not fire the same instant twice") {
        passTimeUntil("07:01")
        now = at("06:50")
        keeper.followClock()
        assertEquals(at("07:00") + WEEK, alarms.booked["main"])
    }

    phoneTest("a ring that fired while the clock was a week ahead still rings this week") {
        now = at("06:00") + WEEK
        keeper.followClock()
        passTimeUntil("175:01")
        now = at("06:00")
        keeper.followClock()
        assertEquals(at("07:00"), alarms.booked["main"])
    }
}
