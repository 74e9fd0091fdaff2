import { useState } from "react"

import { findStateCode } from "@/catalog/state-lookup"
import {
  type CustomSiteErrors,
  type CustomSiteForm,
  getLocationChanges,
  type PickedLocation,
  validateForm,
} from "@/domain/custom-site-form"

export interface CustomSiteFormState {
  form: CustomSiteForm
  hasChanges: boolean
  /** Empty until `revealErrors` is called. From then on it follows each change. */
  errors: CustomSiteErrors
  revealErrors: () => void
  updateForm: (changes: Partial<CustomSiteForm>) => void
  setLocation: (location: PickedLocation) => void
}

export function useCustomSiteForm(initialForm: CustomSiteForm): CustomSiteFormState {
  const [form, setForm] = useState(initialForm)
  const [areErrorsVisible, setAreErrorsVisible] = useState(false)
  const validation = areErrorsVisible ? validateForm(form) : null

  return {
    form,
    hasChanges: JSON.stringify(form) !== JSON.stringify(initialForm),
    errors: validation?.status === "invalid" ? validation.errors : {},
    revealErrors: () => setAreErrorsVisible(true),
    updateForm: (changes) => setForm((current) => ({ ...current, ...changes })),
    setLocation: (location) =>
      setForm((current) => ({
        ...current,
        ...getLocationChanges(current, location, findStateCode),
      })),
  }
}
