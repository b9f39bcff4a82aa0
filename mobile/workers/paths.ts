// Where tools/workers writes its output, relative to the site's root or the WebView's page.
const WEB_WORKER_DIRECTORY = 'workers';
export const RECOGNIZER_WORKER_PATH = `${WEB_WORKER_DIRECTORY}/recognizer.js`;
export const HEIC_WORKER_PATH = `${WEB_WORKER_DIRECTORY}/heic-decoder.js`;
export const WEB_MODEL_DIRECTORY = `${WEB_WORKER_DIRECTORY}/model`;

export const PHONE_RUNTIME_DIRECTORY = 'phone-runtime';
export const PHONE_RUNTIME_PATH = `${PHONE_RUNTIME_DIRECTORY}/recognizer.js`;
