package app.surerise.alarm.rules

import java.time.OffsetDateTime

const val WEEK = 7 * DAY

fun instant(text: String): Long = OffsetDateTime.parse(text).toInstant().toEpochMilli()

/** "31:06" or "07:09:20", counted from the UTC midnight that starts a Monday. */
fun at(time: String): Long {
    val parts = time.split(":").map { it.toLong() }
    return instant("2027-01-04T00:00:00Z") + parts[0] * HOUR + parts[1] * MINUTE + parts.getOrElse(2) { 0 } * 1000
}

val mainRing =
    Ring(
        systemId = "main",
        alarmId = "work",
        kind = RingKind.MAIN,
        fireAt = at("07:00"),
        afterFirstMs = 0,
        wallClock = WallClock(7, 0, 1),
        toneId = 1,
        intensity = "soft",
        sound = "glass_soft",
        snoozeMin = 9,
        windowMin = 5,
        texts = RingTexts("Work", "Stop", "Snooze", "Snoozed", "Wake-Up Check", "Confirm by {time}", "Time is up", "Alarms"),
    )

val backupRing =
    mainRing.copy(systemId = "backup", kind = RingKind.BACKUP_1, fireAt = at("07:06"), afterFirstMs = 6 * MINUTE, wallClock = null)
