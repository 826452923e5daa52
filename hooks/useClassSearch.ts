import { useNavigation } from "@react-navigation/native"
import { useId } from "react"
import { Keyboard } from "react-native"
import type { RootParams } from "../types/navigation"
import type { ClassOption } from "../types/records"
import { useSessionEvent } from "./useSession"

type ClassSearchOptions = Omit<RootParams["ClassSearch"], "requestId">

/** Returns the function that opens the class search. `onChange` gets each new selection. */
export function useClassSearch(
	onChange: (classes: ClassOption[]) => void,
): (options: ClassSearchOptions) => void {
	const navigation = useNavigation()
	const requestId = useId()
	useSessionEvent((event) => {
		if (event.type === "classesSelected" && event.requestId === requestId) onChange(event.classes)
	})
	return function openSearch(options) {
		Keyboard.dismiss()
		navigation.navigate("ClassSearch", { ...options, requestId })
	}
}
