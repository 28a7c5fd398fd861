package app.stillwell.widget.core

import java.util.TimeZone
import kotlin.test.assertEquals

private fun buildExpectedContent(expected: JsonObject) =
    WidgetContent(
        status = WidgetStatus.valueOf(expected["status"] as String),
        theme = "dark",
        label = expected["label"] as String,
        caption = expected["caption"] as String,
        buttonLabel = expected["buttonLabel"] as String,
        canCheckIn = expected["status"] != "NotMonitoring",
        countdownEndsAt = expected.getIsoTime("countdownEndsAt"),
        nextChangeAt = expected.getIsoTime("nextChangeAt"),
    )

fun testWidgetContent() {
    TimeZone.setDefault(TimeZone.getTimeZone("UTC"))

    for (case in widgetStates.getObjects("stateCases") + widgetStates.getObjects("displayCases")) {
        test("shows the expected content: ${case["name"]}") {
            val overrides = (case["snapshot"] as JsonObject).map { it.key as String to it.value }.toTypedArray()
            val store = createStore().apply { writeSnapshot(buildSnapshot("cycle" to getCycle(case["cycle"] as String), *overrides)) }
            val content = readEnglishContent(store, checkNotNull(case.getIsoTime("deviceTime")))
            assertEquals(buildExpectedContent(case["expected"] as JsonObject), content)
        }
    }

    for ((language, expected) in widgetStates["pausedCycleTimes"] as JsonObject) {
        test("formats the day and time as the app does in $language") {
            val valuesDirectory = if (language == "en") "values" else "values-${"$language".take(2)}"
            val texts = WidgetTexts(mapOf("captionPaused" to "{day} / {time}"), readDefaultTexts(valuesDirectory))
            assertEquals(expected, texts.formatCaption(WidgetStatus.Paused, getCycle("paused")))
        }
    }

    test("is signed out without a widget token") {
        val store = createStore().apply { removeToken(WIDGET_TOKEN) }
        assertEquals(WidgetStatus.SignedOut, readEnglishContent(store).status)
    }

    test("is signed out for an unknown format version") {
        val store = createStore().apply { writeSnapshot(buildSnapshot("formatVersion" to 2)) }
        assertEquals(WidgetStatus.SignedOut, readEnglishContent(store).status)
    }

    test("is not monitoring without a cycle") {
        val store = createStore().apply { writeSnapshot(buildSnapshot("cycle" to null)) }
        assertEquals(WidgetStatus.NotMonitoring, readEnglishContent(store).status)
    }

    test("shows its own queued operation as unsent") {
        assertEquals(WidgetStatus.Unsent, readEnglishContent(createStore().apply { addOperation(checkInAt) }).status)
    }
}
