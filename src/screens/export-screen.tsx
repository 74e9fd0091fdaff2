import { type ReactElement, useEffect, useState } from "react"
import { useStore } from "zustand"

import { ExportFailureStep } from "@/components/settings/export-failure-step"
import { ExportReadyStep } from "@/components/settings/export-ready-step"
import { ExportStartStep } from "@/components/settings/export-start-step"
import { ProgressStep } from "@/components/settings/progress-step"
import { BackButton } from "@/components/ui/back-button"
import { Screen } from "@/components/ui/screen"
import { useServices } from "@/hooks/use-services"
import { useStores } from "@/hooks/use-stores"
import { createExportStore } from "@/stores/export-store"

export function ExportScreen(): ReactElement {
  const services = useServices()
  const stores = useStores()
  const [store] = useState(() => createExportStore(services, stores))
  const { step, startExport, cancelExport } = useStore(store)

  // Every way of leaving unmounts the screen.
  useEffect(() => () => cancelExport(), [cancelExport])

  return (
    <Screen title="Export" leading={<BackButton />}>
      {step.status === "idle" && (
        <ExportStartStep onStart={(requiredBytes) => void startExport(requiredBytes)} />
      )}
      {step.status === "writing" && (
        <ProgressStep
          title="Creating your backup"
          message="Keep Clerestory open until it’s done."
          fraction={step.fraction}
          onCancel={cancelExport}
        />
      )}
      {step.status === "ready" && <ExportReadyStep store={store} backup={step.backup} />}
      {step.status === "failed" && (
        <ExportFailureStep
          error={step.error}
          requiredBytes={step.requiredBytes}
          onRetry={() => void startExport(step.requiredBytes)}
        />
      )}
    </Screen>
  )
}
