import type { AccessType, Site } from "@/domain/site"

const ACCESS_LABELS: Record<AccessType, string> = {
  tours: "Tours",
  public: "Public",
  overnight: "Overnight",
  exterior: "Exterior only",
}

export function getAccessLabel(site: Site): string {
  return site.isCustom ? "Added by you" : ACCESS_LABELS[site.accessType]
}
