// The build that React Native gets. It needs no WebAssembly, and being one file it stays out of the web
// app's common chunk, which the first screen loads.
// Check an upgrade with a phone export: 2.54.0 has an `import(variable)` that Hermes cannot compile.
export {
  Reader,
  Uint8ArrayReader,
  Uint8ArrayWriter,
  ZipReader,
  ZipWriter,
  type Entry,
} from '@zip.js/zip.js/index-native.cjs';
