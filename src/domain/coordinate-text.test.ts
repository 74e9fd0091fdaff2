import fc from "fast-check"

import { formatCoordinates, parseCoordinates } from "@/domain/coordinate-text"

const ROBIE_HOUSE = { latitude: expect.closeTo(41.7898, 3), longitude: expect.closeTo(-87.596, 3) }

it.each([
  "41.7898, -87.5960",
  "41.7898,-87.5960",
  " 41.7898\t-87.5960\n",
  "(41.7898, −87.5960)",
  "[+41.7898; – 87.5960]",
  "(41,7898000, -87,5960000)",
  "41.7898° N, 87.5960° W",
  "41.7898n 87.5960w",
  "N 41.7898 W 87.5960",
  "87.5960° W, 41.7898° N",
  "41.7898, 87.5960 W",
  "41.7898 North, -87.5960 West",
  "Lat: 41.7898, Long: -87.5960",
  `41°47'23.3"N 87°35'45.6"W`,
  "41°47′23″N 87°35′46″W",
  "41°47’23.3”N 87°35’45.6”W",
  "41 47 23.3, -87 35 45.6",
  "N41° 47.388' W087° 35.760'",
  "https://www.google.com/maps/@41.7898,-87.596,17z",
  "https://www.google.com/maps/place/Robie+House/@41.5,-87.1,9z/data=!4m6!8m2!3d41.7898!4d-87.596",
  "https://www.google.com/maps/search/?api=1&query=41.7898%2C-87.596",
  "https://www.google.com/maps/search/41.7898,+-87.596?entry=tts",
  "maps.google.com/?q=41.7898,-87.596",
  "https://maps.apple.com/?address=5757%20S%20Woodlawn&ll=41.7898,-87.596&q=100%",
  "Robie House https://maps.apple.com/place?coordinate=41.7898%2C-87.596&name=Robie",
  "geo:0,0?q=41.7898,-87.596(Robie%20House)",
])("reads %j", (text) => {
  expect(parseCoordinates(text)).toEqual({ status: "valid", coordinates: ROBIE_HOUSE })
})

it.each(["21.3, -157.86", "61.2, -149.9", "52.9, 173.2", "24.55, -81.8"])(
  "accepts the outlying location %s",
  (text) => {
    expect(parseCoordinates(text)?.status).toBe("valid")
  },
)

it.each([
  ["41.7898, 87.5960", "missing-minus"],
  ["41.7898 N, 87.5960 E", "missing-minus"],
  ["-87.5960, 41.7898", "swapped"],
  ["87.5960, 41.7898", "swapped"],
])("suggests a correction for %j, as %s", (text, error) => {
  expect(parseCoordinates(text)).toEqual({ status: "invalid", error, suggestion: ROBIE_HOUSE })
})

it.each([
  ["41.7898", "incomplete"],
  ["41.7898, -87.5960, 180", "malformed"],
  ["41.78.98, -87.5960", "malformed"],
  ["417898, -875960", "malformed"],
  ["41°67'N 87°35'W", "malformed"],
  ["41.7898 N, 87.5960 N", "malformed"],
  ["51.5, -0.12", "outside-us"],
  ["0, 0", "outside-us"],
  ["https://maps.app.goo.gl/AbC123", "link-without-coordinates"],
])("rejects %j as %s", (text, error) => {
  expect(parseCoordinates(text)).toEqual({ status: "invalid", error })
})

it.each(["", "Oak Park", "New", "60302", "5757 S Woodlawn Ave, Chicago 60637"])(
  "does not treat %j as coordinates",
  (text) => {
    expect(parseCoordinates(text)).toBeNull()
  },
)

it("reads back the coordinates that it formats", () => {
  const latitudes = fc.double({ min: 25, max: 49, noNaN: true })
  const longitudes = fc.double({ min: -124, max: -67, noNaN: true })

  fc.assert(
    fc.property(latitudes, longitudes, (latitude, longitude) => {
      expect(parseCoordinates(formatCoordinates({ latitude, longitude }))).toMatchObject({
        coordinates: {
          latitude: expect.closeTo(latitude, 4),
          longitude: expect.closeTo(longitude, 4),
        },
      })
    }),
    { seed: 1 },
  )
})
