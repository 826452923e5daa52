import { useRef } from "react"
import type { TextInput } from "react-native"
import { DetailScreen } from "../../components/layout/DetailScreen"
import { Toolbar } from "../../components/layout/TabScreen"
import { CommentBar } from "../../components/mural/CommentBar"
import { CommentThread } from "../../components/mural/CommentThread"
import { MutedNotice } from "../../components/mural/MutedNotice"
import { PostCard } from "../../components/mural/PostCard"
import { RemovedPost } from "../../components/mural/RemovedPost"
import { ArchivedNotice } from "../../components/ui/ArchivedNotice"
import { QueryContent } from "../../components/ui/QueryContent"
import { UploadCard } from "../../components/uploads/UploadCard"
import { useClass } from "../../hooks/useActiveClass"
import { useMarkSubjectRead } from "../../hooks/useMarkSubjectRead"
import { usePost } from "../../hooks/usePost"
import { useQueueItems } from "../../hooks/useUploadQueue"
import { isRefusal } from "../../services/api/errors"
import type { ScreenProps } from "../../types/navigation"

export function PostDetailScreen(props: ScreenProps<"PostDetail">) {
	// A notification can replace the parameters of the open screen.
	return <PostDetail key={props.route.params.postId} {...props} />
}

function PostDetail({ navigation, route }: ScreenProps<"PostDetail">) {
	const { postId, queueItemId } = route.params
	const query = usePost(postId)
	useMarkSubjectRead("postId", query.data?.id)
	const schoolClass = useClass(query.data?.classId)
	const inputRef = useRef<TextInput>(null)
	const unsentComments = useQueueItems("createComment", (write) => write.postId === postId)
	const editedItem = unsentComments.find(({ id }) => id === queueItemId)
	if (isRefusal(query.error)) return <RemovedPost postId={postId} />

	function renderFooter() {
		if (!schoolClass) return null
		if (schoolClass.archived) return <ArchivedNotice />
		if (schoolClass.isMuted) return <MutedNotice />
		return (
			<CommentBar
				key={editedItem?.id}
				postId={postId}
				editedItem={editedItem}
				inputRef={inputRef}
				onEditEnd={() => navigation.setParams({ queueItemId: undefined })}
			/>
		)
	}

	const detail = { onCommentPress: () => inputRef.current?.focus(), onDeleted: navigation.goBack }
	return (
		<DetailScreen title="Post" footer={renderFooter()}>
			{!query.data && unsentComments.length > 0 && (
				<Toolbar>
					{unsentComments.map((item) => (
						<UploadCard key={item.id} item={item} />
					))}
				</Toolbar>
			)}
			<QueryContent query={query} skeleton="cards">
				{(post) => (
					<CommentThread
						postId={postId}
						schoolClass={schoolClass}
						postCard={<PostCard post={post} detail={detail} />}
						refreshPost={query.refresh}
					/>
				)}
			</QueryContent>
		</DetailScreen>
	)
}
