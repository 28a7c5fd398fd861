package app.stillwell.widget.core

/** Replaces Android's org.json. Leaves escape sequences as they are. */
object TestJsonCodec : JsonCodec {
    private val tokenPattern = Regex("""[-\w]+|"(?:[^"\\]|\\.)*"|[{}\[\]]""")

    override fun parse(text: String): JsonObject? {
        val tokens = ArrayDeque(tokenPattern.findAll(text).map { it.value }.toList())
        return runCatching { parseValue(tokens) as JsonObject }.getOrNull()
    }

    override fun stringify(value: JsonObject): String = stringifyValue(value)

    private fun parseValue(tokens: ArrayDeque<String>): Any? =
        when (val token = tokens.removeFirst()) {
            "{" -> parseValuesUntil("}", tokens).chunked(2).associate { (key, value) -> key to value }
            "[" -> parseValuesUntil("]", tokens)
            "null" -> null
            "true", "false" -> token.toBoolean()
            else -> if (token.startsWith('"')) token.removeSurrounding("\"") else token.toLong()
        }

    private fun parseValuesUntil(
        endToken: String,
        tokens: ArrayDeque<String>,
    ): List<Any?> =
        buildList {
            while (tokens.first() != endToken) add(parseValue(tokens))
            tokens.removeFirst()
        }

    private fun stringifyValue(value: Any?): String =
        when (value) {
            is Map<*, *> -> value.entries.joinToString(",", "{", "}") { "\"${it.key}\":${stringifyValue(it.value)}" }
            is List<*> -> value.joinToString(",", "[", "]", transform = ::stringifyValue)
            is String -> "\"$value\""
            else -> value.toString()
        }
}
