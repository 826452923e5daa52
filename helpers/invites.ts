import type { Schemas } from "../types/records"
import { formatDate } from "./dates"

export const INVITE_CODE_LENGTH = 12

const INVITE_LINK_PATTERN = /\/invite\/([a-z0-9-]{1,32})\/?(?:[?#].*)?$/i

/** Reads the code of `kindpatch://invite/CODE`, or of the web page's address. */
export function parseInviteLink(url: string): string | undefined {
	return INVITE_LINK_PATTERN.exec(url.trim())?.[1]
}

/** Accepts a pasted link, and ignores case, spaces and punctuation. */
export function normalizeInviteCode(text: string): string {
	return (parseInviteLink(text) ?? text).replace(/[^a-z0-9]/gi, "").toUpperCase()
}

export type InviteState = Schemas["InviteDetails"]["status"] | "archived"

/** An open or expired invite of an archived class can be neither accepted nor changed. */
export function getInviteState({ status, isClassArchived }: Schemas["InviteDetails"]): InviteState {
	return isClassArchived && (status === "open" || status === "expired") ? "archived" : status
}

export function hasFailedMail(invite: Schemas["InviteDetails"]): boolean {
	return getInviteState(invite) === "open" && invite.mailStatus === "failed"
}

export function getInviteeName({ name, email }: Schemas["InvitePreview"]): string {
	return name ?? email
}

export function createInviteMessage(invite: Schemas["InviteDetails"]): string {
	return [
		`You are invited to join ${invite.className ?? "your school"} on Kindpatch.`,
		invite.link,
		`Your code is ${invite.code}. It works until ${formatDate(invite.expiresAt)}.`,
	].join("\n")
}
