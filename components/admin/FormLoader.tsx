import type { ReactNode } from "react"
import type { Query } from "../../hooks/useApiQuery"
import { DetailScreen } from "../layout/DetailScreen"
import { QueryContent } from "../ui/QueryContent"

interface FormLoaderProps<Data> {
	title: string
	query: Query<Data>
	/** Renders a whole screen. */
	children: (data: Data) => ReactNode
}

/** Shows the loading and error states until a form's initial values are known. */
export function FormLoader<Data>({ title, query, children }: FormLoaderProps<Data>) {
	if (query.data !== undefined) return children(query.data)
	return (
		<DetailScreen title={title}>
			<QueryContent query={query} skeleton="cards">
				{children}
			</QueryContent>
		</DetailScreen>
	)
}
