// Each platform links only the PDF view that src/platform/PdfPageView uses on it.
module.exports = {
  dependencies: {
    'react-native-pdf': { platforms: { android: null } },
    'react-native-blob-util': { platforms: { android: null } },
    'react-native-pdf-light': { platforms: { ios: null } },
  },
};
