import ipaddr from "ipaddr.js"

/** `prefixLength` is a multiple of 16, the bit length of one part. */
function formatPrefix({ parts }: ipaddr.IPv6, prefixLength: number): string {
	const prefixParts = parts.map((part, index) => (index * 16 < prefixLength ? part : 0))
	return `${new ipaddr.IPv6(prefixParts).toString()}/${prefixLength}`
}

/**
 * Returns the quota subject of `clientAddress`: an IPv4 address, or the /64 prefix of an IPv6
 * address. All unparsable `X-Forwarded-For` values share one subject.
 */
export function getNetworkAddress(clientAddress: string | undefined): string {
	if (clientAddress === undefined || !ipaddr.isValid(clientAddress)) return "unknown"
	const address = ipaddr.process(clientAddress)
	if (address instanceof ipaddr.IPv4) return address.toString()
	return formatPrefix(address, 64)
}

/** Returns the /48 prefix that contains an IPv6 `networkAddress`, or null for any other. */
export function getSitePrefix(networkAddress: string): string | null {
	if (!networkAddress.endsWith("/64")) return null
	return formatPrefix(ipaddr.IPv6.parseCIDR(networkAddress)[0], 48)
}
