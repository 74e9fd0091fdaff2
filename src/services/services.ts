import type { ComponentType } from "react"

import type { AddressLookup } from "@/services/address-lookup"
import type { DatePickerProps } from "@/services/date-picker"
import type { DocumentPicker } from "@/services/document-picker"
import type { FileSystem } from "@/services/file-system"
import type { Haptics } from "@/services/haptics"
import type { ImageEncoder } from "@/services/image-encoder"
import type { KeyValueStorage } from "@/services/key-value-storage"
import type { LocationProvider } from "@/services/location-provider"
import type { MapViewProps } from "@/services/map-view"
import type { PhotoLibrary } from "@/services/photo-library"
import type { PhotoPicker } from "@/services/photo-picker"
import type { Sharing } from "@/services/sharing"
import type { SqlConnection } from "@/services/sql-connection"
import type { ViewCapture } from "@/services/view-capture"

/** Everything that touches the device. An entry point hands one implementation to `<App>`. */
export interface Services {
  appVersion: string
  getCurrentTime: () => Date
  createId: () => string
  hideSplashScreen: () => void
  /** Rejects if no app handles the URL. */
  openUrl: (url: string) => Promise<unknown>
  openSystemSettings: () => Promise<void>
  openDatabase: () => Promise<SqlConnection>
  keyValueStorage: KeyValueStorage
  fileSystem: FileSystem
  location: LocationProvider
  lookupAddress: AddressLookup
  photoPicker: PhotoPicker
  imageEncoder: ImageEncoder
  viewCapture: ViewCapture
  photoLibrary: PhotoLibrary
  sharing: Sharing
  documentPicker: DocumentPicker
  haptics: Haptics
  DatePicker: ComponentType<DatePickerProps>
  /** Null in an Android build that has no Google Maps key. */
  MapView: ComponentType<MapViewProps> | null
}
