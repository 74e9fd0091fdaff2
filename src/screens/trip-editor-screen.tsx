import { StackActions } from "@react-navigation/native"
import { type ReactElement, useState } from "react"
import { useStore } from "zustand"

import { CorridorList } from "@/components/trips/corridor-list"
import { OriginPrompt } from "@/components/trips/origin-prompt"
import { SaveTripBar } from "@/components/trips/save-trip-bar"
import { CloseButton } from "@/components/ui/back-button"
import { DiscardChangesDialog } from "@/components/ui/discard-changes-dialog"
import { Screen } from "@/components/ui/screen"
import { findById } from "@/domain/collections"
import type { Corridor } from "@/domain/corridor"
import { getTripName } from "@/domain/trip-name"
import { useAsyncAction } from "@/hooks/use-async-action"
import { useCorridor } from "@/hooks/use-corridor"
import { usePostCommitValue } from "@/hooks/use-post-commit-value"
import { useUserData } from "@/hooks/use-stores"
import { useToasts } from "@/hooks/use-toasts"
import { useUnsavedChangesGuard } from "@/hooks/use-unsaved-changes-guard"
import type { RootScreenProps } from "@/navigation/routes"
import { createTripEditorStore } from "@/stores/trip-editor-store"

export function TripEditorScreen({ route }: RootScreenProps<"TripEditor">): ReactElement {
  const { tripId } = route.params
  const savedTrip = useUserData((state) => findById(state.trips, tripId))
  const saveTrip = useUserData((state) => state.saveTrip)
  const [editor] = useState(() => createTripEditorStore(savedTrip))
  // Drawing the map and the rows takes longer than a frame, so the controls update first.
  const corridor = usePostCommitValue(useCorridor(editor))
  const hasChanges = useStore(editor, (state) => state.hasChanges)
  const guard = useUnsavedChangesGuard(hasChanges)
  const { isRunning: isSaving, runAction } = useAsyncAction()
  const { showSuccess } = useToasts()

  async function saveAndLeave(chosenCorridor: Corridor): Promise<void> {
    const { siteIds } = editor.getState().draft
    const { id } = await saveTrip({ ...chosenCorridor, siteIds }, tripId)
    guard.leaveScreen(
      savedTrip ? StackActions.pop() : StackActions.replace("TripDetail", { tripId: id }),
    )
    showSuccess("Trip saved")
  }

  return (
    <Screen
      title={savedTrip ? "Edit trip" : "Plan a trip"}
      subtitle={corridor ? getTripName(corridor, savedTrip) : undefined}
      leading={<CloseButton />}
    >
      {corridor ? (
        <>
          <CorridorList editor={editor} corridor={corridor} />
          <SaveTripBar
            editor={editor}
            isBusy={isSaving || guard.isLeaving}
            onSave={() => runAction("Trip not saved", () => saveAndLeave(corridor))}
          />
        </>
      ) : (
        <OriginPrompt editor={editor} />
      )}
      <DiscardChangesDialog guard={guard} />
    </Screen>
  )
}
