export const camera = {
  torchOn: 'Turn the torch on',
  torchOff: 'Turn the torch off',
  unavailable: 'The camera didn’t start. Another app may be using it.',
  scannerHint: 'Point the camera at the barcode',
  scannerDenied: 'Sabat needs the camera to scan a barcode. Allow it in settings, or type the number below.',
  typeBarcode: 'Or type the barcode number',
  barcodeHint: 'The digits under the bars on the pack.',
  useBarcode: 'Use this number',
};
