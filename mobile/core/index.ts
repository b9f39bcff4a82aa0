// One chunk on web, because Metro loads any code shared between lazy chunks before the first screen.
export { createServices } from '../services';
export { createCore } from './createCore';
