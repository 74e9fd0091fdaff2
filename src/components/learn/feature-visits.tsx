import type { ReactElement } from "react"
import { View } from "react-native"

import { JournalRow } from "@/components/journal/journal-row"
import { PagedRows } from "@/components/learn/paged-rows"
import { SectionHeader } from "@/components/ui/section-header"
import { Text } from "@/components/ui/text"
import { formatCount } from "@/domain/text"
import { useJournalEntries } from "@/hooks/use-journal"

const INITIAL_VISIT_COUNT = 3

/** The visits on which the user checked off a feature, newest first. */
export function FeatureVisits({ featureId }: { featureId: string }): ReactElement {
  const entries = useJournalEntries().filter(({ visit }) => visit.featureIds.includes(featureId))

  return (
    <View>
      <SectionHeader
        title="When you saw it"
        detail={entries.length > 0 ? formatCount(entries.length, "visit") : undefined}
        className="px-4"
      />
      {entries.length === 0 && (
        <Text className="mt-1 px-4 text-muted-foreground">
          Not yet. Check it off when you log a visit.
        </Text>
      )}
      <PagedRows
        items={entries}
        initialRowCount={INITIAL_VISIT_COUNT}
        getKey={({ visit }) => visit.id}
        renderRow={({ visit, site }) => <JournalRow visit={visit} site={site} />}
      />
    </View>
  )
}
