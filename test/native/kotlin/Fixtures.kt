package app.stillwell.widget.core

import java.io.File
import java.time.Instant
import kotlin.io.path.createTempDirectory

const val ACCOUNT_ID = "account-1"
const val TOKEN = "widget-token"

val fixture = checkNotNull(TestJsonCodec.parse(File("test/fixtures/widgetStates.json").readText()))
val checkInAt = Instant.parse(getCycle("active")["lastCheckInAt"] as String).toEpochMilli()

fun getCycle(name: String): JsonObject = checkNotNull(fixture.getObject("cycles")?.getObject(name))

fun buildSnapshot(vararg overrides: Pair<String, Any?>): String =
    TestJsonCodec.stringify(
        mapOf(
            "formatVersion" to 1,
            "accountId" to ACCOUNT_ID,
            "theme" to "dark",
            "clockOffsetMs" to 0,
            "hasUnsentCheckIn" to false,
            "cycle" to getCycle("active"),
            "writtenAt" to checkInAt,
        ) + overrides,
    )

fun createStore(directory: File = createTempDirectory().toFile()) =
    WidgetStore(directory, TestJsonCodec).apply {
        writeSnapshot(buildSnapshot())
        saveToken(TOKEN)
    }
