const { getDefaultConfig } = require("expo/metro-config");

const config = getDefaultConfig(__dirname);

// The browser preview's database is sql.js, a WebAssembly build of SQLite.
config.resolver.assetExts.push("wasm");

module.exports = config;
