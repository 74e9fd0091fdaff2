import { createId } from "@/services/native/create-id"

jest.mock("expo-crypto", () => ({ getRandomValues: require("node:crypto").randomFillSync }))

it("creates an id that is a valid file name on a case-insensitive file system", () => {
  expect(createId()).toMatch(/^[0-9a-z]{24}$/)
})

it("creates distinct ids", () => {
  const ids = Array.from({ length: 1000 }, () => createId())

  expect(new Set(ids).size).toBe(1000)
})

it("does not use the global crypto object, which Hermes lacks", () => {
  const getGlobalRandomValues = jest.spyOn(globalThis.crypto, "getRandomValues")

  createId()

  expect(getGlobalRandomValues).not.toHaveBeenCalled()
})
