import ImageOff from "lucide-react-native/icons/image-off"
import { type ReactElement, useState } from "react"
import { View } from "react-native"

import { CardComposer } from "@/components/cards/card-composer"
import { PicturePicker } from "@/components/cards/picture-picker"
import { VisitCard } from "@/components/cards/visit-card"
import { Banner } from "@/components/ui/banner"
import { SegmentedControl } from "@/components/ui/segmented-control"
import { Switch } from "@/components/ui/switch"
import { type CardLayout, getVisitCardContent } from "@/domain/card"
import type { Site } from "@/domain/site"
import { formatCount } from "@/domain/text"
import type { Visit } from "@/domain/visit"
import { useCardPictures } from "@/hooks/use-card-pictures"

const LAYOUT_OPTIONS: { value: CardLayout; label: string }[] = [
  { value: "art-glass", label: "Art glass" },
  { value: "poster", label: "Poster" },
]

export function VisitCardComposer({ visit, site }: { visit: Visit; site: Site }): ReactElement {
  const [layout, setLayout] = useState<CardLayout>("art-glass")
  const [areNotesShown, setAreNotesShown] = useState(true)
  const { pictures, selectedPicture, failedPhotoCount, selectPicture, reportFailure } =
    useCardPictures(visit, site)
  const content = getVisitCardContent(visit, site)

  return (
    <CardComposer
      fileTitle={site.name}
      card={
        <VisitCard
          layout={layout}
          content={areNotesShown ? content : { ...content, excerpt: "" }}
          pictureSource={selectedPicture.source}
          onPictureError={() => reportFailure(selectedPicture.id)}
        />
      }
    >
      {failedPhotoCount > 0 && (
        <Banner
          icon={ImageOff}
          message={`${formatCount(failedPhotoCount, "photo")} couldn’t be opened.`}
          className="mx-4"
        />
      )}
      <View className="flex-row flex-wrap items-center justify-evenly gap-x-2 px-2">
        <SegmentedControl
          label="Layout"
          options={LAYOUT_OPTIONS}
          value={layout}
          onChange={setLayout}
        />
        {content.excerpt !== "" && (
          <Switch label="Notes" isChecked={areNotesShown} onChange={setAreNotesShown} />
        )}
      </View>
      {pictures.length > 1 && (
        <PicturePicker
          pictures={pictures}
          selectedId={selectedPicture.id}
          onSelect={selectPicture}
          onError={reportFailure}
        />
      )}
    </CardComposer>
  )
}
