/**
 * Keeps the layout of covered screens, as the native stack does. In a browser React Navigation
 * gives them `display: none`, so FlashList measures their rows as empty and mounts all of them.
 */
export function keepCoveredScreensLaidOut(): void {
	const style = document.createElement("style")
	style.textContent = `
		[aria-hidden="true"][style*="display: none"] { display: flex !important; visibility: hidden; }`
	document.head.append(style)
}
