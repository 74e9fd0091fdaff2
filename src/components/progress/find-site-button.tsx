import { useNavigation } from "@react-navigation/native"
import Search from "lucide-react-native/icons/search"
import type { ReactElement } from "react"

import { Button } from "@/components/ui/button"

/** Opens the Sites tab, where logging a visit starts, and closes any screen above the tabs. */
export function FindSiteButton({ className }: { className?: string }): ReactElement {
  const navigation = useNavigation()
  return (
    <Button
      label="Find a site"
      icon={Search}
      className={className}
      onPress={() => navigation.navigate("Tabs", { screen: "Sites" }, { pop: true })}
    />
  )
}
