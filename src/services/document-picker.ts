export interface PickedDocument {
  uri: string
  name: string
  /** Null if the document provider does not report a size. */
  byteLength: number | null
}

export interface DocumentPicker {
  /** Resolves to null if the user cancels. */
  pickDocument: () => Promise<PickedDocument | null>
  /** Copies a file into a directory that the user picks. */
  saveToDirectory: (fileUri: string) => Promise<{ status: "saved" | "canceled" }>
}
