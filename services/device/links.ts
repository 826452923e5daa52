import { addEventListener, getInitialURL } from "expo-linking"
import type { Links } from "../types"

export function createLinks(): Links {
	let isLaunchUrlDelivered = false
	return {
		subscribe(listener) {
			let isSubscribed = true
			void getInitialURL().then((launchUrl) => {
				if (!launchUrl || !isSubscribed || isLaunchUrlDelivered) return
				isLaunchUrlDelivered = true
				listener(launchUrl)
			})
			const subscription = addEventListener("url", ({ url }) => listener(url))
			return () => {
				isSubscribed = false
				subscription.remove()
			}
		},
	}
}
