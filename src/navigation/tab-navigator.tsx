import {
  type BottomTabNavigationOptions,
  createBottomTabNavigator,
} from "@react-navigation/bottom-tabs"
import BookOpen from "lucide-react-native/icons/book-open"
import Landmark from "lucide-react-native/icons/landmark"
import LayoutGrid from "lucide-react-native/icons/layout-grid"
import MapIcon from "lucide-react-native/icons/map"
import Settings from "lucide-react-native/icons/settings"
import type { ReactElement } from "react"
import { Platform, useWindowDimensions } from "react-native"
import { useSafeAreaInsets } from "react-native-safe-area-context"

import { Icon, type IconGlyph } from "@/components/ui/icon"
import { useServices } from "@/hooks/use-services"
import { useThemeColor } from "@/lib/theme"
import type { TabParams } from "@/navigation/routes"
import { LearnScreen } from "@/screens/learn-screen"
import { MapScreen } from "@/screens/map-screen"
import { ProgressScreen } from "@/screens/progress-screen"
import { SettingsScreen } from "@/screens/settings-screen"
import { SitesScreen } from "@/screens/sites-screen"

const ICON_AREA_HEIGHT = 41
const LABEL_HEIGHT = 15

const TAB_ICONS: Record<keyof TabParams, IconGlyph> = {
  Map: MapIcon,
  Sites: Landmark,
  Progress: LayoutGrid,
  Learn: BookOpen,
  Settings,
}

const Tab = createBottomTabNavigator<TabParams>()

function renderTabIcon(tabName: keyof TabParams, isFocused: boolean): ReactElement {
  return (
    <Icon
      glyph={TAB_ICONS[tabName]}
      size={22}
      color={isFocused ? "foreground" : "muted-foreground"}
      strokeWidth={isFocused ? 2.25 : 1.75}
    />
  )
}

export function TabNavigator(): ReactElement {
  const { haptics } = useServices()
  const insets = useSafeAreaInsets()
  const { fontScale } = useWindowDimensions()
  // iOS keeps tab labels at one size and enlarges them on a long press instead.
  const labelScale = Platform.OS === "ios" ? 1 : Math.max(fontScale, 1)
  const inactiveColor = useThemeColor("muted-foreground")

  function getTabOptions(tabName: keyof TabParams): BottomTabNavigationOptions {
    return {
      headerShown: false,
      tabBarIcon: ({ focused }) => renderTabIcon(tabName, focused),
      tabBarInactiveTintColor: inactiveColor,
      tabBarLabelPosition: "below-icon",
      tabBarLabelStyle: { fontSize: 11 },
      tabBarStyle: {
        height: ICON_AREA_HEIGHT + LABEL_HEIGHT * labelScale + insets.bottom,
        paddingTop: 2,
      },
    }
  }

  return (
    <Tab.Navigator
      screenOptions={({ route }) => getTabOptions(route.name)}
      screenListeners={{ tabPress: haptics.playSelection }}
    >
      <Tab.Screen name="Map" component={MapScreen} />
      <Tab.Screen name="Sites" component={SitesScreen} />
      <Tab.Screen name="Progress" component={ProgressScreen} />
      <Tab.Screen name="Learn" component={LearnScreen} />
      <Tab.Screen name="Settings" component={SettingsScreen} />
    </Tab.Navigator>
  )
}
