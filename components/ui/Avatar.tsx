import { Image } from "expo-image"
import { StyleSheet, View } from "react-native"
import { getInitials } from "../../helpers/text"
import { radius, type AccentName } from "../../helpers/theme"
import { useTheme } from "../../hooks/useTheme"
import { RemoteImage } from "./RemoteImage"
import { Text } from "./Text"

const AVATAR_ACCENTS: AccentName[] = ["mint", "amber", "violet", "sky", "rose", "green"]

interface AvatarProps {
	person: { name: string; photoKey?: string | null }
	size?: number
	/** A photo on this phone, shown instead of the person's. */
	localUri?: string
}

function getAvatarAccent(name: string): AccentName {
	const hash = Array.from(name).reduce((sum, character) => sum + character.charCodeAt(0), 0)
	return AVATAR_ACCENTS[hash % AVATAR_ACCENTS.length] ?? "mint"
}

/** The initials stay under the photo, so they show while it loads or if it is refused. */
export function Avatar({ person, size = 44, localUri }: AvatarProps) {
	const accent = getAvatarAccent(person.name)
	const backgroundColor = useTheme().accents[accent].container
	return (
		<View aria-hidden style={[styles.avatar, { width: size, height: size, backgroundColor }]}>
			<Text
				weight="extraBold"
				accent={accent}
				maxFontSizeMultiplier={1}
				style={{ fontSize: size * 0.36, lineHeight: size * 0.5 }}
			>
				{getInitials(person.name)}
			</Text>
			{localUri ? (
				<Image source={localUri} accessibilityLabel="" style={StyleSheet.absoluteFill} />
			) : (
				person.photoKey && (
					<RemoteImage mediaKey={person.photoKey} style={StyleSheet.absoluteFill} />
				)
			)}
		</View>
	)
}

const styles = StyleSheet.create({
	avatar: {
		alignItems: "center",
		justifyContent: "center",
		overflow: "hidden",
		borderRadius: radius.pill,
	},
})
