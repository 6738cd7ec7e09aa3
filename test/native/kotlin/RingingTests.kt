package app.surerise.alarm.rules

import kotlin.test.assertContains
import kotlin.test.assertEquals
import kotlin.test.assertNull

private val nextWeek = mainRing.copy(fireAt = at("07:00") + WEEK)

fun ringingTests() {
    phoneTest("a sounding weekly ring is booked and listed for next week") {
        passTimeUntil("07:01")
        assertEquals(setOf(PendingRing(nextWeek, at("07:00")), PendingRing(backupRing, null)), keeper.listPending().toSet())
        assertEquals(nextWeek.fireAt, alarms.booked["main"])
    }

    phoneTest("a backup takes over, and is listed for as long as it sounds") {
        passTimeUntil("07:10")
        assertEquals(listOf(PendingRing(nextWeek, null), PendingRing(backupRing, at("07:06"))), keeper.listPending())
        keeper.silence("backup")
        assertEquals(listOf(PendingRing(nextWeek, null)), keeper.listPending())
    }

    phoneTest("a ring whose broadcast is on its way is listed as sounding") {
        now = at("07:00")
        alarms.booked -= "main"
        assertContains(keeper.listPending(), PendingRing(nextWeek, at("07:00")))
        keeper.fire("main")
        assertEquals(mainRing, keeper.sounding)
    }

    phoneTest("a broadcast that comes a little early, or twice, rings once") {
        now = at("06:59:59")
        repeat(2) { keeper.fire("main") }
        assertEquals(1, soundChanges)
        assertEquals(nextWeek.fireAt, alarms.booked["main"])
    }

    phoneTest("of two rings due at one instant the later takes over") {
        keeper.schedule(mainRing.copy(systemId = "other", alarmId = "gym"))
        passTimeUntil("07:00")
        assertEquals("other", keeper.sounding?.systemId)
    }

    phoneTest("a stop is journalled, moves the backup and starts the countdown") {
        passTimeUntil("07:03:10")
        assertEquals(Countdown(now, at("07:08:10"), mainRing.texts), keeper.answer("main", JournalAction.STOP))
        assertEquals(listOf(JournalEntry("id-1", JournalAction.STOP, now, "main", "work", at("07:00"))), keeper.readJournal())
        assertEquals(listOf(at("07:09"), nextWeek.fireAt), bookedTimes())
        assertEquals(bookedTimes(), keeper.listPending().map { it.ring.fireAt }.sorted())
        assertNull(keeper.sounding)
    }

    phoneTest("a snoozed ring sounds again as part of the same morning") {
        passTimeUntil("07:00:20")
        assertNull(keeper.answer("main", JournalAction.SNOOZE))
        assertEquals(listOf(at("07:09:20"), at("07:15"), nextWeek.fireAt), bookedTimes())
        passTimeUntil("07:09:30")
        keeper.answer(checkNotNull(keeper.sounding).systemId, JournalAction.STOP)
        assertEquals(listOf(at("07:00"), at("07:00")), keeper.readJournal().map { it.firstRingAt })
    }

    phoneTest("a backup keeps its time when the snooze cannot be booked") {
        passTimeUntil("07:00:20")
        alarms.refusal = Refusal.OVER_LIMIT
        keeper.answer("main", JournalAction.SNOOZE)
        assertEquals(at("07:06"), alarms.booked["backup"])
    }

    phoneTest("a second press on Stop changes nothing") {
        passTimeUntil("07:00:20")
        keeper.answer("main", JournalAction.STOP)
        assertNull(keeper.answer("main", JournalAction.STOP))
        assertEquals(1, keeper.readJournal().size)
    }

    phoneTest("stopping a test ring records nothing and starts no check") {
        keeper.schedule(mainRing.copy(systemId = "test", kind = RingKind.TEST, fireAt = at("06:00:10"), wallClock = null))
        passTimeUntil("06:00:15")
        assertNull(keeper.answer("test", JournalAction.STOP))
        assertNull(keeper.sounding)
        assertEquals(emptyList(), keeper.readJournal())
    }

    phoneTest("silencing keeps a weekly ring booked and journals nothing") {
        passTimeUntil("07:01")
        keeper.silence("main")
        assertContains(keeper.listPending(), PendingRing(nextWeek, null))
        assertEquals(emptyList(), keeper.readJournal())
    }

    phoneTest("cancelling ends the sound of that ring only") {
        passTimeUntil("07:01")
        keeper.cancel("backup")
        assertEquals(mainRing, keeper.sounding)
        keeper.cancel("main")
        assertNull(keeper.sounding)
        assertEquals(emptyList(), keeper.listPending())
    }

    phoneTest("only acknowledged entries leave the journal") {
        passTimeUntil("07:00:20")
        keeper.answer("main", JournalAction.STOP)
        val seen = keeper.readJournal().map { it.id }
        passTimeUntil("07:06:20")
        keeper.answer("backup", JournalAction.STOP)
        keeper.acknowledge(seen)
        assertEquals(listOf("backup"), keeper.readJournal().map { it.systemId })
    }

    phoneTest("a reboot does not end an unanswered ring, nor revive a stopped one") {
        passTimeUntil("07:01")
        rebootAt("07:02")
        assertEquals(mainRing, keeper.sounding)
        keeper.answer("main", JournalAction.STOP)
        rebootAt("07:03")
        passTimeUntil("07:04")
        assertNull(keeper.sounding)
    }

    phoneTest("an unanswered ring does not resume once its time is up") {
        passTimeUntil("07:07")
        rebootAt("07:21")
        assertNull(keeper.sounding)
    }

    phoneTest("of the rings missed while the phone was off, the latest sounds at once") {
        rebootAt("07:08")
        assertEquals(backupRing, keeper.sounding)
        assertEquals(listOf(nextWeek.fireAt), bookedTimes())
    }

    phoneTest("a clock that is set before the boot is announced does not cost a missed ring") {
        alarms.booked.clear()
        now = at("07:04")
        keeper.followClock()
        keeper.restore()
        assertEquals(mainRing, keeper.sounding)
    }

    phoneTest("of rings delivered late, the latest sounds in whichever order they come") {
        now = at("07:08")
        keeper.fire("backup")
        keeper.fire("main")
        assertEquals(backupRing, keeper.sounding)
        assertEquals(listOf(nextWeek.fireAt), bookedTimes())
    }
}
