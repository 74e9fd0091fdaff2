import { useEffect, useState } from "react"

import { NewerDatabaseError } from "@/db/database"
import { useServices } from "@/hooks/use-services"
import { loadFonts } from "@/lib/fonts"
import type { Services } from "@/services/services"
import { StorageFullError } from "@/services/storage-full-error"
import { createStores, type Stores } from "@/stores/stores"

type Startup =
  | { status: "loading" }
  | { status: "failed"; message: string }
  | { status: "ready"; stores: Stores }

function getFailureMessage(error: unknown): string {
  if (error instanceof StorageFullError) {
    return "Your phone is out of space. Free some up, then retry. Nothing has been deleted."
  }
  if (error instanceof NewerDatabaseError) {
    return "It was saved by a newer version of Clerestory. Update the app to open it."
  }
  return "Nothing has been deleted. If retrying doesn’t help, restart your phone."
}

async function startApp(services: Services): Promise<Startup> {
  try {
    await loadFonts()
    return { status: "ready", stores: await createStores(services) }
  } catch (error) {
    return { status: "failed", message: getFailureMessage(error) }
  }
}

export function useStartup(): { startup: Startup; retryStartup: () => void } {
  const services = useServices()
  const [startup, setStartup] = useState<Startup>({ status: "loading" })

  useEffect(() => {
    if (startup.status === "loading") {
      void startApp(services).then(setStartup)
    } else if (startup.status === "ready") {
      services.hideSplashScreen()
    }
  }, [services, startup.status])

  return { startup, retryStartup: () => setStartup({ status: "loading" }) }
}
