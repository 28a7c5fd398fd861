package app.stillwell.widget.core

import java.io.File
import java.time.Instant
import kotlin.io.path.createTempDirectory

const val ACCOUNT_ID = "account-1"
const val WIDGET_TOKEN = "widget-token"

val widgetStates = readFixture("widgetStates.json")
val checkInAt = Instant.parse(getCycle("active")["lastCheckInAt"] as String).toEpochMilli()

fun readFixture(fileName: String): JsonObject = checkNotNull(TestJsonCodec.parse(File("test/fixtures", fileName).readText()))

/** Reads the generated string resources in [valuesDirectory], as Android does. */
fun readDefaultTexts(valuesDirectory: String): Map<String, String> =
    Regex("name=\"widget_(\\w+)\">(.*)<")
        .findAll(File("android/app/src/main/res/$valuesDirectory/widget_strings.xml").readText())
        .associate { it.groupValues[1] to it.groupValues[2].replace("\\u00a0", "\u00a0").replace("\\'", "'") }

fun readEnglishContent(
    store: WidgetStore,
    now: Long = checkInAt,
) = readContent(store, readDefaultTexts("values"), now)

fun getCycle(name: String): JsonObject = checkNotNull(widgetStates.getObject("cycles")?.getObject(name))

/** Without [overrides], has only the fields that release 1.0.0 wrote. */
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
        saveToken(WIDGET_TOKEN)
    }
