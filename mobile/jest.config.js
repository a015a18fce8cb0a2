module.exports = {
	// The first test of a file includes transforming React Native.
	testTimeout: 120_000,
	maxWorkers: 2,
	projects: ["ios", "android"].map((platform) => ({
		preset: `jest-expo/${platform}`,
		displayName: platform,
		rootDir: __dirname,
		testMatch: ["**/*.native.test.{ts,tsx}"],
		resolver: "react-native-worklets/jest/resolver.js",
		setupFiles: ["react-native-gesture-handler/jestSetup.js"],
		setupFilesAfterEnv: ["<rootDir>/../dev/testing/nativeSetup.ts"],
	})),
}
