export interface SaveImageResult {
  status: "saved" | "denied"
}

export interface PhotoLibrary {
  /** Copies the file, after asking for add-only permission where the platform requires it. */
  saveImage: (fileUri: string) => Promise<SaveImageResult>
}
