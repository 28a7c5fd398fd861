package app.stillwell.widget.core

import kotlin.system.exitProcess

private var failureCount = 0

fun test(
    name: String,
    body: () -> Unit,
) {
    val failure = runCatching(body).exceptionOrNull()
    println("${if (failure == null) "ok" else "FAILED"} - $name")
    if (failure != null) {
        failure.printStackTrace()
        failureCount += 1
    }
}

fun main() {
    testWidgetContent()
    testWidgetStore()
    testCheckInSender()
    exitProcess(if (failureCount == 0) 0 else 1)
}
