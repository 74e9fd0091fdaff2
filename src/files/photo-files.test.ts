import { truncateSync } from "node:fs"

import { getPhotoResize } from "@/domain/photo"
import { storePhoto } from "@/files/photo-files"
import { StorageFullError } from "@/services/storage-full-error"
import { createJpegFile } from "@test/fakes/jpeg"
import { createTestServices } from "@test/fakes/services"
import { listPhotoFiles } from "@test/stored-data"

const SOURCE_URI = "file:///IMG_0001.HEIC"

it("stores the photo under a relative, generated name", async () => {
  const services = await createTestServices({ createId: () => "generated" })

  expect(await storePhoto(services, SOURCE_URI)).toEqual({
    id: "generated",
    fileUri: "photos/generated.jpg",
  })
})

it("resizes the photo and encodes it at quality 0.8", async () => {
  const services = await createTestServices()

  await storePhoto(services, SOURCE_URI)

  expect(services.imageEncoder.encodeJpeg).toHaveBeenCalledWith(SOURCE_URI, {
    quality: 0.8,
    getResize: getPhotoResize,
  })
})

it("refuses to start when the disk is almost full", async () => {
  const services = await createTestServices()
  jest.spyOn(services.fileSystem, "getAvailableBytes").mockReturnValue(100_000)

  await expect(storePhoto(services, SOURCE_URI)).rejects.toThrow(StorageFullError)
})

it("keeps no file when the encoder's output is truncated", async () => {
  const services = await createTestServices()
  const truncatedUri = createJpegFile()
  truncateSync(new URL(truncatedUri), 10)
  services.imageEncoder.encodeJpeg.mockResolvedValue(truncatedUri)

  await expect(storePhoto(services, SOURCE_URI)).rejects.toThrow(StorageFullError)

  expect(listPhotoFiles(services)).toEqual([])
})
