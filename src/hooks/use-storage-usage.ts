import { useIsFocused } from "@react-navigation/native"
import { useEffect, useState } from "react"
import { useShallow } from "zustand/react/shallow"

import { measureStorageUsage, type StorageUsage } from "@/backup/storage-usage"
import { createTask } from "@/backup/task"
import { useServices } from "@/hooks/use-services"
import { useUserData } from "@/hooks/use-stores"

export type StorageMeasurement =
  | { status: "measuring" }
  | { status: "failed" }
  | { status: "measured"; usage: StorageUsage }

/** Measures only while the screen is focused, since a tab stays mounted behind the others. */
export function useStorageUsage(): StorageMeasurement {
  const { fileSystem } = useServices()
  const isFocused = useIsFocused()
  const data = useUserData(
    useShallow(({ customSites, visits, earnedBadges, bookmarks, trips }) => ({
      customSites,
      visits,
      earnedBadges,
      bookmarks,
      trips,
    })),
  )
  const [measurement, setMeasurement] = useState<StorageMeasurement>({ status: "measuring" })

  useEffect(() => {
    const controller = new AbortController()
    if (isFocused) {
      measureStorageUsage(fileSystem, data, createTask(controller.signal)).then(
        (usage) => setMeasurement({ status: "measured", usage }),
        () => {
          if (!controller.signal.aborted) {
            setMeasurement({ status: "failed" })
          }
        },
      )
    }
    return () => controller.abort()
  }, [fileSystem, data, isFocused])

  return measurement
}
