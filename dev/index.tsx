// The browser preview. `?api=URL` picks the server, and `?api=fake` runs without one.
import { registerRootComponent } from "expo"
import { App } from "../App"
import { createBrowserServices } from "./standIns/browserServices"
import { keepCoveredScreensLaidOut } from "./standIns/coveredScreens"

const apiUrl = new URLSearchParams(location.search).get("api") ?? process.env.EXPO_PUBLIC_API_URL
const services = createBrowserServices(apiUrl ?? "fake")

keepCoveredScreensLaidOut()
registerRootComponent(() => <App services={services} />)
