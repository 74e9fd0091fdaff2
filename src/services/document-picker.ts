export interface PickedDocument {
  uri: string
  name: string
  /** Null if the document provider does not report a size. */
  byteLength: number | null
  /** Whether `uri` is a copy that the system made for the app, which the app may move. */
  isTemporaryCopy?: boolean
}

export interface SaveResult {
  status: "saved" | "canceled" | "name-taken"
}

export interface DocumentPicker {
  /** Resolves to null if the user cancels. */
  pickDocument: () => Promise<PickedDocument | null>
  /** Copies a file into a directory that the user picks. Never replaces a file. */
  saveToDirectory: (fileUri: string) => Promise<SaveResult>
}
