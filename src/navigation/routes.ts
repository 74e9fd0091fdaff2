import type { NavigatorScreenParams } from "@react-navigation/native"
import type { NativeStackScreenProps } from "@react-navigation/native-stack"

import type { SiteStyle } from "@/domain/site"
import type { DraftTarget } from "@/domain/visit-draft"

export type TabParams = {
  Map: undefined
  Sites: undefined
  Progress: undefined
  Learn: undefined
  Settings: undefined
}

export type RootStackParams = {
  Tabs: NavigatorScreenParams<TabParams> | undefined
  SiteDetail: { siteId: string }
  /** Without `siteId`, the editor creates a site, starting from `initialName`. */
  CustomSiteEditor: { siteId?: string; initialName?: string }
  VisitEditor: DraftTarget
  VisitDetail: { visitId: string }
  PhotoViewer: { visitId: string; initialIndex: number }
  FeatureDetail: { featureId: string }
  StyleDetail: { style: SiteStyle }
  BadgeDetail: { badgeId: string }
  VisitCard: { visitId: string }
  CollectionCard: undefined
  Trips: undefined
  /** Without `tripId`, the editor creates a trip. */
  TripEditor: { tripId?: string }
  TripDetail: { tripId: string }
  Export: undefined
  Import: undefined
  Privacy: undefined
  About: undefined
}

export type RootScreenProps<Name extends keyof RootStackParams> = NativeStackScreenProps<
  RootStackParams,
  Name
>

// Types useNavigation() everywhere.
declare global {
  namespace ReactNavigation {
    interface RootParamList extends RootStackParams {}
  }
}
