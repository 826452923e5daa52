import { addEventListener, getInitialURL } from "expo-linking"
import type { Links } from "../types"

export function createLinks(): Links {
	// Android can recreate the activity with another launch URL while this module stays loaded.
	let deliveredLaunchUrl: string | undefined
	return {
		subscribe(listener) {
			let isSubscribed = true
			void getInitialURL().then((launchUrl) => {
				if (!launchUrl || !isSubscribed || launchUrl === deliveredLaunchUrl) return
				deliveredLaunchUrl = launchUrl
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
