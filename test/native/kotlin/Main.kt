package app.surerise.alarm.rules

import kotlin.system.exitProcess

private var passed = 0
private var failed = 0

fun test(
    name: String,
    body: () -> Unit,
) {
    runCatching(body).onSuccess { passed += 1 }.onFailure { error ->
        failed += 1
        println("FAILED $name\n  $error")
    }
}

fun main() {
    vectorTests()
    fieldsTests()
    bookingTests()
    ringingTests()
    println("$passed passed, $failed failed")
    exitProcess(if (failed == 0) 0 else 1)
}
