import { screen } from "@testing-library/react-native"

import { displayCardImages, exportCard, failCardImage, renderVisitCard } from "@test/actions/cards"
import { pressButton } from "@test/actions/navigation"
import { advanceTime, restartApp } from "@test/render-app"

const CARD_URI = expect.stringMatching(/^file:.*\/clerestory-robie-house-\w+\.jpg$/)

it("shares a JPEG that is named after the site", async () => {
  const { user, services } = await renderVisitCard()

  await exportCard(user, "Share")

  expect(services.sharing.shareFile).toHaveBeenCalledWith(CARD_URI, "image/jpeg")
})

it("saves the card to the photo library and confirms it", async () => {
  const { user, services } = await renderVisitCard()

  await exportCard(user, "Save to Photos")

  expect(services.photoLibrary.saveImage).toHaveBeenCalledWith(CARD_URI)
  expect(screen.getByRole("alert")).toHaveTextContent("Saved to Photos")
})

describe("the capture", () => {
  it("does not start while the picture is loading", async () => {
    const { user, services } = await renderVisitCard()

    await pressButton(user, "Share")

    expect(services.viewCapture.captureJpeg).not.toHaveBeenCalled()
  })

  it("starts once the picture is displayed", async () => {
    const { user, services } = await renderVisitCard()
    await pressButton(user, "Share")

    await displayCardImages()

    expect(services.viewCapture.captureJpeg).toHaveBeenCalledTimes(1)
  })

  it.each(["Photo 2", "Poster"])("waits again after a change to %s", async (optionName) => {
    const { user, services } = await renderVisitCard()
    await displayCardImages()
    await user.press(screen.getByRole("radio", { name: optionName }))

    await pressButton(user, "Share")

    expect(services.viewCapture.captureJpeg).not.toHaveBeenCalled()
  })

  it("does not wait for a photo that failed and was replaced", async () => {
    const { user, services } = await renderVisitCard()
    await failCardImage()

    await exportCard(user, "Share")

    expect(services.viewCapture.captureJpeg).toHaveBeenCalledTimes(1)
  })

  it("is canceled silently when the screen closes", async () => {
    const { user } = await renderVisitCard()
    await pressButton(user, "Share")

    await pressButton(user, "Close")
    await advanceTime(10_000)

    expect(screen.queryByRole("alert")).not.toBeOnTheScreen()
  })
})

describe("during an action", () => {
  it.each([
    ["Save to Photos", "Saving card…"],
    ["Share", "Sharing…"],
  ])("%s reads %s", async (buttonName, busyLabel) => {
    const { user } = await renderVisitCard()

    await pressButton(user, buttonName)

    expect(screen.getByRole("button", { name: busyLabel })).toBeBusy()
  })

  it("the other button is disabled", async () => {
    const { user } = await renderVisitCard()

    await pressButton(user, "Save to Photos")

    expect(screen.getByRole("button", { name: "Share" })).toBeDisabled()
  })

  it("a second tap does nothing", async () => {
    const { user, services } = await renderVisitCard()
    services.photoLibrary.saveImage.mockReturnValue(new Promise(() => undefined))
    await displayCardImages()
    const saveButton = screen.getByRole("button", { name: "Save to Photos" })

    await user.press(saveButton)
    await user.press(saveButton)

    expect(services.photoLibrary.saveImage).toHaveBeenCalledTimes(1)
  })
})

describe("an error is shown", () => {
  it("when the picture fails during the wait", async () => {
    const { user } = await renderVisitCard()
    await pressButton(user, "Share")

    await failCardImage()

    expect(screen.getByText(/^A picture on it didn’t load/)).toBeOnTheScreen()
  })

  it("when the picture is not displayed within 10 seconds", async () => {
    const { user } = await renderVisitCard()
    await pressButton(user, "Share")

    await advanceTime(10_000)

    expect(screen.getByText(/^A picture on it didn’t load/)).toBeOnTheScreen()
  })

  it("when the capture fails", async () => {
    const { user, services } = await renderVisitCard()
    services.viewCapture.captureJpeg.mockRejectedValue(new Error("The view cannot be captured"))

    await exportCard(user, "Share")

    expect(screen.getByRole("alert")).toHaveTextContent(/^Couldn’t share the card/)
  })

  it("when the disk is almost full", async () => {
    const { user, services } = await renderVisitCard()
    jest.spyOn(services.fileSystem, "getAvailableBytes").mockReturnValue(100_000)

    await exportCard(user, "Save to Photos")

    expect(screen.getByRole("alert")).toHaveTextContent(/out of space/)
  })
})

it("deletes a shared file at the next launch", async () => {
  const { user, services } = await renderVisitCard()
  await exportCard(user, "Share")

  await restartApp(services)

  expect(services.fileSystem.listFileNames("cache/temporary")).toEqual([])
})
