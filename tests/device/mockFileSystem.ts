type PathPart = string | { uri: string }

/** The byte count of every file and directory that exists, by URI. */
export const entries = new Map<string, number>()
/** Each mutating call as `[method, uri, ...arguments]`, in order. */
export const calls: unknown[][] = []

class Entry {
	readonly uri: string

	constructor(...parts: PathPart[]) {
		this.uri = parts.map((part) => (typeof part === "string" ? part : part.uri)).join("/")
	}

	get name() {
		return this.uri.split("/").at(-1)
	}

	get exists() {
		return entries.has(this.uri)
	}

	delete() {
		calls.push(["delete", this.uri])
	}
}

export class File extends Entry {
	static async downloadFileAsync(url: string, destination: File, options: object) {
		calls.push(["download", url, destination.uri, options])
		return destination
	}

	get size() {
		return entries.get(this.uri) ?? 0
	}

	async copy(destination: File) {
		calls.push(["copy", this.uri, destination.uri])
	}
}

export class Directory extends Entry {
	create(options: object) {
		calls.push(["create", this.uri, options])
	}

	list() {
		return [...entries.keys()]
			.filter((uri) => uri.startsWith(`${this.uri}/`))
			.map((uri) => new File(uri))
	}
}

export const Paths = {
	cache: new Directory("file:///cache"),
	document: new Directory("file:///documents"),
}
