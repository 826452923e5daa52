import { buildUrl, type UrlParameters } from "../../services/api/client"
import type {
	EndpointInput,
	EndpointOutput,
	InputArguments,
	Method,
	PathFor,
} from "../../types/endpoints"

export type RequestBody<P extends PathFor<"post">> =
	EndpointInput<"post", P> extends { body?: infer Body } ? Body : never

/** Calls the real API for test set-up. Any status other than 2xx throws. */
export class ApiClient {
	constructor(
		private readonly serverUrl: string,
		readonly accessToken?: string,
	) {}

	/** `send("post", "/posts/{post_id}/like", { path: { post_id: post.id } })` */
	async send<M extends Method, P extends PathFor<M>>(
		method: M,
		route: P,
		...[input]: InputArguments<EndpointInput<M, P>>
	): Promise<EndpointOutput<M, P>> {
		const options = input as (UrlParameters & { body?: unknown }) | undefined
		const body = options?.body
		const url = new URL(buildUrl(route, options), this.serverUrl)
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
		return text ? JSON.parse(text) : (undefined as EndpointOutput<M, P>)
	}
}
