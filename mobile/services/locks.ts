// A phone runs one instance of the app.
export { createProcessLocks as createLocks } from './processLocks';
