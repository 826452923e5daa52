import type { AxiosAdapter } from "axios"
import type { LocalMedia, MediaType } from "../types/records"

export type Unsubscribe = () => void

export interface KeyValueStorage {
	getAllKeys(): Promise<readonly string[]>
	multiGet(keys: readonly string[]): Promise<readonly (readonly [string, string | null])[]>
	setItem(key: string, value: string): Promise<void>
	multiRemove(keys: readonly string[]): Promise<void>
}

export interface NetworkStatus {
	/** Reports whether the school's server is reachable, after each check. */
	subscribe(listener: (isOnline: boolean) => void): Unsubscribe
}

export type SocketEventName =
	| "class:changed"
	| "post:new"
	| "post:changed"
	| "comment:new"
	| "mission:released"
	| "mission:changed"
	| "submission:new"
	| "review:done"
	| "notification:new"

export interface SocketEvent {
	name: SocketEventName
	ids: Partial<Record<string, string>>
}

export interface SocketListeners {
	/** Called on the first connection and on every reconnection. Rooms need joining again. */
	onConnect(): void
	/** The server refused or closed the socket, which usually means that the session ended. */
	onReject(): void
	onEvent(event: SocketEvent): void
}

export interface SocketConnection {
	/** Settles when the server has answered, or when the connection is lost. */
	joinClass(classId: string): Promise<void>
	close(): void
}

export interface ServerConnection {
	apiUrl: string
	httpAdapter: AxiosAdapter
	connectSocket(accessToken: string, listeners: SocketListeners): SocketConnection
}

/** A file that the system handed to the app, and may delete at any time. */
export interface TemporaryFile {
	uri: string
	name: string
	mimeType: string
}

/** Durable files, in one directory per user. */
export interface FileStore {
	/** Copies `sourceUri`, and rejects when the device is full. */
	saveFile(userId: string, fileName: string, sourceUri: string): Promise<void>
	listFileNames(userId: string): Promise<string[]>
	deleteFile(userId: string, fileName: string): Promise<void>
	getUri(userId: string, fileName: string): string
	/** Appends the file as the multipart field `file`, or rejects if it no longer exists. */
	appendToForm(form: FormData, file: TemporaryFile): Promise<void>
	/** Deletes cached images, downloads and the pickers' leftovers. */
	clearCaches(): Promise<void>
}

export interface AuthorizedSource {
	uri: string
	headers: Record<string, string>
}

export interface Documents {
	/** Resolves with null when the user cancels. */
	pickDocument(mimeTypes: string[]): Promise<TemporaryFile | null>
	/** Downloads `source` and opens the system's share sheet. */
	shareDownload(source: AuthorizedSource, name: string, mimeType: string): Promise<void>
	shareText(text: string): Promise<void>
	printHtml(html: string): Promise<void>
}

export type PickSource = "camera" | "gallery"

export interface PickRequest {
	source: PickSource
	mediaTypes: MediaType[]
	/** Limits recording only. A longer video can still come from the gallery. */
	maxDurationSec?: number
}

/** A photo or video in a temporary file. */
export interface TemporaryMedia extends Omit<LocalMedia, "fileName"> {
	uri: string
}

export interface PreparedMedia extends TemporaryMedia {
	byteCount: number
}

export interface PreparationControls {
	signal: AbortSignal
	onProgress(fraction: number): void
}

export interface MediaPicker {
	pickMedia(request: PickRequest): Promise<TemporaryMedia | "cancelled" | "denied">
	/** The result of a pick during which Android killed the activity. It is returned once. */
	getPendingMedia(): Promise<TemporaryMedia | null>
	/** Resizes a photo or compresses a video. Rejects if `media` cannot be decoded. */
	prepareMedia(media: TemporaryMedia, controls: PreparationControls): Promise<PreparedMedia>
	deleteTemporaryFile(uri: string): void
	openPermissionSettings(): Promise<void>
}

export interface PlayerSource {
	uri: string
	headers?: Record<string, string>
}

export interface Videos {
	/** Returns a source from which the player can stream the server's video. */
	resolveSource(source: AuthorizedSource): Promise<PlayerSource>
	/** Returns the URI of an image of a local video's first frame. */
	createPoster(videoUri: string): Promise<string>
}

export interface Links {
	/** Reports the URL that launched the app, to the first subscriber only, then each later URL. */
	subscribe(listener: (url: string) => void): Unsubscribe
}

export interface Haptics {
	notifySuccess(): void
}

/** Everything outside JavaScript that the app uses. The entry point supplies it. */
export interface Services extends ServerConnection {
	storage: KeyValueStorage
	links: Links
	network: NetworkStatus
	files: FileStore
	documents: Documents
	haptics: Haptics
	mediaPicker: MediaPicker
	videos: Videos
	/** Loads an image into the cache. Resolves with false on failure. */
	prefetchImage(source: AuthorizedSource): Promise<boolean>
}
