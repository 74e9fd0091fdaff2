import { useIsFocused } from "@react-navigation/native"
import { StatusBar } from "expo-status-bar"
import { type ReactElement, type ReactNode, useState } from "react"
import { ScrollView, View } from "react-native"
import Animated, { useAnimatedStyle, withTiming } from "react-native-reanimated"
import { useSafeAreaInsets } from "react-native-safe-area-context"

import { ActionBar } from "@/components/ui/action-bar"
import { BackButton } from "@/components/ui/back-button"
import { IconButton, type IconButtonProps } from "@/components/ui/icon-button"
import { Image } from "@/components/ui/image"
import { Text } from "@/components/ui/text"

const HEADER_HEIGHT = 56
const HEADER_FADE_MS = 150

interface HeroScreenProps {
  /** Appears in the header once the image has scrolled away. */
  title: string
  /** A bundled 4:3 image with a light top edge. */
  image: number
  headerAction?: IconButtonProps
  /** The buttons of the pinned action bar. */
  footer?: ReactNode
  children: ReactNode
}

/** A scrolling screen that opens with a full-bleed image under the status bar. */
export function HeroScreen({
  title,
  image,
  headerAction,
  footer,
  children,
}: HeroScreenProps): ReactElement {
  const insets = useSafeAreaInsets()
  const isFocused = useIsFocused()
  const [imageHeight, setImageHeight] = useState(Infinity)
  const [isHeaderOpaque, setIsHeaderOpaque] = useState(false)
  const fadeStyle = useAnimatedStyle(() => ({
    opacity: withTiming(isHeaderOpaque ? 1 : 0, { duration: HEADER_FADE_MS }),
  }))
  const opaqueScrollOffset = imageHeight - insets.top - HEADER_HEIGHT
  const buttonVariant = isHeaderOpaque ? "plain" : "overlay"

  return (
    <View className="flex-1 bg-background">
      {isFocused && !isHeaderOpaque && <StatusBar style="dark" />}
      <View className="absolute inset-x-0 top-0 z-10" style={{ paddingTop: insets.top }}>
        <Animated.View
          className="absolute inset-0 border-b border-border bg-background"
          style={fadeStyle}
        />
        <View className="flex-row items-center gap-2 px-3" style={{ minHeight: HEADER_HEIGHT }}>
          <BackButton variant={buttonVariant} />
          <View className="flex-1">
            {isHeaderOpaque && (
              <Text variant="heading" numberOfLines={1} className="text-center">
                {title}
              </Text>
            )}
          </View>
          <View className="w-12">
            {headerAction && <IconButton variant={buttonVariant} {...headerAction} />}
          </View>
        </View>
      </View>
      <ScrollView
        scrollEventThrottle={32}
        onScroll={({ nativeEvent }) =>
          setIsHeaderOpaque(nativeEvent.contentOffset.y > opaqueScrollOffset)
        }
      >
        <View onLayout={({ nativeEvent }) => setImageHeight(nativeEvent.layout.height)}>
          <Image source={image} className="aspect-5/4 w-full" />
        </View>
        <View className="gap-6 pt-4 pb-6" style={{ marginBottom: footer ? 0 : insets.bottom }}>
          {children}
        </View>
      </ScrollView>
      {footer && <ActionBar>{footer}</ActionBar>}
    </View>
  )
}
