import { act, screen } from "@testing-library/react-native"
import { BackHandler } from "react-native"

import { pressButton } from "@test/actions/navigation"
import { renderRatedVisit } from "@test/actions/visits"

type BackListener = Parameters<typeof BackHandler.addEventListener>[1]

/** As on Android, the newest listener is called first, and one that returns true ends the press. */
function mockBackButton() {
  const listeners = new Set<BackListener>()
  jest.spyOn(BackHandler, "addEventListener").mockImplementation((_eventName, listener) => {
    listeners.add(listener)
    return { remove: () => listeners.delete(listener) }
  })
  const event = { type: "hardwareBackPress", timeStamp: 0 }
  return () => act(async () => [...listeners].toReversed().some((listener) => listener(event)))
}

it.each([
  { overlay: "sheet", buttonName: "About Cantilever", text: "The idea" },
  { overlay: "dialog", buttonName: "Close", text: "Discard your changes?" },
])("closes an open $overlay and stays on the screen", async ({ buttonName, text }) => {
  const pressBackButton = mockBackButton()
  const { user } = await renderRatedVisit()
  await pressButton(user, buttonName)
  const overlayText = screen.getByText(text)

  await pressBackButton()

  expect(overlayText).not.toBeOnTheScreen()
  expect(screen.getByRole("radio", { name: "4 stars" })).toBeChecked()
})
