import app.zecchino.widget.display.DisplayContext
import app.zecchino.widget.display.JsonMap
import app.zecchino.widget.display.WidgetDisplay
import app.zecchino.widget.display.WidgetSize
import app.zecchino.widget.display.buildWidgetDisplay
import app.zecchino.widget.display.parseWidgetPrice
import app.zecchino.widget.display.parseWidgetValue
import java.util.TimeZone

/** Prints one result line per case, for kotlinCases.test.js. */
fun runDisplayCases(caseFactories: List<() -> JsonMap>) {
  for (createCase in caseFactories) {
    val displayCase = createCase()
    val expected = displayCase["expected"] as JsonMap
    val display = buildCaseDisplay(displayCase["input"] as JsonMap)
    val actual = flattenDisplay(display).filterKeys { it in expected.keys }
    val name = displayCase["name"]
    println(if (actual == expected) "passed: $name" else "failed: $name, received $actual")
  }
}

private fun buildCaseDisplay(input: JsonMap): WidgetDisplay =
  buildWidgetDisplay(
    (input["value"] as JsonMap?)?.let(::parseWidgetValue),
    (input["fetchedPrice"] as JsonMap?)?.let(::parseWidgetPrice),
    DisplayContext(
      nowMs = (input["nowMs"] as Number).toLong(),
      timeZone = TimeZone.getTimeZone(input["timeZone"] as String),
      size = WidgetSize.valueOf((input["size"] as String).uppercase()),
      neverOpenedText = input["neverOpenedText"] as String,
    ),
  )

private fun flattenDisplay(display: WidgetDisplay): Map<String, Any?> =
  mapOf(
    "state" to display.state,
    "url" to display.url,
    "accessibilityLabel" to display.accessibilityLabel,
    "messageText" to display.messageText,
    "valueText" to display.portfolio?.valueText,
    "captionText" to display.portfolio?.captionText,
    "tone" to display.portfolio?.let { it.tone.name.lowercase() },
    "priceText" to display.quote?.priceText,
    "footerText" to display.quote?.footerText,
    "chartTitle" to display.chart?.titleText,
    "chartHeights" to display.chart?.heights,
  )
