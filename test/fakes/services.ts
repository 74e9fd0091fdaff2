import { randomUUID } from "node:crypto"

import type { LocationPermission, LocationProvider } from "@/services/location-provider"
import type { PickResult } from "@/services/photo-picker"
import type { Services } from "@/services/services"
import { createMemoryStorage } from "@dev/stand-ins/memory-storage"
import { PinListMap } from "@dev/stand-ins/pin-list-map"
import { createSqlConnection, openSqlJsDatabase } from "@dev/stand-ins/sql-js"
import { lookupAddress } from "@test/fakes/address-lookup"
import { DatePicker } from "@test/fakes/date-picker"
import { createJpegFile } from "@test/fakes/jpeg"
import { createNodeFileSystem } from "@test/fakes/node-file-system"
import { createTemporaryDirectory } from "@test/temporary-directory"

/** 13:00 on January 10 in the tests' default time zone. */
export const CURRENT_TIME = "2027-01-10T19:00:00.000Z"
export const CHICAGO_LOOP = { latitude: 41.8818, longitude: -87.6232 }

const CANCELED_PICK: PickResult = { status: "picked", photos: [] }

/** A phone in Chicago whose user allows location when asked. */
function createLocationProvider(): LocationProvider {
  let permission: LocationPermission = { status: "undetermined" }
  return {
    getPermission: jest.fn(async () => permission),
    requestPermission: jest.fn(async () => {
      permission = { status: "granted", isApproximate: false }
      return permission
    }),
    areServicesEnabled: jest.fn().mockResolvedValue(true),
    openServicesSettings: jest.fn().mockResolvedValue(undefined),
    getLastKnownPosition: jest.fn().mockResolvedValue(null),
    getCurrentPosition: jest.fn().mockResolvedValue(CHICAGO_LOOP),
  }
}

/** A fresh install, with real SQLite and real files. Every other service is a mock that succeeds. */
export async function createTestServices(overrides?: Partial<Services>) {
  const connection = createSqlConnection(await openSqlJsDatabase())
  const services: Services = {
    appVersion: "1.2.3",
    getCurrentTime: jest.fn(() => new Date(CURRENT_TIME)),
    createId: randomUUID,
    hideSplashScreen: jest.fn(),
    openUrl: jest.fn().mockResolvedValue(true),
    openSystemSettings: jest.fn().mockResolvedValue(undefined),
    openDatabase: jest.fn().mockResolvedValue(connection),
    keyValueStorage: createMemoryStorage(),
    fileSystem: createNodeFileSystem(createTemporaryDirectory()),
    location: createLocationProvider(),
    lookupAddress: jest.fn(lookupAddress),
    photoPicker: {
      pickFromLibrary: jest.fn().mockResolvedValue(CANCELED_PICK),
      takePhoto: jest.fn().mockResolvedValue(CANCELED_PICK),
      getPendingResult: jest.fn().mockResolvedValue(CANCELED_PICK),
    },
    imageEncoder: { encodeJpeg: jest.fn(async (sourceUri) => createJpegFile(sourceUri)) },
    viewCapture: { captureJpeg: jest.fn(async () => createJpegFile()) },
    photoLibrary: { saveImage: jest.fn().mockResolvedValue({ status: "saved" }) },
    sharing: {
      shareFile: jest.fn().mockResolvedValue(undefined),
      shareText: jest.fn().mockResolvedValue(undefined),
    },
    documentPicker: {
      pickDocument: jest.fn().mockResolvedValue(null),
      saveToDirectory: jest.fn().mockResolvedValue({ status: "saved" }),
    },
    haptics: { playSelection: jest.fn(), playSuccess: jest.fn(), playError: jest.fn() },
    DatePicker,
    MapView: PinListMap,
    ...overrides,
  }
  return jest.mocked(services)
}

export type TestServices = Awaited<ReturnType<typeof createTestServices>>
