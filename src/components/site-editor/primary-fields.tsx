import type { ReactElement } from "react"

import { LocationField } from "@/components/site-editor/location-field"
import { StyleField } from "@/components/site-editor/style-field"
import { TextField } from "@/components/ui/text-field"
import type { CustomSiteFormState } from "@/hooks/use-custom-site-form"

interface PrimaryFieldsProps extends CustomSiteFormState {
  /** Undefined for a new site. */
  siteId: string | undefined
}

export function PrimaryFields({
  form,
  errors,
  siteId,
  updateForm,
  setLocation,
}: PrimaryFieldsProps): ReactElement {
  return (
    <>
      <TextField
        label="Name"
        placeholder="What is it called?"
        autoCapitalize="words"
        autoCorrect={false}
        enterKeyHint="done"
        value={form.name}
        error={errors.name}
        onChangeText={(name) => updateForm({ name })}
      />
      <StyleField
        value={form.style}
        error={errors.style}
        onChange={(style) => updateForm({ style })}
      />
      <LocationField
        value={form.coordinates}
        editedSiteId={siteId}
        error={errors.latitude}
        onChange={setLocation}
      />
    </>
  )
}
