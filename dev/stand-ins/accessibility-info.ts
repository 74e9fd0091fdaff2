import { AccessibilityInfo } from "react-native"

// react-native-web lacks this method.
AccessibilityInfo.announceForAccessibilityWithOptions = (message) =>
  AccessibilityInfo.announceForAccessibility(message)
