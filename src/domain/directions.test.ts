import { getDirectionsUrl } from "@/domain/directions"
import { buildCustomSite } from "@dev/scenarios/records"

it("keeps a name's punctuation out of the Android URL's syntax", () => {
  const site = buildCustomSite({
    name: `Tom & Ann's (1952) 100% "Usonia"`,
    latitude: 41,
    longitude: -87,
  })

  expect(getDirectionsUrl(site, "android")).toBe(
    "geo:0,0?q=41,-87(Tom%20%26%20Ann's%201952%20100%25%20%22Usonia%22)",
  )
})

it("never writes a coordinate in exponent notation", () => {
  const site = buildCustomSite({ latitude: 41.123456789, longitude: 1e-9 })

  expect(getDirectionsUrl(site, "ios")).toBe("maps:?daddr=41.123457,0")
})
