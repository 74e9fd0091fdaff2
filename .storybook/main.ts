import type { StorybookConfig } from "@storybook/react-native-web-vite"
import tailwindcss from "@tailwindcss/vite"
import { uniwind } from "uniwind/vite"
import { mergeConfig } from "vite"

const config: StorybookConfig = {
  framework: {
    name: "@storybook/react-native-web-vite",
    options: {
      modulesToTranspile: ["@rn-primitives"],
      pluginReactOptions: { babel: { plugins: ["react-native-worklets/plugin"] } },
    },
  },
  stories: ["../src/**/*.stories.tsx"],
  core: { disableTelemetry: true, disableWhatsNewNotifications: true },
  viteFinal: (viteConfig) =>
    mergeConfig(viteConfig, {
      plugins: [
        tailwindcss(),
        uniwind({ cssEntryFile: "./global.css", dtsFile: "./.expo/uniwind-types.d.ts" }),
      ],
    }),
}

export default config
