import { useNavigation } from "@react-navigation/native"
import Trash from "lucide-react-native/icons/trash"
import { type ReactElement, useState } from "react"

import { ConfirmDialog } from "@/components/ui/confirm-dialog"
import { IconButton } from "@/components/ui/icon-button"
import { formatCount } from "@/domain/text"
import type { Visit } from "@/domain/visit"
import { useAsyncAction } from "@/hooks/use-async-action"
import { useUserData } from "@/hooks/use-stores"
import { useToasts } from "@/hooks/use-toasts"

export function DeleteVisitButton({ visit }: { visit: Visit }): ReactElement {
  const navigation = useNavigation()
  const deleteVisit = useUserData((state) => state.deleteVisit)
  const { showSuccess } = useToasts()
  const { runAction } = useAsyncAction()
  const [isConfirming, setIsConfirming] = useState(false)
  const photoCount = visit.photos.length
  const contents =
    photoCount === 0 ? "rating and notes" : `rating, notes and ${formatCount(photoCount, "photo")}`

  function confirmDelete(): void {
    setIsConfirming(false)
    runAction("Visit not deleted", async () => {
      await deleteVisit(visit.id)
      navigation.goBack()
      showSuccess("Visit deleted")
    })
  }

  return (
    <>
      <IconButton label="Delete visit" icon={Trash} onPress={() => setIsConfirming(true)} />
      {isConfirming && (
        <ConfirmDialog
          title="Delete this visit?"
          message={`Its ${contents} will be deleted for good. You keep any badges you’ve earned.`}
          confirmLabel="Delete"
          onConfirm={confirmDelete}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </>
  )
}
