import type { Scenario } from "@dev/scenarios/scenario"

export const FAULT_SCENARIOS: Record<string, Scenario> = {
  "storage-full": (services) => ({
    ...services,
    fileSystem: { ...services.fileSystem, getAvailableBytes: () => 0 },
    openDatabase: async () => ({
      ...(await services.openDatabase()),
      runStatement: () => Promise.reject(new Error("database or disk is full")),
    }),
  }),
  "startup-error": (services) => ({
    ...services,
    openDatabase: () => Promise.reject(new Error("unable to open database file")),
  }),
  "no-maps-key": (services) => ({ ...services, MapView: null }),
  "lookup-timeout": (services) => ({
    ...services,
    lookupAddress: () => new Promise(() => undefined),
  }),
  "capture-pending": (services) => ({
    ...services,
    viewCapture: { captureJpeg: () => new Promise(() => undefined) },
  }),
  "pick-pending": (services) => ({
    ...services,
    photoPicker: { ...services.photoPicker, pickFromLibrary: () => new Promise(() => undefined) },
  }),
  "camera-denied": (services) => ({
    ...services,
    photoPicker: { ...services.photoPicker, takePhoto: async () => ({ status: "denied" }) },
  }),
  "photos-denied": (services) => ({
    ...services,
    photoLibrary: { saveImage: async () => ({ status: "denied" }) },
  }),
}
