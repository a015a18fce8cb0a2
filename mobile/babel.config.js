// Metro applies this preset by default, but jest-expo's platform presets do not.
module.exports = { presets: ["babel-preset-expo"] }
