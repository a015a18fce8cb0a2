/** Returns `count` distinct well-formed codes. The generator never issues an all-digit code. */
export function createUnissuedCodes(count: number): string[] {
	return Array.from({ length: count }, (_, index) => `s${22_222 + Number(index.toString(8))}`)
}
