import "../global.css"
import "@expo/metro-runtime"
import "@dev/stand-ins/accessibility-info"
import { registerRootComponent } from "expo"

import { App } from "@/app"
import { createPreviewServices } from "@dev/preview-services"
import { applyScenarios } from "@dev/scenarios/scenarios"

async function startPreview(): Promise<void> {
  const scenarioNames = new URLSearchParams(window.location.search).get("scenario")?.split(",")
  // A scenario runs in memory, so that it never touches the preview's own stored data.
  const previewServices = await createPreviewServices({ isPersistent: !scenarioNames })
  const services = await applyScenarios(previewServices, scenarioNames ?? [])
  registerRootComponent(() => <App services={services} />)
}

void startPreview()
