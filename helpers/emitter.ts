export interface Emitter<Event> {
	/** Returns the function that unsubscribes. */
	subscribe(listener: (event: Event) => unknown): () => void
	/** Resolves when every listener's promise has settled. */
	emit(event: Event): Promise<void>
}

export function createEmitter<Event>(): Emitter<Event> {
	const listeners = new Set<(event: Event) => unknown>()
	return {
		subscribe(listener) {
			listeners.add(listener)
			return () => listeners.delete(listener)
		},
		async emit(event) {
			await Promise.allSettled([...listeners].map(async (listener) => listener(event)))
		},
	}
}
