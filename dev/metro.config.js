const path = require('node:path')
const { getDefaultConfig } = require('expo/metro-config')

const config = getDefaultConfig(__dirname)

// The app and its packages lie outside this folder.
config.watchFolders = [path.dirname(__dirname)]

module.exports = config
