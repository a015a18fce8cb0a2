import { expect, test } from "vitest"
import { generateHttpReference } from "./httpReference"

test("docs/http.md matches the route schemas (npm run docs:http updates it)", async () => {
	await expect(await generateHttpReference()).toMatchFileSnapshot("../../docs/http.md")
})
