import { type ReactElement, useRef, useState } from "react"
import { useStore } from "zustand"

import { CloseButton } from "@/components/ui/back-button"
import { Button } from "@/components/ui/button"
import { DiscardChangesDialog } from "@/components/ui/discard-changes-dialog"
import { FormLayout, type FormScrollView } from "@/components/ui/form-layout"
import { Screen } from "@/components/ui/screen"
import { DateField } from "@/components/visit-editor/date-field"
import { DraftStatus } from "@/components/visit-editor/draft-status"
import { FeatureChecklist } from "@/components/visit-editor/feature-checklist"
import { NotesField } from "@/components/visit-editor/notes-field"
import { PhotosField } from "@/components/visit-editor/photos-field"
import { RatingField } from "@/components/visit-editor/rating-field"
import { useAsyncAction } from "@/hooks/use-async-action"
import { useServices } from "@/hooks/use-services"
import { useSite } from "@/hooks/use-sites"
import { useStores } from "@/hooks/use-stores"
import { useToasts } from "@/hooks/use-toasts"
import { useUnsavedChangesGuard } from "@/hooks/use-unsaved-changes-guard"
import type { RootScreenProps } from "@/navigation/routes"
import { createVisitEditorStore } from "@/stores/visit-editor-store"

export function VisitEditorScreen({ route }: RootScreenProps<"VisitEditor">): ReactElement {
  const services = useServices()
  const { userData } = useStores()
  const site = useSite(route.params.siteId)
  const [editor] = useState(() => createVisitEditorStore(services, userData, route.params))
  const hasChanges = useStore(editor, (state) => state.hasChanges)
  const isAddingPhotos = useStore(
    editor,
    (state) => state.pickingSource !== null || state.pendingPhotoCount > 0,
  )
  const guard = useUnsavedChangesGuard(hasChanges || isAddingPhotos)
  const { isRunning: isSaving, runAction } = useAsyncAction()
  const { showSuccess, showError } = useToasts()
  const scrollViewRef = useRef<FormScrollView>(null)

  async function saveVisit(): Promise<void> {
    const result = await editor.getState().saveVisit()
    if (result.status === "saved") {
      guard.leaveScreen()
      showSuccess("Visit saved", result.newBadges)
    } else if (result.errors.notes === undefined) {
      services.haptics.playError()
      scrollViewRef.current?.scrollTo({ y: 0 })
    } else {
      // Overlong notes push their inline error off the screen.
      showError("Visit not saved", result.errors.notes)
    }
  }

  return (
    <Screen
      title={route.params.visitId === undefined ? "Log visit" : "Edit visit"}
      subtitle={site?.name}
      leading={<CloseButton />}
    >
      <FormLayout
        scrollViewRef={scrollViewRef}
        footer={
          <Button
            label="Save visit"
            className="grow"
            isBusy={isSaving || guard.isLeaving}
            disabled={isAddingPhotos}
            onPress={() => runAction("Visit not saved", saveVisit)}
          />
        }
      >
        <DraftStatus editor={editor} />
        <RatingField editor={editor} />
        <DateField editor={editor} />
        <PhotosField editor={editor} />
        <NotesField editor={editor} />
        {site && <FeatureChecklist editor={editor} typicalFeatureIds={site.typicalFeatureIds} />}
      </FormLayout>
      <DiscardChangesDialog guard={guard} onDiscard={editor.getState().discardChanges} />
    </Screen>
  )
}
