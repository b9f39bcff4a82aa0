export { createGame } from './createGame.ts';
export { describePicture } from './describePicture.ts';
export * from './game.ts';
export { getRoundLesson } from './lesson.ts';
