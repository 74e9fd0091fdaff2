import { getDocumentAsync } from "expo-document-picker"
import { Directory } from "expo-file-system"
import { Platform } from "react-native"

import { documentPicker } from "@/services/native/document-picker"
import { StorageFullError } from "@/services/storage-full-error"

const FILE_URI = "file:///cache/backup.json"
const ASSET = { uri: "content://documents/1", name: "backup.json", lastModified: 0 }

const mockCopyFile = jest.fn()
const mockDirectory = { uri: "content://tree/downloads", list: jest.fn().mockReturnValue([]) }

jest.mock("expo-document-picker", () => ({ getDocumentAsync: jest.fn() }))
jest.mock("expo-file-system", () => ({
  Directory: { pickDirectoryAsync: jest.fn(async () => mockDirectory) },
  File: jest.fn((uri) => ({
    name: "backup.json",
    copy: (...args: unknown[]) => mockCopyFile(uri, ...args),
  })),
  Paths: { availableDiskSpace: 128_000_000 },
}))

describe("pickDocument", () => {
  beforeEach(() => {
    jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: false, assets: [ASSET] })
  })

  it("accepts any file type and skips the blocking cache copy", async () => {
    await documentPicker.pickDocument()

    expect(getDocumentAsync).toHaveBeenCalledWith({ type: "*/*", copyToCacheDirectory: false })
  })

  it("reports an unknown size as null", async () => {
    expect(await documentPicker.pickDocument()).toMatchObject({ uri: ASSET.uri, byteLength: null })
  })

  it("marks the file as a temporary copy on iOS only", async () => {
    const document = await documentPicker.pickDocument()

    expect(document?.isTemporaryCopy).toBe(Platform.OS === "ios")
  })

  it("resolves to null when the user cancels", async () => {
    jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: true, assets: null })

    expect(await documentPicker.pickDocument()).toBeNull()
  })
})

describe("saveToDirectory", () => {
  it("copies the file into the picked directory, without the overwrite option", async () => {
    expect(await documentPicker.saveToDirectory(FILE_URI)).toEqual({ status: "saved" })

    expect(mockCopyFile).toHaveBeenCalledWith(FILE_URI, mockDirectory)
  })

  it("reports a dismissed picker as canceled", async () => {
    jest
      .mocked(Directory)
      .pickDirectoryAsync.mockRejectedValueOnce(
        new Error("The file picker was cancelled by the user"),
      )

    expect(await documentPicker.saveToDirectory(FILE_URI)).toEqual({ status: "canceled" })
  })

  it("reports a file name that is taken", async () => {
    mockCopyFile.mockRejectedValueOnce(new Error("Destination already exists"))

    expect(await documentPicker.saveToDirectory(FILE_URI)).toEqual({ status: "name-taken" })
  })

  it("rejects when the copy fails", async () => {
    mockCopyFile.mockRejectedValueOnce(new Error("EIO"))

    await expect(documentPicker.saveToDirectory(FILE_URI)).rejects.toThrow("EIO")
  })

  it("recognizes a full disk", async () => {
    mockCopyFile.mockRejectedValueOnce(new Error("write failed: ENOSPC (No space left on device)"))

    await expect(documentPicker.saveToDirectory(FILE_URI)).rejects.toThrow(StorageFullError)
  })

  it("deletes the partial file of a failed copy, and no other", async () => {
    const otherFile = { name: "older-backup.json", delete: jest.fn() }
    const partialFile = { name: "backup.json", delete: jest.fn() }
    mockDirectory.list.mockReturnValueOnce([otherFile, partialFile])
    mockCopyFile.mockRejectedValueOnce(new Error("EIO"))

    await expect(documentPicker.saveToDirectory(FILE_URI)).rejects.toThrow("EIO")

    expect(partialFile.delete).toHaveBeenCalled()
    expect(otherFile.delete).not.toHaveBeenCalled()
  })
})
