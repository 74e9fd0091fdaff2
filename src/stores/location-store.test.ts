import { createStores } from "@/stores/stores"
import { CHICAGO_LOOP, createTestServices } from "@test/fakes/services"

it("keeps the last known position when no fresh one arrives", async () => {
  const services = await createTestServices()
  services.location.getLastKnownPosition.mockResolvedValue(CHICAGO_LOOP)
  services.location.getCurrentPosition.mockRejectedValue(new Error("location is unavailable"))
  const { location } = await createStores(services)

  const result = await location.getState().locateUser({ mayPrompt: true })

  expect(result).toEqual({ status: "found", position: CHICAGO_LOOP })
})

it("forgets the position when the permission is revoked", async () => {
  const services = await createTestServices()
  const { location } = await createStores(services)
  await location.getState().locateUser({ mayPrompt: true })
  services.location.getPermission.mockResolvedValue({ status: "denied" })

  await location.getState().locateUser({ mayPrompt: false })

  expect(location.getState()).toMatchObject({ position: null, failure: "denied" })
})

it("shares one request between overlapping calls", async () => {
  const services = await createTestServices()
  const { locateUser } = (await createStores(services)).location.getState()

  await Promise.all([locateUser({ mayPrompt: true }), locateUser({ mayPrompt: false })])

  expect(services.location.getCurrentPosition).toHaveBeenCalledTimes(1)
})

it("remembers across launches that the prompt was shown", async () => {
  const services = await createTestServices()
  await (await createStores(services)).location.getState().locateUser({ mayPrompt: true })

  const { settings } = await createStores(services)

  expect(settings.getState().locationAsked).toBe(true)
})
