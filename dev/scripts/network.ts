import { once } from "node:events"
import { createServer, type AddressInfo } from "node:net"
import { networkInterfaces } from "node:os"
import { setTimeout } from "node:timers/promises"

export const LOOPBACK_ADDRESS = "127.0.0.1"

const POLL_INTERVAL_MS = 100
const VIRTUAL_INTERFACE_PATTERN = /^(br-|bridge|docker|tun|utun|vboxnet|veth|virbr|vmnet)/

/** The address at which a phone on the same network reaches this computer. */
export function findLanAddress(): string | undefined {
	return Object.entries(networkInterfaces())
		.filter(([name]) => !VIRTUAL_INTERFACE_PATTERN.test(name))
		.flatMap(([, addresses]) => addresses ?? [])
		.find(({ family, internal }) => family === "IPv4" && !internal)?.address
}

/** Binds and releases `port`, and rejects if it is in use. Port 0 resolves to a free port. */
export async function probePort(port: number): Promise<number> {
	const listener = createServer().listen(port, LOOPBACK_ADDRESS)
	await once(listener, "listening")
	const address = listener.address() as AddressInfo
	await once(listener.close(), "close")
	return address.port
}

/** Polls `url` until it responds with a 2xx status, and rejects when `signal` aborts. */
export async function waitForUrl(url: string, signal: AbortSignal): Promise<void> {
	for (;;) {
		const response = await fetch(url, { signal }).catch(() => undefined)
		if (response?.ok) return
		await setTimeout(POLL_INTERVAL_MS, undefined, { signal })
	}
}
