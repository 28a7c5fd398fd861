package app.stillwell.widget.core

import kotlin.test.assertEquals
import kotlin.test.assertFalse
import kotlin.test.assertTrue

fun testWidgetContent() {
    for (case in fixture.getObjects("cases")) {
        test("shows the state and countdown: ${case["name"]}") {
            val store = createStore()
            store.writeSnapshot(buildSnapshot("cycle" to getCycle(case["cycle"] as String), "clockOffsetMs" to case["clockOffsetMs"]))
            val expected = checkNotNull(case.getObject("expected"))
            assertEquals(
                WidgetContent(
                    status = WidgetStatus.valueOf(expected["state"] as String? ?: "NotMonitoring"),
                    theme = "dark",
                    countdownEndsAt = expected.getIsoTime("countdownEndsAt"),
                    nextChangeAt = expected.getIsoTime("nextChangeAt"),
                ),
                readContent(store, checkNotNull(case.getIsoTime("deviceTime"))),
            )
        }
    }

    test("is signed out without a token") {
        val store = createStore().apply { removeToken(TOKEN) }
        assertEquals(WidgetStatus.SignedOut, readContent(store, checkInAt).status)
    }

    test("is signed out for an unknown format version") {
        val store = createStore().apply { writeSnapshot(buildSnapshot("formatVersion" to 2)) }
        assertEquals(WidgetStatus.SignedOut, readContent(store, checkInAt).status)
    }

    test("is not monitoring without a cycle") {
        val store = createStore().apply { writeSnapshot(buildSnapshot("cycle" to null)) }
        assertEquals(WidgetStatus.NotMonitoring, readContent(store, checkInAt).status)
    }

    test("keeps the server's state while a check-in is unsent") {
        val deadlineAt = checkNotNull(getCycle("active").getIsoTime("deadlineAt"))
        val content = readContent(createStore().apply { addOperation(deadlineAt) }, deadlineAt)
        assertEquals(WidgetStatus.Due, content.status)
        assertTrue(content.hasUnsentCheckIn)
    }

    test("confirms a check-in for one minute") {
        val store = createStore()
        assertTrue(readContent(store, checkInAt).isRecentlyConfirmed)
        assertEquals(checkInAt + 60_000, readContent(store, checkInAt).nextChangeAt)
        assertFalse(readContent(store, checkInAt + 60_000).isRecentlyConfirmed)
    }

    test("shows the app's unsent check-in and no confirmation") {
        val content = readContent(createStore().apply { writeSnapshot(buildSnapshot("hasUnsentCheckIn" to true)) }, checkInAt)
        assertTrue(content.hasUnsentCheckIn)
        assertFalse(content.isRecentlyConfirmed)
    }
}
