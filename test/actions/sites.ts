import { screen } from "@testing-library/react-native"

import { openTab, pressButton, type User } from "@test/actions/navigation"
import { sortByListOrder } from "@test/list-order"

export async function searchForSite(user: User, query: string) {
  await user.paste(screen.getByLabelText("Search sites"), query)
}

export async function openSite(user: User, siteName: string) {
  await openTab(user, "Sites")
  await searchForSite(user, siteName)
  await user.press(screen.getByText(siteName))
}

export async function selectSort(user: User, sortLabel: string) {
  await pressButton(user, /^Sort by/)
  await user.press(screen.getByRole("radio", { name: sortLabel }))
}

/** Returns each site row's accessibility label, from top to bottom. */
export function getSiteRowLabels(): string[] {
  const rows = sortByListOrder(screen.queryAllByHintText("Opens the site"))
  return rows.map((row) => row.props.accessibilityLabel)
}

export function getListedSiteNames() {
  return getSiteRowLabels().map((label) => label.split(", ")[0])
}
