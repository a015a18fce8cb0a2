import ipaddr from "ipaddr.js"

/**
 * Returns the quota subject of `clientAddress`: an IPv4 address, or the /64 prefix of an IPv6
 * address. All unparsable `X-Forwarded-For` values share one subject.
 */
export function getNetworkAddress(clientAddress: string | undefined): string {
	if (clientAddress === undefined || !ipaddr.isValid(clientAddress)) return "unknown"
	const address = ipaddr.process(clientAddress)
	if (address instanceof ipaddr.IPv4) return address.toString()
	return `${new ipaddr.IPv6([...address.parts.slice(0, 4), 0, 0, 0, 0]).toString()}/64`
}
