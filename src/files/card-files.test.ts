import { existsSync, truncateSync } from "node:fs"

import type { View } from "react-native"

import { getCardResize } from "@/domain/card"
import { saveCard, shareCard } from "@/files/card-files"
import { StorageFullError } from "@/services/storage-full-error"
import { createJpegFile } from "@test/fakes/jpeg"
import { createTestServices, type TestServices } from "@test/fakes/services"

const VIEW = {} as View
const TITLE = "Robie House"

function listTemporaryFiles(services: TestServices) {
  return services.fileSystem.listFileNames("cache/temporary")
}

it("captures the view at 1080 by 1350 pixels", async () => {
  const services = await createTestServices()

  await shareCard(services, VIEW, TITLE)

  expect(services.viewCapture.captureJpeg).toHaveBeenCalledWith(VIEW, { width: 1080, height: 1350 })
})

it("has the encoder correct the capture's size", async () => {
  const services = await createTestServices()

  await shareCard(services, VIEW, TITLE)

  expect(services.imageEncoder.encodeJpeg).toHaveBeenCalledWith(
    expect.any(String),
    expect.objectContaining({ getResize: getCardResize }),
  )
})

it("leaves no file at the capture's location", async () => {
  const services = await createTestServices()
  const captureUri = createJpegFile()
  services.viewCapture.captureJpeg.mockResolvedValue(captureUri)

  await shareCard(services, VIEW, TITLE)

  expect(existsSync(new URL(captureUri))).toBe(false)
})

it.each(["saved", "denied"] as const)("keeps no file after the result “%s”", async (status) => {
  const services = await createTestServices()
  services.photoLibrary.saveImage.mockResolvedValue({ status })

  await saveCard(services, VIEW, TITLE)

  expect(listTemporaryFiles(services)).toEqual([])
})

it("keeps no file when the encoder's output is truncated", async () => {
  const services = await createTestServices()
  const truncatedUri = createJpegFile()
  truncateSync(new URL(truncatedUri), 10)
  services.imageEncoder.encodeJpeg.mockResolvedValue(truncatedUri)

  await expect(shareCard(services, VIEW, TITLE)).rejects.toThrow(StorageFullError)

  expect(listTemporaryFiles(services)).toEqual([])
})

it("keeps a shared file for the receiving app, even after the same card is saved", async () => {
  const services = await createTestServices()
  await shareCard(services, VIEW, TITLE)

  await saveCard(services, VIEW, TITLE)

  expect(listTemporaryFiles(services)).toHaveLength(1)
})
