import type { ReactNode } from "react"
import { Avatar } from "../ui/Avatar"
import { Row } from "../ui/Stack"
import { AuthorLine, type AuthorLineProps } from "./AuthorLine"

export function PostHeader({ menu, ...authorLine }: AuthorLineProps & { menu: ReactNode }) {
	return (
		<Row gap="sm" align="flex-start">
			<Avatar person={authorLine.author} />
			<AuthorLine {...authorLine} />
			{menu}
		</Row>
	)
}
