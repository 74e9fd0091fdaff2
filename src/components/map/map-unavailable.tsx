import { useNavigation } from "@react-navigation/native"
import type { ReactElement } from "react"
import { ScrollView } from "react-native"

import { Button } from "@/components/ui/button"
import { EmptyState } from "@/components/ui/empty-state"
import { Screen } from "@/components/ui/screen"

export function MapUnavailable(): ReactElement {
  const navigation = useNavigation()
  return (
    <Screen title="Map">
      <ScrollView contentContainerClassName="grow">
        <EmptyState
          drawing="map-unavailable"
          title="The map isn’t available"
          message="This copy of Clerestory was built without Google Maps. Sites, directions and your journal all still work."
        >
          <Button
            label="Browse sites"
            onPress={() => navigation.navigate("Tabs", { screen: "Sites" })}
          />
        </EmptyState>
      </ScrollView>
    </Screen>
  )
}
