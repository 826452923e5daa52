import { registerRootComponent } from "expo"
import { preventAutoHideAsync } from "expo-splash-screen"
import { createElement } from "react"
import { App } from "./App"
import { createNativeServices } from "./services/device/nativeServices"

void preventAutoHideAsync()

const services = createNativeServices(process.env.EXPO_PUBLIC_API_URL)

registerRootComponent(() => createElement(App, { services }))
