export interface PhotoLibrary {
  /** Asks for add-only permission where the platform requires it. */
  saveImage: (fileUri: string) => Promise<{ status: "saved" | "denied" }>
}
