import type { paths } from "../../types/api"

type Method = "get" | "post" | "put" | "patch" | "delete"
type Json<Content> = { content: { "application/json": Content } }

type Route<M extends Method> = {
	[P in keyof paths]: paths[P] extends Record<M, object> ? P : never
}[keyof paths]

export type RequestBody<P extends keyof paths, M extends Method = "post"> = paths[P][M] extends {
	requestBody?: Json<infer Body>
}
	? Body
	: never

export type ResponseBody<P extends keyof paths, M extends Method = "post"> = paths[P][M] extends {
	responses: { 200: Json<infer Body> } | { 201: Json<infer Body> }
}
	? Body
	: undefined

type RequestOptions<P extends keyof paths, M extends Method> = {
	body?: RequestBody<P, M> | FormData
} & (paths[P][M] extends { parameters: { path?: infer Path; query?: infer Query } }
	? { path?: Path; query?: Query }
	: never)

/** Calls the real API for test set-up. Any status other than 2xx throws. */
export class ApiClient {
	constructor(
		private readonly serverUrl: string,
		readonly accessToken?: string,
	) {}

	/** `send("post", "/posts/{post_id}/like", { path: { post_id: post.id } })` */
	async send<M extends Method, P extends Route<M>>(
		method: M,
		route: P,
		options?: RequestOptions<P, M>,
	): Promise<ResponseBody<P, M>> {
		const pathname = Object.entries(options?.path ?? {}).reduce<string>(
			(template, [name, value]) => template.replace(`{${name}}`, String(value)),
			route,
		)
		const url = new URL(pathname, this.serverUrl)
		for (const [name, value] of Object.entries(options?.query ?? {})) {
			url.searchParams.set(name, String(value))
		}
		const body = options?.body
		const headers = new Headers()
		if (this.accessToken) headers.set("Authorization", `Bearer ${this.accessToken}`)
		if (!(body instanceof FormData)) headers.set("Content-Type", "application/json")

		const response = await fetch(url, {
			method: method.toUpperCase(),
			headers,
			body: body instanceof FormData ? body : JSON.stringify(body),
		})
		const text = await response.text()
		if (!response.ok) throw new Error(`${method} ${route} returned ${response.status}: ${text}`)
		return text ? JSON.parse(text) : (undefined as ResponseBody<P, M>)
	}
}
