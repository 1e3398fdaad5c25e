const path = require('node:path');
const app = require('../../../mobile/metro.config.js');

// The app's own set-up, on a bare VM: only React Native's native side is replaced.
module.exports = {
  ...app,
  watchFolders: [...app.watchFolders, __dirname],
  resolver: {
    ...app.resolver,
    resolveRequest: (context, name, platform) =>
      name === 'react-native'
        ? { type: 'sourceFile', filePath: path.join(__dirname, 'host.js') }
        : context.resolveRequest(context, name, platform),
  },
};
