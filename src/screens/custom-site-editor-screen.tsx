import { StackActions } from "@react-navigation/native"
import { type ReactElement, useRef } from "react"
import { Keyboard, View } from "react-native"

import { DetailFields } from "@/components/site-editor/detail-fields"
import { PrimaryFields } from "@/components/site-editor/primary-fields"
import { CloseButton } from "@/components/ui/back-button"
import { Button } from "@/components/ui/button"
import { DiscardChangesDialog } from "@/components/ui/discard-changes-dialog"
import { FormLayout, type FormScrollView } from "@/components/ui/form-layout"
import { Screen } from "@/components/ui/screen"
import { findById } from "@/domain/collections"
import {
  createEmptyForm,
  createFormFromSite,
  type CustomSiteErrors,
  validateForm,
} from "@/domain/custom-site-form"
import { useAsyncAction } from "@/hooks/use-async-action"
import { useCustomSiteForm } from "@/hooks/use-custom-site-form"
import { useServices } from "@/hooks/use-services"
import { useUserData } from "@/hooks/use-stores"
import { useToasts } from "@/hooks/use-toasts"
import { useUnsavedChangesGuard } from "@/hooks/use-unsaved-changes-guard"
import type { RootScreenProps } from "@/navigation/routes"

export function CustomSiteEditorScreen({
  route,
}: RootScreenProps<"CustomSiteEditor">): ReactElement {
  const { siteId, initialName } = route.params
  const { haptics } = useServices()
  const savedSite = useUserData((state) => findById(state.customSites, siteId))
  const saveCustomSite = useUserData((state) => state.saveCustomSite)
  const editor = useCustomSiteForm(
    savedSite ? createFormFromSite(savedSite) : createEmptyForm(initialName),
  )
  const guard = useUnsavedChangesGuard(editor.hasChanges)
  const { isRunning: isSaving, runAction } = useAsyncAction()
  const { showSuccess, showError } = useToasts()
  const scrollViewRef = useRef<FormScrollView>(null)
  const detailsOffsetRef = useRef(0)

  function reportErrors(errors: CustomSiteErrors): void {
    Keyboard.dismiss()
    editor.revealErrors()
    const isErrorAboveDetails = errors.name ?? errors.style ?? errors.latitude
    scrollViewRef.current?.scrollTo({ y: isErrorAboveDetails ? 0 : detailsOffsetRef.current })
    if (errors.description === undefined) {
      haptics.playError()
    } else {
      // An overlong description pushes its inline error off the screen.
      showError("Site not saved", errors.description)
    }
  }

  async function saveSite(): Promise<void> {
    const result = validateForm(editor.form)
    if (result.status === "invalid") {
      reportErrors(result.errors)
      return
    }
    const { site, newBadges } = await saveCustomSite(result.fields, siteId)
    guard.leaveScreen(
      savedSite ? StackActions.pop() : StackActions.replace("SiteDetail", { siteId: site.id }),
    )
    showSuccess(savedSite ? "Site saved" : "Site added", newBadges)
  }

  return (
    <Screen title={savedSite ? "Edit site" : "Add a site"} leading={<CloseButton />}>
      <FormLayout
        scrollViewRef={scrollViewRef}
        footer={
          <Button
            label="Save site"
            className="grow"
            isBusy={isSaving || guard.isLeaving}
            onPress={() => runAction("Site not saved", saveSite)}
          />
        }
      >
        <PrimaryFields {...editor} siteId={siteId} />
        <View onLayout={({ nativeEvent }) => (detailsOffsetRef.current = nativeEvent.layout.y)}>
          <DetailFields {...editor} />
        </View>
      </FormLayout>
      <DiscardChangesDialog guard={guard} />
    </Screen>
  )
}
