/** The system share sheet. It does not report whether the user shared or canceled. */
export interface Sharing {
  shareFile: (fileUri: string, mimeType: string) => Promise<void>
  shareText: (text: string) => Promise<void>
}
