import { StyleSheet, useColorScheme } from "react-native"
import { darkTheme, lightTheme, type Theme } from "../helpers/theme"

export function useTheme(): Theme {
	return useColorScheme() === "dark" ? darkTheme : lightTheme
}

/** Builds the StyleSheet once for each theme, and returns the hook that picks one. */
export function createThemedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
	buildStyles: (theme: Theme) => Styles,
): () => Styles {
	const lightStyles = StyleSheet.create(buildStyles(lightTheme))
	const darkStyles = StyleSheet.create(buildStyles(darkTheme))
	return function useStyles() {
		return useTheme().isDark ? darkStyles : lightStyles
	}
}
