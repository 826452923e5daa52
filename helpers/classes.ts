import type { ClassOption, Schemas } from "../types/records"
import { formatClassName, matchesSearch } from "./text"

/** As on the server, each word of `search` must be in the name or the term. */
export function filterClasses<Option extends ClassOption>(
	classes: Option[],
	search: string,
): Option[] {
	const words = search.split(/\s+/)
	return classes.filter((each) => words.every((word) => matchesSearch(formatClassName(each), word)))
}

/** Appends the `otherClasses` that are not in `classes`. */
export function mergeClasses<Option extends ClassOption>(
	classes: Option[],
	otherClasses: Option[],
): Option[] {
	return [...classes, ...otherClasses.filter(({ id }) => !classes.some((each) => each.id === id))]
}

/** A class that a coordinator can open without being a member. */
export function toUntaughtClass({
	id,
	name,
	term,
	archived,
}: ClassOption): Schemas["ProfileClass"] {
	return { id, name, term, archived, isTeaching: false, isMuted: false }
}

/** Archived classes are listed last, so none but they can follow one. */
export function endsInArchivedClass(classes: ClassOption[] | undefined): boolean {
	return !!classes?.at(-1)?.archived
}
