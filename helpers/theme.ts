const ACCENT_FILLS = {
	rose: "#FF6B9D",
	amber: "#FFB347",
	mint: "#4ECDC4",
	violet: "#A78BFA",
	sky: "#60A5FA",
	green: "#34D399",
	red: "#FF8A80",
	neutral: "#CBD3E1",
}

export type AccentName = keyof typeof ACCENT_FILLS

/** `fill` is for shapes only. `text` reaches 4.5:1 on `container`, `surface` and `background`. */
export interface Accent {
	fill: string
	text: string
	container: string
}

const lightColors = {
	background: "#ECF2FF",
	surface: "#FFFFFF",
	text: "#1F2937",
	textMuted: "#566379",
	border: "#E2E8F0",
	track: "#DFE6F6",
	selectedSegment: "#FFFFFF",
	inputOutline: "#8391A7",
	primary: "#CF1F69",
	onPrimary: "#FFFFFF",
	primaryContainer: "#FFEAF2",
	onPrimaryContainer: "#B81B5B",
	error: "#B3261E",
	inverseSurface: "#1F2937",
	onInverseSurface: "#FFFFFF",
	inversePrimary: "#FF8FB5",
	backdrop: "rgba(18, 23, 42, 0.55)",
	mediaBackground: "#000000",
	mediaScrim: "rgba(18, 23, 42, 0.8)",
	onMedia: "#FFFFFF",
}

export type ColorName = keyof typeof lightColors

const darkColors: typeof lightColors = {
	...lightColors,
	background: "#12172A",
	surface: "#1D243B",
	text: "#F1F4FB",
	textMuted: "#A3AFC6",
	border: "#2E3754",
	track: "#212942",
	selectedSegment: "#343E60",
	primary: "#FF8FB5",
	onPrimary: "#3D0A20",
	primaryContainer: "#40243C",
	onPrimaryContainer: "#FF8FB5",
	error: "#FF8A80",
	inverseSurface: "#39446A",
	inversePrimary: "#FFB3CD",
	backdrop: "rgba(0, 0, 0, 0.65)",
}

const lightAccents: Record<AccentName, Accent> = {
	rose: { fill: ACCENT_FILLS.rose, text: "#B81B5B", container: "#FFE6F0" },
	amber: { fill: ACCENT_FILLS.amber, text: "#8F4A00", container: "#FFF0D6" },
	mint: { fill: ACCENT_FILLS.mint, text: "#0A6B63", container: "#DBF6F3" },
	violet: { fill: ACCENT_FILLS.violet, text: "#5F36CC", container: "#EEE8FF" },
	sky: { fill: ACCENT_FILLS.sky, text: "#1759B8", container: "#E1EEFF" },
	green: { fill: ACCENT_FILLS.green, text: "#136B3F", container: "#DCF7E8" },
	red: { fill: ACCENT_FILLS.red, text: "#B3261E", container: "#FFE7E4" },
	neutral: { fill: ACCENT_FILLS.neutral, text: "#566379", container: "#EDF0F7" },
}

// A dark container is 16% of the fill over the surface. Amber is warmer, since that mix is grey.
const darkAccents: Record<AccentName, Accent> = {
	rose: { fill: ACCENT_FILLS.rose, text: "#FF7AA7", container: "#412F4B" },
	amber: { fill: ACCENT_FILLS.amber, text: ACCENT_FILLS.amber, container: "#47371F" },
	mint: { fill: ACCENT_FILLS.mint, text: ACCENT_FILLS.mint, container: "#253F51" },
	violet: { fill: ACCENT_FILLS.violet, text: "#B39BFB", container: "#33345A" },
	sky: { fill: ACCENT_FILLS.sky, text: "#6FAEFB", container: "#28395A" },
	green: { fill: ACCENT_FILLS.green, text: ACCENT_FILLS.green, container: "#21404A" },
	red: { fill: ACCENT_FILLS.red, text: ACCENT_FILLS.red, container: "#413446" },
	neutral: { fill: "#434E73", text: "#A3AFC6", container: "#2A324E" },
}

export const spacing = { xxs: 4, xs: 8, sm: 12, md: 16, lg: 24, xl: 32 }
export const radius = { input: 14, button: 18, card: 24, sheet: 32, pill: 999 }
export const sizes = { touchTarget: 44, input: 48, button: 52 }

export const fonts = {
	regular: "Nunito_400Regular",
	bold: "Nunito_700Bold",
	extraBold: "Nunito_800ExtraBold",
}

export const typography = {
	caption: { fontFamily: fonts.regular, fontSize: 12, lineHeight: 16 },
	small: { fontFamily: fonts.regular, fontSize: 14, lineHeight: 20 },
	body: { fontFamily: fonts.regular, fontSize: 16, lineHeight: 22 },
	subtitle: { fontFamily: fonts.extraBold, fontSize: 18, lineHeight: 24 },
	title: { fontFamily: fonts.extraBold, fontSize: 22, lineHeight: 28 },
	display: { fontFamily: fonts.extraBold, fontSize: 28, lineHeight: 34 },
}

export const lightTheme = {
	isDark: false,
	colors: lightColors,
	accents: lightAccents,
	shadows: {
		card: "0 2px 10px rgba(60, 80, 140, 0.08)",
		raised: "0 6px 20px rgba(31, 41, 55, 0.18)",
	},
}

export type Theme = typeof lightTheme

export const darkTheme: Theme = {
	isDark: true,
	colors: darkColors,
	accents: darkAccents,
	shadows: { card: "0 2px 10px rgba(0, 0, 0, 0.2)", raised: "0 6px 20px rgba(0, 0, 0, 0.5)" },
}
