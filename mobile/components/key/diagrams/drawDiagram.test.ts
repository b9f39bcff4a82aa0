import { QUESTION_IDS, QUESTIONS } from '@leafmark/domain/key';
import { drawDiagram } from './drawDiagram';

it.each(QUESTION_IDS)('draws a distinct, well-formed diagram for each answer to "%s"', (questionId) => {
  const diagrams = Object.keys(QUESTIONS[questionId].answers).map((answerId) =>
    drawDiagram(questionId, answerId),
  );
  expect(new Set(diagrams.map((shapes) => JSON.stringify(shapes))).size).toBe(diagrams.length);
  for (const { path } of diagrams.flat()) expect(path).toMatch(/^M[\d .MLHVCQAZ-]+$/i);
});
