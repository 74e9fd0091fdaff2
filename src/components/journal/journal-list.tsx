import { useScrollToTop } from "@react-navigation/native"
import { FlashList, type FlashListRef } from "@shopify/flash-list"
import { type ReactElement, useEffect, useRef } from "react"

import { JournalRow } from "@/components/journal/journal-row"
import { SectionHeader } from "@/components/ui/section-header"
import {
  formatMonth,
  insertMonthHeadings,
  type JournalEntry,
  type JournalItem,
} from "@/domain/journal"
import { formatCount } from "@/domain/text"

function renderItem({ item }: { item: JournalItem }): ReactElement {
  if ("visit" in item) {
    return <JournalRow visit={item.visit} site={item.site} />
  }
  return (
    <SectionHeader
      title={formatMonth(item.month)}
      detail={formatCount(item.visitCount, "visit")}
      className="mx-4 mb-1 border-b border-border pt-4 pb-1"
    />
  )
}

interface JournalListProps {
  entries: JournalEntry[]
  /** The list scrolls to its top whenever this changes. */
  query: string
}

export function JournalList({ entries, query }: JournalListProps): ReactElement {
  const listRef = useRef<FlashListRef<JournalItem>>(null)

  useScrollToTop(listRef)
  useEffect(() => listRef.current?.scrollToOffset({ offset: 0, animated: false }), [query])

  return (
    <FlashList
      ref={listRef}
      data={insertMonthHeadings(entries)}
      renderItem={renderItem}
      keyExtractor={(item) => ("visit" in item ? `visit:${item.visit.id}` : item.month)}
      getItemType={(item) => ("visit" in item ? "visit" : "heading")}
      contentContainerStyle={{ paddingBottom: 16 }}
      // By default FlashList keeps the top row in view, which would hide a newer visit above it.
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
    />
  )
}
