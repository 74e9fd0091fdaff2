import { Newsreader_400Regular } from "@expo-google-fonts/newsreader/400Regular"
import { Newsreader_400Regular_Italic } from "@expo-google-fonts/newsreader/400Regular_Italic"
import { Newsreader_500Medium } from "@expo-google-fonts/newsreader/500Medium"
import { loadAsync } from "expo-font"

/** Loads the bundled font files under the family names that global.css uses. */
export function loadFonts(): Promise<void> {
  return loadAsync({ Newsreader_400Regular, Newsreader_400Regular_Italic, Newsreader_500Medium })
}
