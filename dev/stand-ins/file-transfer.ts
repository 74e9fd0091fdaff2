import type { DocumentPicker } from "@/services/document-picker"
import type { PhotoLibrary } from "@/services/photo-library"
import type { PhotoPicker, PickResult } from "@/services/photo-picker"
import type { Sharing } from "@/services/sharing"

// In a browser, every way in is a file input and every way out is a download.

type InputAttributes = Partial<Pick<HTMLInputElement, "accept" | "capture" | "multiple">>

function pickFiles(attributes: InputAttributes): Promise<File[]> {
  const input = Object.assign(document.createElement("input"), { type: "file" }, attributes)
  return new Promise((resolve) => {
    input.addEventListener("change", () => resolve([...(input.files ?? [])]))
    input.addEventListener("cancel", () => resolve([]))
    input.click()
  })
}

async function pickPhotos(attributes: InputAttributes): Promise<PickResult> {
  const files = await pickFiles({ accept: "image/*", ...attributes })
  return { status: "picked", photos: files.map((file) => ({ uri: URL.createObjectURL(file) })) }
}

/** The stand-in file system puts the file name in the URI's fragment. */
async function downloadFile(uri: string): Promise<void> {
  const download = decodeURIComponent(new URL(uri).hash.slice(1))
  Object.assign(document.createElement("a"), { href: uri, download }).click()
}

async function saveFile(uri: string): Promise<{ status: "saved" }> {
  await downloadFile(uri)
  return { status: "saved" }
}

export const photoPicker: PhotoPicker = {
  pickFromLibrary: () => pickPhotos({ multiple: true }),
  takePhoto: () => pickPhotos({ capture: "environment" }),
  getPendingResult: async () => ({ status: "picked", photos: [] }),
}

export const documentPicker: DocumentPicker = {
  pickDocument: async () => {
    const [file] = await pickFiles({})
    return file ? { uri: URL.createObjectURL(file), name: file.name, byteLength: file.size } : null
  },
  saveToDirectory: saveFile,
}

export const photoLibrary: PhotoLibrary = { saveImage: saveFile }

export const sharing: Sharing = {
  shareFile: downloadFile,
  shareText: (text) => downloadFile(`${URL.createObjectURL(new Blob([text]))}#shared.txt`),
}
