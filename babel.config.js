module.exports = (api) => ({
	presets: ["babel-preset-expo"],
	// Paper's own plugin leaves its unused components out of a release bundle, and out of Jest.
	plugins: api.env("development") ? [] : ["react-native-paper/babel"],
})
