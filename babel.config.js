// Expo's Babel preset, for Metro and Jest.
module.exports = { presets: ['babel-preset-expo'] };
