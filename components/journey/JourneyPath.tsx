import type { BottomTabNavigationProp } from "@react-navigation/bottom-tabs"
import { useNavigation, useRoute, type RouteProp } from "@react-navigation/native"
import type { FlashListRef } from "@shopify/flash-list"
import { useEffect, useEffectEvent, useMemo, useRef, useState } from "react"
import { StyleSheet, useWindowDimensions } from "react-native"
import { useReducedMotion } from "react-native-reanimated"
import {
	findNextMissionIndex,
	findValueProgressIndex,
	getScrollTarget,
	type JourneyRow,
} from "../../helpers/journeyRows"
import { spacing } from "../../helpers/theme"
import type { TabParams } from "../../types/navigation"
import { List } from "../ui/List"
import { JourneyNodeRow } from "./JourneyNodeRow"
import type { JourneyPatch } from "./PatchSheet"
import { ValueHeader } from "./ValueHeader"

interface JourneyPathProps {
	classId: string
	rows: JourneyRow[]
	refresh: () => Promise<unknown>
	onPatchPress: (journeyPatch: JourneyPatch) => void
}

/** Starts at the next mission or at the route's `valueId`. A tap on the active tab goes back. */
export function JourneyPath({ classId, rows, refresh, onPatchPress }: JourneyPathProps) {
	const navigation = useNavigation<BottomTabNavigationProp<TabParams, "Journey">>()
	const { params } = useRoute<RouteProp<TabParams, "Journey">>()
	const isMotionReduced = useReducedMotion()
	const { fontScale } = useWindowDimensions()
	const listRef = useRef<FlashListRef<JourneyRow>>(null)
	const [isLoaded, setIsLoaded] = useState(false)
	const nextIndex = useMemo(() => findNextMissionIndex(rows), [rows])
	const headerIndices = useMemo(
		() => rows.flatMap(({ type }, index) => (type === "header" ? [index] : [])),
		[rows],
	)

	const scrollToTarget = useEffectEvent((valueId: string | undefined, animated: boolean) => {
		const index = valueId ? findValueProgressIndex(rows, valueId) : nextIndex
		void listRef.current?.scrollToIndex({ ...getScrollTarget(rows, index), animated })
	})

	// Each navigation creates new `params`, so the same `valueId` scrolls again. `fontScale` sets
	// the rows' height, and FlashList updates its pinned header only on a scroll.
	useEffect(() => {
		if (isLoaded) scrollToTarget(params?.valueId, false)
	}, [isLoaded, params, fontScale])

	useEffect(
		() =>
			navigation.addListener("tabPress", () => {
				if (navigation.isFocused()) scrollToTarget(undefined, !isMotionReduced)
			}),
		[navigation, isMotionReduced],
	)

	return (
		<List
			ref={listRef}
			query={{ refresh }}
			data={rows}
			keyExtractor={({ key }) => key}
			getItemType={({ type }) => type}
			renderItem={({ item, index, target }) =>
				item.type === "header" ? (
					<ValueHeader value={item.value} isPinned={target === "StickyHeader"} />
				) : (
					<JourneyNodeRow
						row={item}
						classId={classId}
						isNext={index === nextIndex}
						onPatchPress={onPatchPress}
					/>
				)
			}
			stickyHeaderIndices={headerIndices}
			ItemSeparatorComponent={null}
			contentContainerStyle={styles.content}
			onLoad={() => setIsLoaded(true)}
			empty={{
				icon: "map",
				accent: "mint",
				title: "Your journey starts soon",
				message: "Your school is getting the first missions ready.",
				action: { label: "Check again", icon: "refresh", onPress: refresh },
			}}
		/>
	)
}

const styles = StyleSheet.create({ content: { paddingBottom: spacing.lg } })
