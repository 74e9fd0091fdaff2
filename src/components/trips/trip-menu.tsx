import { useNavigation } from "@react-navigation/native"
import Ellipsis from "lucide-react-native/icons/ellipsis"
import TextCursorInput from "lucide-react-native/icons/text-cursor-input"
import Trash from "lucide-react-native/icons/trash"
import { type ReactElement, useState } from "react"

import { RenameTripForm } from "@/components/trips/rename-trip-form"
import { ActionSheet } from "@/components/ui/action-sheet"
import { ConfirmDialog } from "@/components/ui/confirm-dialog"
import { IconButton } from "@/components/ui/icon-button"
import { Sheet } from "@/components/ui/sheet"
import type { Trip } from "@/domain/trip"
import { useAsyncAction } from "@/hooks/use-async-action"
import { useUserData } from "@/hooks/use-stores"
import { useToasts } from "@/hooks/use-toasts"

export function TripMenu({ trip }: { trip: Trip }): ReactElement {
  const navigation = useNavigation()
  const deleteTrip = useUserData((state) => state.deleteTrip)
  const { runAction } = useAsyncAction()
  const { showSuccess } = useToasts()
  const [overlay, setOverlay] = useState<"menu" | "rename" | "delete" | null>(null)

  function closeOverlay(): void {
    setOverlay(null)
  }

  function confirmDelete(): void {
    closeOverlay()
    runAction("Trip not deleted", async () => {
      await deleteTrip(trip.id)
      navigation.goBack()
      showSuccess("Trip deleted")
    })
  }

  return (
    <>
      <IconButton label="Trip options" icon={Ellipsis} onPress={() => setOverlay("menu")} />
      {overlay === "menu" && (
        <ActionSheet
          title={trip.name}
          actions={[
            { title: "Rename", icon: TextCursorInput, onPress: () => setOverlay("rename") },
            {
              title: "Delete trip",
              icon: Trash,
              isDestructive: true,
              onPress: () => setOverlay("delete"),
            },
          ]}
          onClose={closeOverlay}
        />
      )}
      {overlay === "rename" && (
        <Sheet title="Rename trip" onClose={closeOverlay}>
          <RenameTripForm trip={trip} onRenamed={closeOverlay} />
        </Sheet>
      )}
      {overlay === "delete" && (
        <ConfirmDialog
          title="Delete this trip?"
          message="Its route will be deleted for good. You keep any visits you’ve logged."
          confirmLabel="Delete"
          onConfirm={confirmDelete}
          onCancel={closeOverlay}
        />
      )}
    </>
  )
}
