import { useApiQuery } from "./useApiQuery"

export function useUnreadCount(): number {
	return useApiQuery("/notifications", { query: { limit: 1 } }).data?.unreadCount ?? 0
}
