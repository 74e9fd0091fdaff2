import { useNavigation } from "@react-navigation/native"
import ArrowLeft from "lucide-react-native/icons/arrow-left"
import X from "lucide-react-native/icons/x"
import type { ReactElement } from "react"

import { IconButton } from "@/components/ui/icon-button"

interface BackButtonProps {
  variant?: "plain" | "overlay"
}

export function BackButton({ variant }: BackButtonProps): ReactElement {
  const navigation = useNavigation()
  return (
    <IconButton
      label="Back"
      icon={ArrowLeft}
      variant={variant}
      onPress={() => navigation.goBack()}
    />
  )
}

/** The back button of editors and viewers. */
export function CloseButton({ variant }: BackButtonProps): ReactElement {
  const navigation = useNavigation()
  return <IconButton label="Close" icon={X} variant={variant} onPress={() => navigation.goBack()} />
}
