import { useIsFocused } from "@react-navigation/native"
import { act, fireEvent, render, screen } from "@testing-library/react-native"
import { isRunningInExpoGo } from "expo"
import Constants from "expo-constants"
import { Platform } from "react-native"
import { Uniwind } from "uniwind"

import { createDroppedPin, type MapPin } from "@/domain/map-pin"
import { CONTINENTAL_US_REGION, getPinRegion } from "@/domain/map-region"
import type { MapViewProps } from "@/services/map-view"
import { isMapAvailable, MapView } from "@/services/native/map-view"
import { animateToRegion } from "@test/fakes/react-native-maps"

jest.mock("react-native-maps", () => require("@test/fakes/react-native-maps"))
jest.mock("@react-navigation/native", () => ({ useIsFocused: jest.fn() }))
jest.mock("expo", () => ({ isRunningInExpoGo: jest.fn() }))
jest.mock("expo-constants", () => ({ expoConfig: null }))

const IS_ANDROID = Platform.OS === "android"
const CHICAGO = { latitude: 41.88, longitude: -87.62 }
const CHICAGO_REGION = getPinRegion(CHICAGO)

function buildPin(id: string): MapPin {
  const appearance = { style: "prairie", isFilled: true, isCustom: false } as const
  return { id, label: id, coordinates: CHICAGO, appearance }
}

function createMap(props?: Partial<MapViewProps>) {
  return <MapView targetRegion={CONTINENTAL_US_REGION} {...props} />
}

function getNativeMap() {
  return screen.getByTestId("native-map")
}

function emitMapEvent(eventName: string, nativeEvent?: object) {
  fireEvent(getNativeMap(), eventName, { nativeEvent })
}

function finishLoading() {
  emitMapEvent("layout", { layout: { width: 400, height: 800 } })
  emitMapEvent("mapReady")
}

function setFocus(isFocused: boolean) {
  jest.mocked(useIsFocused).mockReturnValue(isFocused)
  screen.rerender(createMap())
}

beforeEach(() => {
  jest.useFakeTimers()
  jest.mocked(useIsFocused).mockReturnValue(true)
  Uniwind.setTheme("light")
})

describe("markers", () => {
  it("are child views on iOS and untracked images on Android", () => {
    render(createMap({ pins: [buildPin("a")] }))

    const { children, centerOffset, image, tracksViewChanges } =
      screen.getByTestId("marker-a").props

    expect({ children, centerOffset, image, tracksViewChanges }).toEqual(
      Platform.select<object>({
        ios: { children: expect.anything(), centerOffset: { x: 0, y: -18 } },
        android: { image: expect.anything(), tracksViewChanges: false },
      }),
    )
  })

  it("are all replaced when a filter changes the set", () => {
    render(createMap({ pins: [buildPin("b")] }))
    const marker = screen.getByTestId("marker-b")

    screen.rerender(createMap({ pins: [buildPin("a"), buildPin("b")] }))

    expect(screen.getByTestId("marker-b") === marker).toBe(false)
  })

  it("stay mounted when one is selected", () => {
    const pins = [buildPin("a"), buildPin("b")]
    render(createMap({ pins }))
    const marker = screen.getByTestId("marker-b")

    screen.rerender(createMap({ pins, activePin: pins[0] }))

    expect(screen.getByTestId("marker-b") === marker).toBe(true)
  })

  it("report the end of a drag", () => {
    const onPinDragEnd = jest.fn()
    render(createMap({ activePin: createDroppedPin(CHICAGO), onPinDragEnd }))

    fireEvent(screen.getByTestId("marker-dropped"), "dragEnd", {
      nativeEvent: { coordinate: CHICAGO },
    })

    expect(onPinDragEnd).toHaveBeenCalledWith(CHICAGO)
  })
})

describe("presses", () => {
  it.each([
    [40, 0.1],
    [-320, 0.1],
  ])(
    "reports a marker with the scale of a region that spans %d°",
    (longitudeDelta, expectedScale) => {
      const onPinPress = jest.fn()
      render(createMap({ onPinPress }))
      finishLoading()
      fireEvent(getNativeMap(), "regionChangeComplete", { ...CHICAGO_REGION, longitudeDelta })

      emitMapEvent("markerPress", { id: "a" })

      expect(onPinPress).toHaveBeenCalledWith("a", expectedScale)
    },
  )

  it.each([
    { delayMs: 300, action: "press", expectedCount: 0 },
    { delayMs: 600, action: "marker-press", expectedCount: 0 },
    { delayMs: 600, action: "press", expectedCount: 1 },
  ])(
    "reports $expectedCount map presses for a $action $delayMs ms after a marker press",
    ({ delayMs, action, expectedCount }) => {
      const onMapPress = jest.fn()
      render(createMap({ onMapPress }))
      emitMapEvent("markerPress", { id: "a" })

      jest.advanceTimersByTime(delayMs)
      emitMapEvent("press", { action, coordinate: CHICAGO })

      expect(onMapPress).toHaveBeenCalledTimes(expectedCount)
    },
  )

  it("reports a landmark's label as a map press", () => {
    const onMapPress = jest.fn()
    render(createMap({ onMapPress }))

    emitMapEvent("poiClick", { coordinate: CHICAGO })

    expect(onMapPress).toHaveBeenCalledWith(CHICAGO)
  })
})

describe("before the map is ready and laid out", () => {
  it("sends no padding and no camera call", () => {
    render(createMap())
    emitMapEvent("mapReady")

    screen.rerender(createMap({ targetRegion: CHICAGO_REGION, topInset: 100 }))

    expect(getNativeMap().props.mapPadding).toBeUndefined()
    expect(animateToRegion).not.toHaveBeenCalled()
  })

  it("keeps a new target region for later", () => {
    render(createMap())
    screen.rerender(createMap({ targetRegion: CHICAGO_REGION }))

    finishLoading()

    expect(animateToRegion.mock.calls).toEqual([[CHICAGO_REGION]])
  })
})

describe("the native map", () => {
  it("unmounts while its screen is unfocused, on Android only", () => {
    render(createMap())

    setFocus(false)

    expect(screen.queryByTestId("native-map") === null).toBe(IS_ANDROID)
  })

  it("keeps the region that the user moved to when focus returns", () => {
    render(createMap())
    fireEvent(getNativeMap(), "regionChangeComplete", CHICAGO_REGION)

    setFocus(false)
    setFocus(true)
    finishLoading()

    expect(animateToRegion).not.toHaveBeenCalled()
    expect(getNativeMap()).toHaveProp(
      "initialRegion",
      Platform.select({ ios: CONTINENTAL_US_REGION, android: CHICAGO_REGION }),
    )
  })

  it("is recreated for a new theme, on Android only", () => {
    render(createMap())
    const lightMap = getNativeMap()

    act(() => Uniwind.setTheme("dark"))

    expect(getNativeMap()).toHaveProp("userInterfaceStyle", "dark")
    expect(getNativeMap() !== lightMap).toBe(IS_ANDROID)
  })

  it.each([
    [null, false],
    [CHICAGO, true],
  ])("given userPosition=%j, sets showsUserLocation=%s", (userPosition, expected) => {
    render(createMap({ userPosition }))

    expect(getNativeMap()).toHaveProp("showsUserLocation", expected)
  })
})

it.each([
  { hasAndroidMapsKey: true, isExpoGo: false, expected: true },
  { hasAndroidMapsKey: false, isExpoGo: true, expected: true },
  { hasAndroidMapsKey: false, isExpoGo: false, expected: !IS_ANDROID },
])(
  "isMapAvailable is $expected for key=$hasAndroidMapsKey, Expo Go=$isExpoGo",
  ({ hasAndroidMapsKey, isExpoGo, expected }) => {
    jest.mocked(isRunningInExpoGo).mockReturnValue(isExpoGo)
    jest.replaceProperty(Constants, "expoConfig", {
      name: "",
      slug: "",
      extra: { hasAndroidMapsKey },
    })

    expect(isMapAvailable()).toBe(expected)
  },
)
