package app.surerise.alarm.rules

import java.util.TimeZone

class FakeRecords<T> : Records<T> {
    var isDiskFull = false
    private var records = emptyList<T>()

    override fun read() = records

    override fun write(records: List<T>): Boolean {
        this.records = records
        return !isDiskFull
    }
}

class FakeAlarms : SystemAlarms {
    val booked = mutableMapOf<String, Long>()

    /** Ids that still look held although their alarms are gone. */
    val staleTokens = mutableSetOf<String>()
    var refusal: Refusal? = null

    override fun isAllowed() = refusal != Refusal.PERMISSION_DENIED

    override fun book(ring: Ring) {
        refusal?.let { throw RingRefused(it) }
        booked[ring.systemId] = ring.fireAt
    }

    override fun cancel(systemId: String) {
        booked -= systemId
    }

    override fun holds(systemId: String) = systemId in booked || systemId in staleTokens

    override fun nextAlarmAt() = booked.values.minOrNull()
}

class FakePhone : Phone {
    override val alarms = FakeAlarms()
    override val ledger = FakeRecords<Booking>()
    override val journal = FakeRecords<JournalEntry>()
    override val unanswered = FakeRecords<Ring>()

    var now = at("06:00")
    var zone = "UTC"
    var soundChanges = 0
    var keeper = RingKeeper(this)
    private var ids = 0

    override fun moment() = Moment(now, TimeZone.getTimeZone(zone))

    override fun newId() = "id-${++ids}"

    override fun onSoundingChanged() {
        soundChanges += 1
    }

    fun bookedTimes() = alarms.booked.values.sorted()

    fun passTimeUntil(time: String) {
        for ((systemId, fireAt) in alarms.booked.toList().sortedBy { it.second }) {
            if (fireAt > at(time)) break
            now = maxOf(now, fireAt)
            alarms.booked -= systemId
            keeper.fire(systemId)
        }
        now = at(time)
    }

    fun rebootAt(time: String) {
        alarms.booked.clear()
        now = at(time)
        keeper = RingKeeper(this)
        keeper.restore()
    }
}

/** Runs at 06:00 on a phone that holds [mainRing] and [backupRing]. */
fun phoneTest(
    name: String,
    body: FakePhone.() -> Unit,
) = test(name) {
    val phone = FakePhone()
    phone.keeper.schedule(mainRing)
    phone.keeper.schedule(backupRing)
    phone.body()
}
