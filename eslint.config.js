import expoConfig from "eslint-config-expo/flat.js"
import { defineConfig, globalIgnores } from "eslint/config"
import tseslint from "typescript-eslint"

const TEST_FILES = ["**/*.test.{ts,tsx}", "e2e/**", "dev/testing/**", "vitest.*"]
const REACT_FILES = ["mobile/**/*.{ts,tsx}", "dev/{browser,phone}/**/*.{ts,tsx}"]

function forbidWorkspaces(...names) {
	return {
		regex: `^(@chalkpost/|(\\.\\./)+)(${names.join("|")})(/|$)`,
		message: "mobile and server import only protocol, and only their tests import dev.",
	}
}

function forbidLayers(...names) {
	return {
		regex: `^(\\.\\./)+(${names.join("|")})/`,
		message: "App imports run one way: screens, components and hooks, stores, services, helpers.",
	}
}

/** A later entry replaces an earlier one for the same file, so each lists all of its patterns. */
function restrictImports(files, ...patterns) {
	return { files, ignores: TEST_FILES, rules: { "no-restricted-imports": ["error", { patterns }] } }
}

const OUTSIDE_MOBILE = forbidWorkspaces("server", "dev", "e2e", "bench")
const OUTSIDE_SERVER = forbidWorkspaces("mobile", "dev", "e2e", "bench")
const UI_LAYERS = ["navigation", "screens", "components", "hooks"]
const REACT_NATIVE = {
	regex: "^@?(react-native|expo)|/native/",
	message: "Stores and the API and socket clients must run in Node.",
}
const SERVER_HANDLERS = {
	regex: "/(routes|clientEvents|socketHandlers|createServer)$|/http/",
	message: "Server imports run one way: routes and socket handlers, actions, database.",
}
const SERVER_FEATURES = { regex: "^\\.\\./\\w+/", message: SERVER_HANDLERS.message }

export default defineConfig(
	globalIgnores(["**/{dist,.expo,android,ios,test-results}/"]),
	{
		files: REACT_FILES,
		extends: [expoConfig],
		rules: { "import/no-named-as-default-member": "off" },
	},
	tseslint.configs.recommended,
	{
		files: ["**/*.{ts,tsx}"],
		ignores: TEST_FILES,
		extends: [tseslint.configs.recommendedTypeCheckedOnly],
		languageOptions: { parserOptions: { projectService: true } },
		rules: {
			"@typescript-eslint/explicit-function-return-type": ["error", { allowExpressions: true }],
			// An adapter is async so that a synchronous exception becomes a rejection.
			"@typescript-eslint/require-await": "off",
		},
	},
	{
		rules: {
			eqeqeq: "error",
			"@typescript-eslint/no-unused-vars": [
				"error",
				{ argsIgnorePattern: "^_", ignoreRestSiblings: true },
			],
		},
	},
	// Babel, Jest and Expo load these files as CommonJS.
	{
		files: ["{mobile,dev/phone}/**/*.js"],
		rules: { "@typescript-eslint/no-require-imports": "off" },
	},

	restrictImports(
		["protocol/**/*.ts"],
		forbidWorkspaces("mobile", "server", "dev", "e2e", "bench"),
	),
	restrictImports(["server/**/*.ts"], OUTSIDE_SERVER, SERVER_HANDLERS),
	restrictImports(["server/src/{*,*/routes,http/*,realtime/*}.ts"], OUTSIDE_SERVER),
	restrictImports(["server/src/database/*.ts"], OUTSIDE_SERVER, SERVER_FEATURES),
	restrictImports(["mobile/**/*.{ts,tsx}"], OUTSIDE_MOBILE),
	restrictImports(
		["mobile/{components,hooks}/**"],
		OUTSIDE_MOBILE,
		forbidLayers("navigation", "screens"),
	),
	restrictImports(["mobile/stores/**"], OUTSIDE_MOBILE, REACT_NATIVE, forbidLayers(...UI_LAYERS)),
	restrictImports(
		["mobile/services/*"],
		OUTSIDE_MOBILE,
		REACT_NATIVE,
		forbidLayers(...UI_LAYERS, "stores"),
	),
	restrictImports(
		["mobile/services/native/**"],
		OUTSIDE_MOBILE,
		forbidLayers(...UI_LAYERS, "stores"),
	),
	restrictImports(
		["mobile/{helpers,types}/**"],
		OUTSIDE_MOBILE,
		forbidLayers(...UI_LAYERS, "stores", "services"),
	),
)
