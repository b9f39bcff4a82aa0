// The build that React Native gets, which needs no WebAssembly.
// Check an upgrade with a phone export: 2.54.0 has an `import(variable)` that Hermes cannot compile.
export {
  Reader,
  Uint8ArrayReader,
  Uint8ArrayWriter,
  ZipReader,
  ZipWriter,
  type Entry,
} from '@zip.js/zip.js/index-native.cjs';
