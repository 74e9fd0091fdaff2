import "../global.css"
import "@dev/stand-ins/accessibility-info"
import type { Preview } from "@storybook/react-native-web-vite"
import { View } from "react-native"
import { SafeAreaProvider } from "react-native-safe-area-context"
import { Uniwind } from "uniwind"

import { ServicesContext } from "@/hooks/use-services"
import { loadFonts } from "@/lib/fonts"
import { createPreviewServices } from "@dev/preview-services"

const preview: Preview = {
  parameters: { layout: "fullscreen" },
  initialGlobals: { theme: "light" },
  globalTypes: {
    theme: { toolbar: { icon: "mirror", items: ["light", "dark"], dynamicTitle: true } },
  },
  loaders: async ({ globals }) => {
    Uniwind.setTheme(globals.theme)
    await loadFonts()
    return { services: await createPreviewServices({ isPersistent: false }) }
  },
  decorators: (Story, { loaded }) => (
    <ServicesContext value={loaded.services}>
      <SafeAreaProvider>
        <View className="min-h-screen bg-background p-4">
          <Story />
        </View>
      </SafeAreaProvider>
    </ServicesContext>
  ),
}

export default preview
