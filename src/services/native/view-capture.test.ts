import { PixelRatio, Platform, type View } from "react-native"
import { captureRef } from "react-native-view-shot"

import { CARD_SIZE } from "@/domain/card"
import { viewCapture } from "@/services/native/view-capture"

jest.mock("react-native-view-shot", () => ({ captureRef: jest.fn(async () => "/tmp/card.jpg") }))

const VIEW = {} as View

describe.each([
  { pixelRatio: 2, widthPoints: 540, heightPoints: 675 },
  { pixelRatio: 2.625, widthPoints: 411.43, heightPoints: 514.29 },
  { pixelRatio: 3, widthPoints: 360, heightPoints: 450 },
])("at pixel ratio $pixelRatio", ({ pixelRatio, widthPoints, heightPoints }) => {
  beforeEach(() => {
    jest.spyOn(PixelRatio, "get").mockReturnValue(pixelRatio)
  })

  it("requests the size in points on iOS", async () => {
    jest.replaceProperty(Platform, "OS", "ios")

    await viewCapture.captureJpeg(VIEW, CARD_SIZE)

    expect(captureRef).toHaveBeenCalledWith(
      VIEW,
      expect.objectContaining({
        width: expect.closeTo(widthPoints),
        height: expect.closeTo(heightPoints),
      }),
    )
  })

  it("requests the size in pixels on Android", async () => {
    jest.replaceProperty(Platform, "OS", "android")

    await viewCapture.captureJpeg(VIEW, CARD_SIZE)

    expect(captureRef).toHaveBeenCalledWith(
      VIEW,
      expect.objectContaining({ width: 1080, height: 1350 }),
    )
  })
})

it.each(["/tmp/card.jpg", "file:///tmp/card.jpg"])("returns %s as a file URI", async (location) => {
  jest.mocked(captureRef).mockResolvedValueOnce(location)

  expect(await viewCapture.captureJpeg(VIEW, CARD_SIZE)).toBe("file:///tmp/card.jpg")
})
