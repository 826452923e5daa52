module.exports = (api) => {
	api.cache.using(() => process.env.NODE_ENV)
	return {
		presets: ["babel-preset-expo"],
		// Paper's own plugin leaves its unused components out of a release bundle.
		env: { production: { plugins: ["react-native-paper/babel"] } },
	}
}
