import { useApiQuery } from "./useApiQuery"

/** `valueId`, or else the school's only value. An empty string leaves the field unselected. */
export function useInitialValueId(valueId: string | undefined): string {
	const [firstValue, ...otherValues] = useApiQuery("/values", {}).data?.items ?? []
	return valueId ?? (firstValue && otherValues.length === 0 ? firstValue.id : "")
}
