const MAX_SCALE = 5

export interface Size {
	width: number
	height: number
}

interface Point {
	x: number
	y: number
}

/** `x` and `y` are the offset of the image's centre from the viewport's centre. */
interface Zoom extends Point {
	scale: number
}

/** Limits the offset so that no edge of the fitted image moves inside the viewport. */
export function clampZoom({ x, y, scale }: Zoom, image: Size, viewport: Size): Zoom {
	"worklet"
	const displayScale =
		scale * Math.min(viewport.width / image.width, viewport.height / image.height)
	const maxX = Math.max(0, (image.width * displayScale - viewport.width) / 2)
	const maxY = Math.max(0, (image.height * displayScale - viewport.height) / 2)
	return { scale, x: Math.min(maxX, Math.max(-maxX, x)), y: Math.min(maxY, Math.max(-maxY, y)) }
}

/** Changes the scale, and keeps the pixel at `focus`, in viewport coordinates, where it is. */
export function scaleZoom(zoom: Zoom, requestedScale: number, focus: Point, viewport: Size): Zoom {
	"worklet"
	const scale = Math.min(MAX_SCALE, Math.max(1, requestedScale))
	const ratio = scale / zoom.scale
	const focusX = focus.x - viewport.width / 2
	const focusY = focus.y - viewport.height / 2
	return { scale, x: focusX + (zoom.x - focusX) * ratio, y: focusY + (zoom.y - focusY) * ratio }
}
