import type { InitialState } from "@react-navigation/native"

import type { VisitDraft } from "@/domain/visit-draft"

/** A stored draft means that the app was killed with its editor open, so the app reopens there. */
export function getInitialState([draft]: VisitDraft[]): InitialState | undefined {
  if (!draft) {
    return undefined
  }
  const { siteId, visitId } = draft
  return {
    routes: [
      { name: "Tabs" },
      { name: "SiteDetail", params: { siteId } },
      { name: "VisitEditor", params: { siteId, visitId } },
    ],
  }
}
