import { darkTheme, lightTheme, type ColorName } from "../../helpers/theme"

function getLuminance(hexColor: string): number {
	const [red = 0, green = 0, blue = 0] = [1, 3, 5].map((start) => {
		const channel = parseInt(hexColor.slice(start, start + 2), 16) / 255
		return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4
	})
	return 0.2126 * red + 0.7152 * green + 0.0722 * blue
}

function getContrast(firstColor: string, secondColor: string): number {
	const luminances = [getLuminance(firstColor), getLuminance(secondColor)]
	return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05)
}

const TEXT_PAIRS: [ColorName, ColorName][] = [
	["text", "surface"],
	["text", "background"],
	["textMuted", "surface"],
	["textMuted", "background"],
	["textMuted", "track"],
	["primary", "surface"],
	["primary", "selectedSegment"],
	["primary", "background"],
	["error", "surface"],
	["error", "background"],
	["onPrimary", "primary"],
	["onPrimaryContainer", "primaryContainer"],
	["onInverseSurface", "inverseSurface"],
	["inversePrimary", "inverseSurface"],
]

describe.each([
	["light", lightTheme],
	["dark", darkTheme],
])("%s theme", (_, { colors, accents }) => {
	test.each(TEXT_PAIRS)("%s on %s reaches 4.5:1", (foreground, background) => {
		expect(getContrast(colors[foreground], colors[background])).toBeGreaterThanOrEqual(4.5)
	})

	test.each(Object.entries(accents))(
		"%s text reaches 4.5:1 on every background",
		(_name, accent) => {
			const backgrounds = [accent.container, colors.surface, colors.background]
			const contrasts = backgrounds.map((background) => getContrast(accent.text, background))

			expect(Math.min(...contrasts)).toBeGreaterThanOrEqual(4.5)
		},
	)

	test.each(Object.entries(accents))("muted text reaches 4.5:1 on %s", (_name, accent) => {
		expect(getContrast(colors.textMuted, accent.container)).toBeGreaterThanOrEqual(4.5)
	})

	test("an input's outline reaches 3:1", () => {
		expect(getContrast(colors.inputOutline, colors.surface)).toBeGreaterThanOrEqual(3)
	})
})
