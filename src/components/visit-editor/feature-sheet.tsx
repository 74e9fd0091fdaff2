import type { ReactElement } from "react"
import { ScrollView } from "react-native"

import type { Feature } from "@/catalog/features"
import { getFeatureImage } from "@/catalog/images"
import { Article } from "@/components/ui/article"
import { Image } from "@/components/ui/image"
import { Sheet } from "@/components/ui/sheet"

interface FeatureSheetProps {
  feature: Feature
  onClose: () => void
}

/** Explains a feature without leaving the editor. */
export function FeatureSheet({ feature, onClose }: FeatureSheetProps): ReactElement {
  return (
    <Sheet title={feature.title} onClose={onClose}>
      <ScrollView tabIndex={0} contentContainerClassName="gap-4 px-4 pt-1 pb-6">
        <Image source={getFeatureImage(feature.id)} className="aspect-4/3 w-full rounded-xl" />
        <Article markdown={feature.body} />
      </ScrollView>
    </Sheet>
  )
}
