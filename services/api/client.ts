import { create as createAxios, isAxiosError, type AxiosResponse } from "axios"
import type {
	EndpointInput,
	EndpointOutput,
	InputArguments,
	Method,
	PathFor,
} from "../../types/endpoints"
import type { Schemas } from "../../types/records"
import type { AuthorizedSource, Services } from "../types"
import { ApiError, ConnectionError } from "./errors"

export const REQUEST_TIMEOUT_MS = 15_000
export const TIMEOUT_MESSAGE = "The server is taking too long. Try again."
const NO_CONNECTION_MESSAGE = "No connection. Check your internet and try again."

export interface UrlParameters {
	path?: Record<string, string>
	query?: Record<string, unknown>
}

interface RequestOptions {
	idempotencyKey?: string
	signal?: AbortSignal
	/** Setting this turns the whole-call timeout off: `sendForm` supplies a stall timeout. */
	onUploadProgress?: (fraction: number) => void
}

export interface ApiClient {
	request<M extends Method, P extends PathFor<M>>(
		method: M,
		path: P,
		...input: InputArguments<EndpointInput<M, P> & RequestOptions>
	): Promise<EndpointOutput<M, P>>
	/** For a URL from `buildUrl`. */
	getUrl<Output>(url: string): Promise<Output>
	/** For images, videos and downloads, which native code requests. */
	getSource(url: string): AuthorizedSource
}

interface Authorization {
	accessToken: string
	onUnauthorized(): void
}

export function buildUrl(template: string, { path = {}, query = {} }: UrlParameters = {}): string {
	const pathname = template.replace(/\{(\w+)\}/g, (_, name: string) =>
		encodeURIComponent(String(path[name])),
	)
	const search = Object.entries(query)
		.filter(([, value]) => value !== undefined && value !== null && value !== "")
		.map(([name, value]) => `${name}=${encodeURIComponent(String(value))}`)
		.join("&")
	return search ? `${pathname}?${search}` : pathname
}

function isErrorBody(body: unknown): body is Schemas["ErrorResponse"] {
	return typeof body === "object" && body !== null && "code" in body && "message" in body
}

/** A captive portal or a proxy can answer with any status, but not in the API's format. */
function parseResponse({ status, data }: AxiosResponse<unknown>): unknown {
	if (status === 204) return undefined
	if (status < 300 && typeof data === "object" && data !== null) return data
	if (status >= 400 && isErrorBody(data)) throw new ApiError(status, data)
	if (status === 413) {
		throw new ApiError(status, { code: "too_large", message: "This file is too big to send" })
	}
	throw new ConnectionError(NO_CONNECTION_MESSAGE)
}

function throwConnectionError(cause: unknown): never {
	const isTimeout = isAxiosError(cause) && cause.code === "ETIMEDOUT"
	throw new ConnectionError(isTimeout ? TIMEOUT_MESSAGE : NO_CONNECTION_MESSAGE, { cause })
}

/** A client is bound to one token for life, so it can never act for another user. */
export function createApiClient(
	{ apiUrl, httpAdapter }: Pick<Services, "apiUrl" | "httpAdapter">,
	authorization?: Authorization,
): ApiClient {
	const headers: Record<string, string> = authorization
		? { Authorization: `Bearer ${authorization.accessToken}` }
		: {}
	const http = createAxios({
		baseURL: apiUrl,
		adapter: httpAdapter,
		headers,
		validateStatus: null,
		transitional: { clarifyTimeoutError: true },
	})

	async function sendRequest<Output>(
		method: Method,
		url: string,
		{ body, idempotencyKey, signal, onUploadProgress }: RequestOptions & { body?: unknown } = {},
	): Promise<Output> {
		const response = await http
			.request({
				method,
				url,
				data: body,
				signal,
				headers: {
					"Idempotency-Key": idempotencyKey,
					// Without this, axios labels React Native's FormData as URL-encoded.
					"Content-Type": body instanceof FormData ? "multipart/form-data" : undefined,
				},
				timeout: onUploadProgress ? 0 : REQUEST_TIMEOUT_MS,
				onUploadProgress: onUploadProgress && (({ progress }) => onUploadProgress(progress ?? 0)),
			})
			.catch(throwConnectionError)
		if (response.status === 401 && isErrorBody(response.data)) authorization?.onUnauthorized()
		return parseResponse(response) as Output
	}

	return {
		request(method, path, ...[input]) {
			const options = input as (UrlParameters & RequestOptions) | undefined
			return sendRequest(method, buildUrl(path, options), options)
		},
		getUrl: (url) => sendRequest("get", url),
		getSource: (url) => ({ uri: `${apiUrl}${url}`, headers }),
	}
}
