import type { NavigationState } from "@react-navigation/native"
import { useState, type ReactNode } from "react"
import { NotificationBanner } from "../components/notifications/NotificationBanner"
import { useAnnouncement } from "../hooks/useAnnouncement"
import { useCaptureRecovery } from "../hooks/useCaptureRecovery"
import { useIsOnline } from "../hooks/useSession"

interface SignedInLayoutProps {
	state: NavigationState
	children: ReactNode
}

/** Announces each change once, although every mounted screen shows an offline banner. */
function useConnectionAnnouncement(): void {
	const isOnline = useIsOnline()
	const [hasBeenOffline, setHasBeenOffline] = useState(false)
	if (!isOnline && !hasBeenOffline) setHasBeenOffline(true)
	const status = isOnline ? "Back online" : "Offline"
	useAnnouncement(hasBeenOffline ? status : undefined)
}

/** What runs alongside every screen of a signed-in user. */
export function SignedInLayout({ state, children }: SignedInLayoutProps) {
	useCaptureRecovery()
	useConnectionAnnouncement()
	return (
		<>
			{children}
			<NotificationBanner currentRoute={state.routes[state.index]} />
		</>
	)
}
