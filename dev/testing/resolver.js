const resolveWithWorklets = require('react-native-worklets/jest/resolver');

/** Selects the package entry points that Metro selects. */
const filterManifest = manifest => {
  if (manifest.name === 'react-native') {
    return {...manifest, exports: undefined};
  }
  if (manifest.name === '@gorhom/bottom-sheet') {
    return {...manifest, main: manifest['react-native']};
  }
  return manifest;
};

module.exports = (request, options) =>
  resolveWithWorklets(request, {...options, packageFilter: filterManifest});
