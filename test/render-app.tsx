import { act, render, screen, userEvent } from "@testing-library/react-native"
import { AppState } from "react-native"

import { App } from "@/app"
import type { UserData } from "@/domain/user-data"
import { createTestServices, type TestServices } from "@test/fakes/services"
import { seedStoredData } from "@test/stored-data"

interface RenderOptions {
  data?: Partial<UserData>
  /** For a test that arranges a service before the launch. */
  services?: TestServices
}

/** Launches the whole app on fake timers. */
export async function renderApp(options: RenderOptions = {}) {
  const services = options.services ?? (await createTestServices())
  if (options.data) {
    await seedStoredData(services, options.data)
  }
  jest.useFakeTimers()
  render(<App services={services} />)
  await advanceTime(0)
  return { services, user: userEvent.setup() }
}

/** Kills the app and launches it again. Only what `services` has stored survives. */
export async function restartApp(services: TestServices) {
  screen.unmount()
  await renderApp({ services })
}

export async function advanceTime(durationMs: number) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs))
}

export async function returnToForeground() {
  const { calls, results } = jest.mocked(AppState).addEventListener.mock
  const activeCalls = calls.filter(
    (_, index) => results[index]?.value.remove.mock.calls.length === 0,
  )
  await act(async () => activeCalls.forEach(([, listener]) => listener("active")))
}
