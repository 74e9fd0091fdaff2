import FileClock from "lucide-react-native/icons/file-clock"
import TriangleAlert from "lucide-react-native/icons/triangle-alert"
import type { ReactElement } from "react"
import { useStore } from "zustand"

import { Banner } from "@/components/ui/banner"
import type { VisitEditorStore } from "@/stores/visit-editor-store"

export function DraftStatus({ editor }: { editor: VisitEditorStore }): ReactElement | null {
  const isRestored = useStore(editor, (state) => state.isRestored)
  const hasAutosaveFailed = useStore(editor, (state) => state.hasAutosaveFailed)

  if (hasAutosaveFailed) {
    return (
      <Banner
        icon={TriangleAlert}
        message="This draft isn’t being kept. Your phone may be out of space."
      />
    )
  }
  if (isRestored) {
    return <Banner icon={FileClock} message="Draft restored. It isn’t saved as a visit yet." />
  }
  return null
}
