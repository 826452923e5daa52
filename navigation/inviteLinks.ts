import { useNavigation } from "@react-navigation/native"
import { useCallback, useEffect, useEffectEvent, useState } from "react"
import { parseInviteLink } from "../helpers/invites"
import { useAppRuntime, useServices } from "../hooks/useAppRuntime"
import { useConfirm, useToast } from "../hooks/useOverlays"
import { useProfile } from "../hooks/useProfile"
import { isRefusal } from "../services/api/errors"

interface InviteLink {
	/** The code of a link that has not been handled yet. */
	code: string | undefined
	/** Does nothing if a newer link has replaced `handledCode`. */
	clearCode(handledCode: string): void
}

/** Call this above the session, so that the code survives a sign-out. */
export function useInviteLink(): InviteLink {
	const { links } = useServices()
	const [code, setCode] = useState<string>()
	useEffect(() => links.subscribe((url) => setCode(parseInviteLink(url))), [links])
	const clearCode = useCallback(
		(handledCode: string) => setCode((current) => (current === handledCode ? undefined : current)),
		[],
	)
	return { code, clearCode }
}

/** Must follow the navigator in the tree, whose effects then run first. */
export function SignedOutInviteLink({ code, clearCode }: InviteLink): null {
	const navigation = useNavigation()
	useEffect(() => {
		if (!code) return
		navigation.navigate("AcceptInvite", { code }, { pop: true })
		clearCode(code)
	}, [navigation, code, clearCode])
	return null
}

export function SignedInInviteLink({ code, clearCode }: InviteLink): null {
	const { anonymousApi, signOut } = useAppRuntime()
	const { name } = useProfile()
	const confirm = useConfirm()
	const showToast = useToast()

	const offerSignOut = useEffectEvent(async (linkCode: string) => {
		const refusal = await anonymousApi
			.request("post", "/auth/invite/lookup", { body: { code: linkCode } })
			.then(
				() => undefined,
				(error: unknown) => (isRefusal(error) ? error : undefined),
			)
		if (refusal) {
			// A used link only opens the app: Android replays it on a start from the recent apps.
			if (refusal.code !== "invite_used") showToast({ message: refusal.message })
			return clearCode(linkCode)
		}
		const isConfirmed = await confirm({
			title: `You are signed in as ${name}`,
			message: "This invite makes a new account. Sign out to use it. Unsent work stays saved.",
			confirmLabel: "Sign out and use invite",
			cancelLabel: "Stay signed in",
		})
		return isConfirmed ? signOut({ shouldDiscardWork: false }) : clearCode(linkCode)
	})

	useEffect(() => {
		if (code) void offerSignOut(code)
	}, [code])
	return null
}
