import type { ReactElement } from "react"

import { DeletedRecordView } from "@/components/app/deleted-record-view"
import { VisitCardComposer } from "@/components/cards/visit-card-composer"
import { CloseButton } from "@/components/ui/back-button"
import { Screen } from "@/components/ui/screen"
import { useVisitWithSite } from "@/hooks/use-visits"
import type { RootScreenProps } from "@/navigation/routes"

export function VisitCardScreen({ route }: RootScreenProps<"VisitCard">): ReactElement {
  const visitWithSite = useVisitWithSite(route.params.visitId)

  if (!visitWithSite) {
    return <DeletedRecordView recordName="visit" />
  }
  return (
    <Screen title="Visit card" leading={<CloseButton />}>
      <VisitCardComposer {...visitWithSite} />
    </Screen>
  )
}
