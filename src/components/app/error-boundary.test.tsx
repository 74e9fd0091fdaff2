import { render, screen, userEvent } from "@testing-library/react-native"
import { Text } from "react-native"

import { ErrorBoundary } from "@/components/app/error-boundary"
import { ServicesContext } from "@/hooks/use-services"
import { createTestServices } from "@test/fakes/services"

async function renderThrowingChild() {
  jest.useFakeTimers()
  // React logs every error that a boundary catches.
  jest.spyOn(console, "error").mockImplementation()
  const services = await createTestServices()
  const Child = jest.fn().mockImplementation(() => {
    throw new Error("injected render failure")
  })
  render(
    <ServicesContext value={services}>
      <ErrorBoundary>
        <Child />
      </ErrorBoundary>
    </ServicesContext>,
  )
  return { services, Child }
}

it("explains a render failure", async () => {
  await renderThrowingChild()

  expect(screen.getByText("Something went wrong")).toBeOnTheScreen()
})

it("hides the splash screen, in case the first render failed", async () => {
  const { services } = await renderThrowingChild()

  expect(services.hideSplashScreen).toHaveBeenCalled()
})

it("renders its children again on Retry", async () => {
  const { Child } = await renderThrowingChild()
  Child.mockReturnValue(<Text>Recovered</Text>)

  await userEvent.press(screen.getByRole("button", { name: "Retry" }))

  expect(screen.getByText("Recovered")).toBeOnTheScreen()
})
