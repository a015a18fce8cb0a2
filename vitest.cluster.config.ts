import { defaultExclude, defineConfig } from "vitest/config"
import baseConfig from "./vitest.config.ts"

export default defineConfig({
	test: { ...baseConfig.test, include: ["server/**/*.cluster.test.ts"], exclude: defaultExclude },
})
