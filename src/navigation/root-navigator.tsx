import { NavigationContainer } from "@react-navigation/native"
import { createNativeStackNavigator } from "@react-navigation/native-stack"
import { type ReactElement, useState } from "react"

import { OverlayHost } from "@/components/ui/overlay"
import { useStores } from "@/hooks/use-stores"
import { getInitialState } from "@/navigation/initial-state"
import type { RootStackParams } from "@/navigation/routes"
import { TabNavigator } from "@/navigation/tab-navigator"
import { useNavigationTheme } from "@/navigation/use-navigation-theme"
import { AboutScreen } from "@/screens/about-screen"
import { BadgeDetailScreen } from "@/screens/badge-detail-screen"
import { CollectionCardScreen } from "@/screens/collection-card-screen"
import { CustomSiteEditorScreen } from "@/screens/custom-site-editor-screen"
import { ExportScreen } from "@/screens/export-screen"
import { FeatureDetailScreen } from "@/screens/feature-detail-screen"
import { ImportScreen } from "@/screens/import-screen"
import { PhotoViewerScreen } from "@/screens/photo-viewer-screen"
import { PrivacyScreen } from "@/screens/privacy-screen"
import { SiteDetailScreen } from "@/screens/site-detail-screen"
import { StyleDetailScreen } from "@/screens/style-detail-screen"
import { TripDetailScreen } from "@/screens/trip-detail-screen"
import { TripEditorScreen } from "@/screens/trip-editor-screen"
import { TripsScreen } from "@/screens/trips-screen"
import { VisitCardScreen } from "@/screens/visit-card-screen"
import { VisitDetailScreen } from "@/screens/visit-detail-screen"
import { VisitEditorScreen } from "@/screens/visit-editor-screen"

const Stack = createNativeStackNavigator<RootStackParams>()

export function RootNavigator(): ReactElement {
  const theme = useNavigationTheme()
  const { userData } = useStores()
  const [initialState] = useState(() => getInitialState(userData.getState().drafts))

  return (
    <NavigationContainer theme={theme} initialState={initialState}>
      <OverlayHost>
        <Stack.Navigator screenOptions={{ headerShown: false }}>
          <Stack.Screen name="Tabs" component={TabNavigator} />
          <Stack.Screen name="SiteDetail" component={SiteDetailScreen} />
          <Stack.Screen name="VisitDetail" component={VisitDetailScreen} />
          <Stack.Screen name="FeatureDetail" component={FeatureDetailScreen} />
          <Stack.Screen name="StyleDetail" component={StyleDetailScreen} />
          <Stack.Screen name="BadgeDetail" component={BadgeDetailScreen} />
          <Stack.Screen name="Trips" component={TripsScreen} />
          <Stack.Screen name="TripDetail" component={TripDetailScreen} />
          <Stack.Screen name="Export" component={ExportScreen} />
          <Stack.Screen name="Import" component={ImportScreen} />
          <Stack.Screen name="Privacy" component={PrivacyScreen} />
          <Stack.Screen name="About" component={AboutScreen} />
          <Stack.Screen
            name="PhotoViewer"
            component={PhotoViewerScreen}
            options={{ animation: "fade", gestureEnabled: false }}
          />
          {/* Cards that slide up, not modals: a native iOS modal would cover toasts and sheets. */}
          <Stack.Group
            screenOptions={{
              animation: "slide_from_bottom",
              animationDuration: 300,
              fullScreenGestureEnabled: false,
            }}
          >
            <Stack.Screen name="VisitEditor" component={VisitEditorScreen} />
            <Stack.Screen name="CustomSiteEditor" component={CustomSiteEditorScreen} />
            <Stack.Screen name="TripEditor" component={TripEditorScreen} />
            <Stack.Screen name="VisitCard" component={VisitCardScreen} />
            <Stack.Screen name="CollectionCard" component={CollectionCardScreen} />
          </Stack.Group>
        </Stack.Navigator>
      </OverlayHost>
    </NavigationContainer>
  )
}
