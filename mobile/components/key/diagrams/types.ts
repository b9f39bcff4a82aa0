import type { AnswerId, QuestionId } from '@leafmark/domain/key';
import type { Shape } from './shapes';

export type Diagrams = { [Id in QuestionId]: (answerId: AnswerId<Id>) => Shape[] };
