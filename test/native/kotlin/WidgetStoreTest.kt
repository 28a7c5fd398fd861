package app.stillwell.widget.core

import java.io.File
import java.time.Instant
import java.util.TimeZone
import kotlin.concurrent.thread
import kotlin.io.path.createTempDirectory
import kotlin.test.assertEquals
import kotlin.test.assertFalse
import kotlin.test.assertNull

fun testWidgetStore() {
    TimeZone.setDefault(TimeZone.getTimeZone("UTC"))

    test("loses no operation while the app and the widget write concurrently") {
        val directory = createTempDirectory().toFile()
        val appStore = createStore(directory)
        repeat(50) { appStore.addOperation(0) }
        val importedOperations = appStore.listOperations()
        val operationTimes = (1L..50L).toList()
        val threads = operationTimes.map { at -> thread { WidgetStore(directory, TestJsonCodec).addOperation(at) } }
        for (operation in importedOperations) {
            appStore.removeOperation(operation.id)
            appStore.writeSnapshot(buildSnapshot())
        }
        threads.forEach(Thread::join)
        assertEquals(operationTimes, appStore.listOperations().map { it.at })
    }

    test("reads the files of release 1.0.0") {
        val snapshot = checkNotNull(readFixture("deviceV1.json").getObject("widgetSnapshot"))
        val accountId = snapshot["accountId"] as String
        val directory = createTempDirectory().toFile()
        File(directory, "operations").mkdir()
        File(directory, "operations/operation-1.json").writeText("""{"id":"operation-1","at":1,"accountId":"$accountId"}""")
        File(directory, "snapshot.json").writeText(TestJsonCodec.stringify(snapshot))
        File(directory, "token.json").writeText("""{"token":"$WIDGET_TOKEN"}""")
        val store = WidgetStore(directory, TestJsonCodec)
        assertEquals(WIDGET_TOKEN, store.readToken())
        assertEquals(listOf(CheckInOperation("operation-1", 1, accountId)), store.listAccountOperations(accountId))
        val content = readEnglishContent(store, Instant.parse("2027-01-08T00:00:00Z").toEpochMilli())
        assertEquals(WidgetStatus.Unsent, content.status)
        assertEquals("We will text your contacts at 1:00\u00a0AM.", content.caption)

        val cycleJson = TestJsonCodec.stringify(getCycle("alerted"))
        File(directory, "response.json").writeText("""{"accountId":"$accountId","cycle":$cycleJson,"writtenAt":1}""")
        assertEquals(getCycle("alerted"), store.readSnapshot()?.getObject("cycle"))
    }

    test("skips a corrupt operation file") {
        val directory = createTempDirectory().toFile()
        val store = createStore(directory).apply { addOperation(checkInAt) }
        File(directory, "operations/corrupt.json").writeText("{\"id\":")
        assertEquals(listOf(checkInAt), store.listOperations().map { it.at })
    }

    test("keeps the cycle with the highest revision, from the app or the widget") {
        val store = createStore()
        store.saveCycle(ACCOUNT_ID, getCycle("paused"), checkInAt)
        store.saveCycle(ACCOUNT_ID, getCycle("snoozed"), checkInAt)
        store.writeSnapshot(buildSnapshot())
        assertEquals(getCycle("paused"), store.readSnapshot()?.getObject("cycle"))
        store.writeSnapshot(buildSnapshot("cycle" to getCycle("stopped")))
        assertEquals(getCycle("stopped"), store.readSnapshot()?.getObject("cycle"))
    }

    test("returns the widget's cycle to the app") {
        val store = createStore().apply { saveCycle(ACCOUNT_ID, getCycle("paused"), checkInAt) }
        val expected = mapOf("accountId" to ACCOUNT_ID, "cycle" to getCycle("paused"), "writtenAt" to checkInAt)
        assertEquals(expected, store.readResponseJson()?.let(TestJsonCodec::parse))
    }

    test("overrides the app's pending flags only with a later response") {
        val store = createStore().apply { saveCycle(ACCOUNT_ID, getCycle("snoozed"), checkInAt + 1) }
        store.writeSnapshot(buildSnapshot("hasUnsentCheckIn" to true, "hasUnconfirmedChange" to true))
        assertEquals(WidgetStatus.InGrace, readEnglishContent(store).status)
        store.writeSnapshot(buildSnapshot("hasUnsentCheckIn" to true, "writtenAt" to checkInAt + 2))
        assertEquals(WidgetStatus.Unsent, readEnglishContent(store).status)
    }

    test("removes the token and cycle of the previous account") {
        val store = createStore().apply { saveCycle(ACCOUNT_ID, getCycle("paused"), checkInAt) }
        store.writeSnapshot(buildSnapshot("accountId" to "account-2"))
        store.saveCycle(ACCOUNT_ID, getCycle("alerted"), checkInAt)
        assertNull(store.readToken())
        assertEquals(getCycle("active"), store.readSnapshot()?.getObject("cycle"))
    }

    test("keeps a token that replaced the rejected one") {
        assertEquals(WIDGET_TOKEN, createStore().apply { removeToken("previous-token") }.readToken())
    }

    test("stores nothing after clear") {
        val directory = createTempDirectory().toFile()
        val store = createStore(directory).apply { addOperation(checkInAt) }
        store.clear()
        store.addOperation(checkInAt)
        store.saveCycle(ACCOUNT_ID, getCycle("paused"), checkInAt)
        assertFalse(directory.exists())
        assertEquals(WidgetStatus.SignedOut, readEnglishContent(store).status)
    }
}
