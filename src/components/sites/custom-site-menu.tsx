import { useNavigation } from "@react-navigation/native"
import Pencil from "lucide-react-native/icons/pencil"
import Trash from "lucide-react-native/icons/trash"
import { type ReactElement, useState } from "react"
import { View } from "react-native"

import { ConfirmDialog } from "@/components/ui/confirm-dialog"
import { ListItem } from "@/components/ui/list-item"
import { Separator } from "@/components/ui/separator"
import type { CustomSite } from "@/domain/site"
import { formatCount } from "@/domain/text"
import { useAsyncAction } from "@/hooks/use-async-action"
import { useUserData } from "@/hooks/use-stores"
import { useToasts } from "@/hooks/use-toasts"
import { useSiteVisits } from "@/hooks/use-visits"

function formatDeleteWarning(siteName: string, visitCount: number): string {
  const subject =
    visitCount === 0
      ? siteName
      : `${siteName} and its ${formatCount(visitCount, "visit")}, with any notes and photos,`
  return `${subject} will be deleted. This can’t be undone.`
}

export function CustomSiteMenu({ site }: { site: CustomSite }): ReactElement {
  const navigation = useNavigation()
  const visits = useSiteVisits(site.id)
  const deleteCustomSite = useUserData((state) => state.deleteCustomSite)
  const { showSuccess } = useToasts()
  const { runAction } = useAsyncAction()
  const [isConfirming, setIsConfirming] = useState(false)

  function confirmDelete(): void {
    setIsConfirming(false)
    runAction("Site not deleted", async () => {
      const { newBadges } = await deleteCustomSite(site.id)
      navigation.goBack()
      showSuccess("Site deleted", newBadges)
    })
  }

  return (
    <View className="mx-4 overflow-hidden rounded-xl bg-card">
      <ListItem
        icon={Pencil}
        title="Edit site"
        onPress={() => navigation.navigate("CustomSiteEditor", { siteId: site.id })}
      />
      <Separator />
      <ListItem
        icon={Trash}
        title="Delete site"
        isDestructive
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmDialog
          title="Delete this site?"
          message={formatDeleteWarning(site.name, visits.length)}
          confirmLabel="Delete"
          onConfirm={confirmDelete}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </View>
  )
}
