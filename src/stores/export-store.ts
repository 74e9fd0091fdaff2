import { createStore, type StoreApi } from "zustand/vanilla"

import { exportBackup, type ExportedBackup } from "@/backup/export-backup"
import { BACKUP_MIME_TYPE } from "@/backup/format"
import { CanceledError, createTask } from "@/backup/task"
import { discardFiles } from "@/files/cleanup"
import { assertFreeSpace } from "@/files/free-space"
import type { SaveResult } from "@/services/document-picker"
import type { Services } from "@/services/services"
import type { Stores } from "@/stores/stores"

type ExportStep =
  | { status: "idle" }
  | { status: "writing"; fraction: number }
  | { status: "ready"; backup: ExportedBackup }
  | { status: "failed"; error: unknown; requiredBytes: number }

interface ExportState {
  step: ExportStep
  /** `requiredBytes` is the expected size of the file. */
  startExport: (requiredBytes: number) => Promise<void>
  shareBackup: (backup: ExportedBackup) => Promise<void>
  saveBackup: (backup: ExportedBackup) => Promise<SaveResult>
  /** Stops a running export, or deletes a finished one that was never shared or saved. */
  cancelExport: () => void
}

export type ExportStore = StoreApi<ExportState>

/** Holds the state of one open Export screen. */
export function createExportStore(services: Services, { userData, settings }: Stores): ExportStore {
  const { fileSystem, sharing, documentPicker, haptics } = services

  return createStore<ExportState>((set, get) => {
    let controller = new AbortController()
    // Another app may read the file after the screen has closed. The next launch deletes it.
    let isShared = false

    function retainFileUri(backup: ExportedBackup): string {
      isShared = true
      return fileSystem.getUri(backup.path)
    }

    return {
      step: { status: "idle" },

      startExport: async (requiredBytes) => {
        if (get().step.status === "writing") {
          return
        }
        controller = new AbortController()
        const task = createTask(controller.signal, (fraction) =>
          set({ step: { status: "writing", fraction } }),
        )
        try {
          await task.yieldControl(0)
          assertFreeSpace(fileSystem, requiredBytes)
          const local = { data: userData.getState(), lastSort: settings.getState().lastSort }
          const backup = await exportBackup(services, local, task)
          set({ step: { status: "ready", backup } })
          haptics.playSuccess()
        } catch (error) {
          if (error instanceof CanceledError) {
            set({ step: { status: "idle" } })
          } else {
            set({ step: { status: "failed", error, requiredBytes } })
            haptics.playError()
          }
        }
      },

      shareBackup: (backup) => sharing.shareFile(retainFileUri(backup), BACKUP_MIME_TYPE),

      saveBackup: (backup) => documentPicker.saveToDirectory(retainFileUri(backup)),

      cancelExport: () => {
        const { step } = get()
        controller.abort()
        if (step.status === "ready" && !isShared) {
          discardFiles(fileSystem, [step.backup.path])
          set({ step: { status: "idle" } })
        }
      },
    }
  })
}
