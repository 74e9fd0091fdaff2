import CopyCheck from "lucide-react-native/icons/copy-check"
import Eye from "lucide-react-native/icons/eye"
import Merge from "lucide-react-native/icons/merge"
import type { ReactElement } from "react"

import { ChooseFileButton } from "@/components/settings/choose-file-button"
import { RowGroup } from "@/components/settings/row-group"
import { StepLayout } from "@/components/settings/step-layout"
import { InfoItem } from "@/components/ui/list-item"
import type { ImportStore } from "@/stores/import-store"

export function ImportStartStep({ store }: { store: ImportStore }): ReactElement {
  return (
    <StepLayout
      drawing="backup"
      title="Bring your journal back"
      message="Choose a backup that you exported from Clerestory, on this phone or another."
      footer={<ChooseFileButton store={store} />}
    >
      <RowGroup>
        <InfoItem
          icon={Eye}
          title="You see a summary first"
          description="Nothing changes until you confirm."
        />
        <InfoItem
          icon={Merge}
          title="It adds to what’s here"
          description="If a visit is in both, the later edit is kept."
        />
        <InfoItem
          icon={CopyCheck}
          title="No duplicates"
          description="It’s safe to import the same file twice."
        />
      </RowGroup>
    </StepLayout>
  )
}
