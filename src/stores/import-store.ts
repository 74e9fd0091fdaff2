import { createStore, type StoreApi } from "zustand/vanilla"

import { discardStagedBackup, stageBackup, type StagedBackup } from "@/backup/stage-backup"
import { createTask } from "@/backup/task"
import type { Badge } from "@/domain/badges"
import { hasRecordChanges } from "@/domain/merge"
import type { PickedDocument } from "@/services/document-picker"
import type { Services } from "@/services/services"
import type { Stores } from "@/stores/stores"

type ImportStep =
  | { status: "idle" }
  | { status: "reading"; fraction: number }
  | { status: "staged"; backup: StagedBackup; document: PickedDocument }
  | { status: "committing" | "committed" | "up-to-date"; backup: StagedBackup }
  | { status: "failed"; error: unknown; document: PickedDocument }

interface ImportState {
  step: ImportStep
  /** Opens the document picker and stages the picked file. Rejects only if the picker fails. */
  pickBackup: () => Promise<void>
  /** Resolves to the badges that neither the phone nor the backup had earned alone. */
  commitImport: () => Promise<Badge[]>
  /** Stops reading and deletes the staged files. Does nothing once the commit has started. */
  cancelImport: () => void
}

export type ImportStore = StoreApi<ImportState>

/** Holds the state of one open Import screen. */
export function createImportStore(services: Services, { userData, settings }: Stores): ImportStore {
  const { fileSystem, documentPicker, haptics } = services

  return createStore<ImportState>((set, get) => {
    let controller = new AbortController()

    function reportFailure(error: unknown, document: PickedDocument): void {
      set({ step: { status: "failed", error, document } })
      haptics.playError()
    }

    // A native copy cannot be interrupted, so a canceled run can outlast the start of the next one.
    // It must therefore leave the step alone once its signal is aborted.
    async function stageDocument(document: PickedDocument, signal: AbortSignal): Promise<void> {
      const task = createTask(signal, (fraction) => set({ step: { status: "reading", fraction } }))
      try {
        await task.yieldControl(0)
        const local = { data: userData.getState(), lastSort: settings.getState().lastSort }
        const backup = await stageBackup(services, document, local, task)
        if (signal.aborted) {
          discardStagedBackup(fileSystem, backup)
        } else if (hasRecordChanges(backup) || backup.newSort) {
          set({ step: { status: "staged", backup, document } })
        } else {
          set({ step: { status: "up-to-date", backup } })
        }
      } catch (error) {
        if (!signal.aborted) {
          reportFailure(error, document)
        }
      }
    }

    return {
      step: { status: "idle" },

      pickBackup: async () => {
        controller = new AbortController()
        const { signal } = controller
        const document = await documentPicker.pickDocument()
        if (document) {
          await stageDocument(document, signal)
        }
      },

      commitImport: async () => {
        const { step } = get()
        if (step.status !== "staged") {
          return []
        }
        const { backup, document } = step
        set({ step: { status: "committing", backup } })

        let newBadges: Badge[]
        try {
          newBadges = await userData.getState().importRecords(backup.changes)
        } catch (error) {
          discardStagedBackup(fileSystem, backup)
          reportFailure(error, document)
          return []
        }

        if (backup.newSort) {
          settings.getState().setLastSort(backup.newSort)
        }
        set({ step: { status: "committed", backup } })
        haptics.playSuccess()
        return newBadges
      },

      cancelImport: () => {
        const { step } = get()
        controller.abort()
        if (step.status === "staged") {
          discardStagedBackup(fileSystem, step.backup)
        }
        if (step.status === "reading" || step.status === "staged") {
          set({ step: { status: "idle" } })
        }
      },
    }
  })
}
