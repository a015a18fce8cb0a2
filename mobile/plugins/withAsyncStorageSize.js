const { AndroidConfig, withGradleProperties } = require("expo/config-plugins")

/** Sets the maximum size of AsyncStorage on Android. Its default of 6 MB holds only a few groups. */
module.exports = function withAsyncStorageSize(config, { sizeMegabytes }) {
	return withGradleProperties(config, (modConfig) => {
		modConfig.modResults = AndroidConfig.BuildProperties.updateAndroidBuildProperty(
			modConfig.modResults,
			"AsyncStorage_db_size_in_MB",
			String(sizeMegabytes),
		)
		return modConfig
	})
}
