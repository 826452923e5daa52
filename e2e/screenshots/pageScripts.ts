// These functions run in the browser, so they use nothing from outside their own bodies.

/** Resolves when fonts and images have loaded and the DOM has not changed for four frames. */
export async function waitForStableDom(): Promise<void> {
	await document.fonts.ready
	let stableFrameCount = 0
	const observer = new MutationObserver(() => (stableFrameCount = 0))
	observer.observe(document.body, { subtree: true, childList: true, attributes: true })
	while (stableFrameCount < 4) {
		await new Promise(requestAnimationFrame)
		const isLoadingImage = [...document.images].some(
			(image) => !image.complete && image.checkVisibility() && image.loading !== "lazy",
		)
		stableFrameCount = isLoadingImage ? 0 : stableFrameCount + 1
	}
	observer.disconnect()
}

export function isContentLoaded(): boolean {
	return [...document.querySelectorAll("[aria-label^=Loading]")].every(
		(indicator) => !indicator.checkVisibility({ visibilityProperty: true }),
	)
}

/** Leaves only `rows` in storage, which removes cached reads, drafts and queued writes. */
export function resetStorage(rows: [key: string, value: string][]): void {
	localStorage.clear()
	for (const [key, value] of rows) localStorage.setItem(key, value)
}

interface Hook {
	memoizedState: { fontScale?: number } | null
	queue: { dispatch(update: (state: object) => object): void } | null
	next: Hook | null
}

interface Fiber {
	return: Fiber | null
	memoizedProps: { maxFontSizeMultiplier?: number; allowFontScaling?: boolean } | null
	memoizedState: Hook | null
}

/**
 * Scales text as a phone does. react-native-web drops `maxFontSizeMultiplier` and
 * `allowFontScaling` and fixes `fontScale` at 1, so all three go through React's tree.
 */
export async function scaleText(scale: number): Promise<void> {
	const listTextElements = () => [
		...document.querySelectorAll<HTMLElement>("[dir=auto], [dir=auto] span, input, textarea"),
	]
	function* listAncestors(element: HTMLElement): Generator<Fiber> {
		const fiberEntry = Object.entries(element).find(([key]) => key.startsWith("__reactFiber"))
		for (let fiber = fiberEntry?.[1]; fiber; fiber = fiber.return) yield fiber
	}

	for (const fiber of new Set(
		listTextElements().flatMap((element) => [...listAncestors(element)]),
	)) {
		for (let hook = fiber.memoizedState; hook; hook = hook.next) {
			// The fiber may be React's outdated copy, so the update reads the current state.
			if (hook.memoizedState?.fontScale)
				hook.queue?.dispatch((state) => ({ ...state, fontScale: scale }))
		}
	}
	// React renders in a task that is queued before this one.
	await new Promise((resolve) => requestAnimationFrame(() => setTimeout(resolve)))

	const scaledSizes = listTextElements().map((element) => {
		const limits = [...listAncestors(element)].map(({ memoizedProps: props }) =>
			props?.allowFontScaling === false ? 1 : props?.maxFontSizeMultiplier,
		)
		// The limit that is nearest to the element applies.
		const multiplier = Math.min(scale, limits.find(Boolean) ?? scale)
		const { fontSize, lineHeight } = getComputedStyle(element)
		return {
			element,
			fontSize: `${parseFloat(fontSize) * multiplier}px`,
			lineHeight: lineHeight === "normal" ? "" : `${parseFloat(lineHeight) * multiplier}px`,
		}
	})
	for (const { element, ...sizes } of scaledSizes) Object.assign(element.style, sizes)
}

/** Describes each visible control that is narrower or shorter than `minSize`. */
export function listSmallControls(minSize: number): string[] {
	const roles = ["button", "link", "tab", "switch", "radio", "checkbox", "menuitem"]
	const selector = ["button, input, textarea", ...roles.map((role) => `[role=${role}]`)].join()
	return [...document.querySelectorAll<HTMLElement>(selector)]
		.filter((control) => control.checkVisibility() && !control.closest("[aria-hidden=true]"))
		.filter(({ offsetWidth, offsetHeight }) => Math.min(offsetWidth, offsetHeight) < minSize)
		.map(
			({ ariaLabel, textContent, offsetWidth, offsetHeight }) =>
				`${ariaLabel ?? textContent}: ${offsetWidth} x ${offsetHeight}`,
		)
}

/** Keeps a toast or a banner on screen: timers of `minDelayMs` or longer no longer fire. */
export function disableLongTimers(minDelayMs: number): void {
	const startTimer = window.setTimeout
	Object.assign(window, {
		setTimeout: (handler: TimerHandler, delayMs = 0, ...args: unknown[]) =>
			delayMs < minDelayMs ? startTimer(handler, delayMs, ...args) : 0,
	})
}
