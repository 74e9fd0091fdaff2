import { File, Paths } from "expo-file-system"

import { fileSystem } from "@/services/native/file-system"
import { StorageFullError } from "@/services/storage-full-error"

// jest-expo backs expo-file-system with the library's own in-memory implementation.

function createSourceFile(text: string) {
  const file = new File(Paths.cache, "source.jpg")
  file.write(text)
  return file.uri
}

function openFailingWriter(errorMessage: string, availableBytes: number) {
  jest.spyOn(Paths, "availableDiskSpace", "get").mockReturnValue(availableBytes)
  const openFile = jest.spyOn(File.prototype, "open")
  const writer = fileSystem.openWriter("cache/temporary/backup.json")
  jest.spyOn(openFile.mock.results[0]?.value, "writeBytes").mockImplementation(() => {
    throw new Error(errorMessage)
  })
  return writer
}

afterEach(() => {
  jest.restoreAllMocks()
  for (const entry of [...Paths.document.list(), ...Paths.cache.list()]) {
    entry.delete()
  }
})

describe("getUri", () => {
  it.each([
    ["documents/photos/a.jpg", "file:///mock/document/photos/a.jpg"],
    ["cache/temporary/a.jpg", "file:///mock/cache/temporary/a.jpg"],
    ["cache/100% #1?.jpg", "file:///mock/cache/100%25%20%231%3F.jpg"],
  ] as const)("resolves %s", (path, expectedUri) => {
    expect(fileSystem.getUri(path)).toBe(expectedUri)
  })
})

describe("a missing path", () => {
  it("has no byte length", () => {
    expect(fileSystem.getByteLength("documents/photos/a.jpg")).toBeNull()
  })

  it("lists no files", () => {
    expect(fileSystem.listFileNames("documents/photos")).toEqual([])
  })

  it("is deleted without an error", () => {
    expect(() => fileSystem.deleteFile("documents/photos/a.jpg")).not.toThrow()
  })
})

it("lists a directory's files by name", () => {
  fileSystem.writeBase64("documents/photos/a.jpg", btoa("a"))

  expect(fileSystem.listFileNames("documents/photos")).toEqual(["a.jpg"])
})

it("never deletes a directory", () => {
  fileSystem.writeBase64("documents/photos/nested/b.jpg", btoa("b"))

  fileSystem.deleteFile("documents/photos/nested")

  expect(fileSystem.getByteLength("documents/photos/nested/b.jpg")).toBe(1)
})

describe.each(["copyFromUri", "moveFromUri"] as const)("%s", (method) => {
  it("creates missing parent directories", async () => {
    await fileSystem[method](createSourceFile("new"), "documents/photos/a.jpg")

    expect(await fileSystem.readBase64("documents/photos/a.jpg")).toBe(btoa("new"))
  })

  it("replaces an existing file", async () => {
    fileSystem.writeBase64("documents/photos/a.jpg", btoa("old"))

    await fileSystem[method](createSourceFile("new"), "documents/photos/a.jpg")

    expect(await fileSystem.readBase64("documents/photos/a.jpg")).toBe(btoa("new"))
  })
})

it("leaves nothing of a longer file that a writer replaces", async () => {
  fileSystem.writeBase64("cache/backup.json", btoa("a longer file"))

  const writer = fileSystem.openWriter("cache/backup.json")
  writer.write(new TextEncoder().encode("sho"))
  writer.write(new TextEncoder().encode("rt"))
  writer.close()

  expect(await fileSystem.readBase64("cache/backup.json")).toBe(btoa("short"))
})

it.each([
  { offset: 1, expectedText: "bc" },
  { offset: 3, expectedText: "d" },
  { offset: 4, expectedText: "" },
])("reads '$expectedText' at offset $offset", ({ offset, expectedText }) => {
  fileSystem.writeBase64("cache/backup.json", btoa("abcd"))
  const reader = fileSystem.openReader("cache/backup.json")

  reader.seek(offset)

  expect(new TextDecoder().decode(reader.read(2))).toBe(expectedText)
})

describe("a failed write", () => {
  it("is a full disk if Android says so, although its free space counts reserved blocks", () => {
    const writer = openFailingWriter("Unable to write: 'No space left on device'", 128_000_000)

    expect(() => writer.write(new Uint8Array(1))).toThrow(StorageFullError)
  })

  it("is a full disk if little space is left, whatever the language of the message", () => {
    const writer = openFailingWriter("Auf dem Volume ist kein Speicherplatz mehr.", 1_000_000)

    expect(() => writer.write(new Uint8Array(1))).toThrow(StorageFullError)
  })

  it("keeps its own error if space is left", () => {
    const writer = openFailingWriter("Permission denied", 128_000_000)

    expect(() => writer.write(new Uint8Array(1))).toThrow("Permission denied")
  })

  it("is a full disk if a copy fails with ENOSPC", async () => {
    const error = new Error("write failed: ENOSPC (No space left on device)")
    jest.spyOn(File.prototype, "copy").mockRejectedValue(error)

    const result = fileSystem.copyFromUri(createSourceFile("new"), "cache/backup.json")

    await expect(result).rejects.toThrow(StorageFullError)
  })
})
