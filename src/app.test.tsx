import { screen } from "@testing-library/react-native"

import { pressButton } from "@test/actions/navigation"
import { createTestServices } from "@test/fakes/services"
import { renderApp } from "@test/render-app"

async function renderFailedLaunch() {
  const services = await createTestServices()
  services.openDatabase.mockRejectedValueOnce(new Error("unable to open database file"))
  return renderApp({ services })
}

it("hides the splash screen once the app is ready", async () => {
  const { services } = await renderApp()

  expect(services.hideSplashScreen).toHaveBeenCalled()
})

it("replaces the splash screen with an error when the database does not open", async () => {
  const { services } = await renderFailedLaunch()

  expect(screen.getByText("Couldn’t open your journal")).toBeOnTheScreen()
  expect(services.hideSplashScreen).toHaveBeenCalled()
})

it("starts on Retry", async () => {
  const { user } = await renderFailedLaunch()

  await pressButton(user, "Retry")

  expect(await screen.findByRole("checkbox", { name: "Prairie" })).toBeOnTheScreen()
})

it("asks for an update when the database is from a newer version", async () => {
  const services = await createTestServices()
  await (await services.openDatabase()).executeScript("PRAGMA user_version = 999")

  await renderApp({ services })

  expect(screen.getByText(/newer version of Clerestory/)).toBeOnTheScreen()
})
