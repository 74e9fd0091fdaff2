import CircleAlert from "lucide-react-native/icons/circle-alert"
import Globe from "lucide-react-native/icons/globe"
import type { ReactElement } from "react"

import { Banner } from "@/components/ui/banner"
import { ListItem } from "@/components/ui/list-item"
import { Separator } from "@/components/ui/separator"
import { Spinner } from "@/components/ui/spinner"
import type { Coordinates } from "@/domain/distance"
import { type LookupFailure, useAddressLookup } from "@/hooks/use-address-lookup"

const FAILURE_CAUSES: Record<LookupFailure, string> = {
  "not-found": "That address wasn’t found.",
  unavailable: "Address lookup is unavailable.",
  timeout: "The address lookup took too long.",
}

interface AddressLookupItemProps {
  query: string
  onFound: (coordinates: Coordinates) => void
}

export function AddressLookupItem({ query, onFound }: AddressLookupItemProps): ReactElement {
  const { isPending, failure, startRequest, clearFailure } = useAddressLookup(query, onFound)

  if (failure) {
    return (
      <Banner
        icon={CircleAlert}
        message={`${FAILURE_CAUSES[failure]} Search for the city instead, then move the pin.`}
        className="mx-4 mb-4 border border-border"
        onDismiss={clearFailure}
      />
    )
  }
  return (
    <>
      <Separator />
      <ListItem
        icon={Globe}
        title="Look up as an address"
        trailing={isPending && <Spinner label="Looking up" />}
        disabled={isPending}
        onPress={startRequest}
      />
    </>
  )
}
