export class StorageFullError extends Error {
  override name = "StorageFullError"
}
