module.exports = {
  dependencies: {
    // iOS scans barcodes with AVFoundation. This pod would link ML Kit, which has no arm64 simulator build.
    'react-native-vision-camera-barcode-scanner': { platforms: { ios: null } },
  },
};
