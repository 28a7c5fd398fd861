package app.stillwell.widget.core

import com.sun.net.httpserver.HttpServer
import java.net.InetSocketAddress
import java.util.TimeZone
import kotlin.test.assertEquals
import kotlin.test.assertFalse
import kotlin.test.assertNull
import kotlin.test.assertTrue

private data class Request(
    val target: String,
    val authorization: String?,
    val body: JsonObject?,
)

private class SendResult(
    val isComplete: Boolean,
    val requests: List<Request>,
)

private fun buildCycleResponse(name: String) = 200 to TestJsonCodec.stringify(getCycle(name))

private fun buildErrorResponse(statusCode: Int) = statusCode to """{"code":"error"}"""

private fun createStoreWithOperation() = createStore().apply { addOperation(checkInAt) }

/** Sends to a loopback server that closes the connection once [responses] run out. */
private fun sendOperations(
    store: WidgetStore,
    vararg responses: Pair<Int, String>,
    now: Long = checkInAt,
): SendResult {
    val requests = mutableListOf<Request>()
    val server = HttpServer.create(InetSocketAddress("127.0.0.1", 0), 0)
    server.createContext("/") { exchange ->
        val body = TestJsonCodec.parse(exchange.requestBody.reader().readText())
        requests += Request("${exchange.requestMethod} ${exchange.requestURI}", exchange.requestHeaders.getFirst("Authorization"), body)
        responses.getOrNull(requests.lastIndex)?.let { (statusCode, text) ->
            exchange.sendResponseHeaders(statusCode, 0)
            exchange.responseBody.write(text.toByteArray())
        }
        exchange.close()
    }
    server.start()
    try {
        val sender = CheckInSender("http://127.0.0.1:${server.address.port}", store, TestJsonCodec) { now }
        return SendResult(sender.sendOperations(), requests)
    } finally {
        server.stop(0)
    }
}

fun testCheckInSender() {
    TimeZone.setDefault(TimeZone.getTimeZone("Asia/Seoul"))

    test("stores the confirmed cycle and removes the operation") {
        val store = createStoreWithOperation()
        assertTrue(sendOperations(store, buildCycleResponse("snoozed")).isComplete)
        assertEquals(emptyList(), store.listOperations())
        assertEquals(getCycle("snoozed"), store.readSnapshot()?.getObject("cycle"))
    }

    test("retries a dropped connection with the same id and a new deviceTime") {
        val store = createStoreWithOperation()
        assertFalse(sendOperations(store).isComplete)
        val expectedBody =
            mapOf(
                "id" to store.listOperations().single().id,
                "at" to "2027-01-07T09:00:00.000Z",
                "deviceTime" to "2027-01-07T09:01:00.000Z",
                "source" to "widget",
                "timezone" to "Asia/Seoul",
                "utcOffsetMin" to 540L,
            )
        val result = sendOperations(store, buildCycleResponse("active"), now = checkInAt + 60_000)
        assertEquals(listOf(Request("POST /checkins", "Bearer $WIDGET_TOKEN", expectedBody)), result.requests)
    }

    for (case in widgetStates.getObjects("inconclusiveResponses")) {
        val response = case.getLong("status").toInt() to (case["body"] as? String ?: TestJsonCodec.stringify(case["body"] as JsonObject))
        test("keeps the operation and the token after $response") {
            val store = createStoreWithOperation()
            assertFalse(sendOperations(store, response).isComplete)
            assertEquals(1, store.listOperations().size)
            assertEquals(WIDGET_TOKEN, store.readToken())
        }
    }

    for (statusCode in listOf(400, 409)) {
        test("removes the operation and fetches the cycle after a $statusCode rejection") {
            val store = createStoreWithOperation()
            val result = sendOperations(store, buildErrorResponse(statusCode), buildCycleResponse("stopped"))
            assertEquals(listOf("POST /checkins", "GET /cycle"), result.requests.map { it.target })
            assertEquals(emptyList(), store.listOperations())
            assertEquals(WidgetStatus.NotMonitoring, readEnglishContent(store).status)
        }
    }

    test("keeps a rejected operation until the cycle is fetched") {
        val store = createStoreWithOperation()
        assertFalse(sendOperations(store, buildErrorResponse(409), buildErrorResponse(503)).isComplete)
        assertEquals(WidgetStatus.Unsent, readEnglishContent(store).status)
    }

    test("removes a revoked token and leaves the operation for the app") {
        val store = createStoreWithOperation()
        assertTrue(sendOperations(store, buildErrorResponse(401)).isComplete)
        assertNull(store.readToken())
        assertEquals(1, store.listOperations().size)
    }

    test("sends in time order and stops at the first failure") {
        val store = createStore().apply { listOf(3L, 1L, 2L).forEach(::addOperation) }
        val result = sendOperations(store, buildCycleResponse("active"), buildErrorResponse(503))
        assertEquals(listOf(1L, 2L), result.requests.map { it.body?.getIsoTime("at") })
        assertEquals(listOf(2L, 3L), store.listOperations().map { it.at })
    }

    test("never sends or shows another account's operation") {
        val store = createStoreWithOperation()
        store.writeSnapshot(buildSnapshot("accountId" to "account-2"))
        store.saveToken("other-token")
        assertEquals(emptyList(), sendOperations(store).requests)
        assertEquals(WidgetStatus.Active, readEnglishContent(store).status)
    }
}
