const { expo: productionConfig } = require("@chalkpost/mobile/app.json")

/** Expo resolves asset and plugin paths against this directory instead of mobile/. */
function rebasePath(_key, value) {
	return typeof value === "string" ? value.replace(/^\.\//, "../../mobile/") : value
}

const config = JSON.parse(JSON.stringify(productionConfig), rebasePath)

// Separate identifiers keep a development build and its data apart from an installed release.
module.exports = {
	...config,
	name: `${config.name} Dev`,
	slug: `${config.slug}-dev`,
	scheme: `${config.slug}-dev`,
	ios: { ...config.ios, bundleIdentifier: `${config.ios.bundleIdentifier}.dev` },
	android: { ...config.android, package: `${config.android.package}.dev` },
}
