import "./global.css"
import { registerRootComponent } from "expo"
import { preventAutoHideAsync } from "expo-splash-screen"
import { createElement } from "react"

import { App } from "@/app"
import { createNativeServices } from "@/services/native/native-services"

void preventAutoHideAsync()

const services = createNativeServices()

registerRootComponent(() => createElement(App, { services }))
