import type { Role } from "../types/records"

export const ROLE_LABELS: Record<Role, string> = {
	student: "Student",
	teacher: "Teacher",
	coordinator: "Coordinator",
}

/** Counts Unicode code points, as the server does. `String.length` counts most emoji twice. */
export function countCharacters(text: string): number {
	return Array.from(text).length
}

export function formatNumber(value: number): string {
	return value.toLocaleString("en-US")
}

export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
	return `${formatNumber(count)} ${count === 1 ? singular : plural}`
}

export function capitalizeFirstLetter(text: string): string {
	return text.charAt(0).toUpperCase() + text.slice(1)
}

export function getFirstName(name: string): string {
	return name.trim().split(/\s+/, 1).join("")
}

export function getInitials(name: string): string {
	const initials = name
		.trim()
		.split(/\s+/)
		.map((word) => Array.from(word)[0])
	return (initials.length > 1 ? [initials[0], initials.at(-1)] : initials).join("").toUpperCase()
}

export function formatClassName({ name, term }: { name: string; term: string }): string {
	return term ? `${name} · ${term}` : name
}

function normalizeForSearch(text: string): string {
	return text
		.normalize("NFD")
		.replace(/[\u0300-\u036f]/g, "")
		.toLowerCase()
}

/** Ignores case and accents, so "joao" finds "João". */
export function matchesSearch(text: string, search: string): boolean {
	return normalizeForSearch(text).includes(normalizeForSearch(search.trim()))
}
