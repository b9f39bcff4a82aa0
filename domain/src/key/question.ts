import type { SpeciesTraits } from '../traits/index.ts';

/** "None of these": the answer of every species to which a question does not apply. */
export const NOT_APPLICABLE = 'notApplicable';

export interface QuestionText<AnswerId extends string> {
  /** Names the character in a summary or table. */
  topic: string;
  prompt: string;
  hint?: string;
  /** Labels by answer id, in display order. */
  answers: Record<AnswerId, string>;
  /** Sets the expected error rates, so a subjective character is asked later and counts for less. */
  clarity?: 'obvious' | 'ordinary' | 'subjective';
}

export interface Question<AnswerId extends string = string> extends QuestionText<AnswerId> {
  /** Each answer is a neighbour of the next. */
  isOrdinal?: boolean;
  /** Further chains of neighbours: answers that are easily confused. */
  neighbors?: readonly (readonly NoInfer<AnswerId>[])[];
  /** Returns each answer that the species can give, the typical one first; none if the question does not apply. */
  getForms: (traits: SpeciesTraits) => readonly NoInfer<AnswerId>[];
  /** For a continuous character, returns the relative frequency of each answer, in display order. */
  getWeights?: (traits: SpeciesTraits) => number[];
}

/** Checks the result of `getForms` against the keys of `answers`. */
export function defineQuestion<AnswerId extends string>(question: Question<AnswerId>): Question<AnswerId> {
  return question;
}

/** A state that lies between two answers maps to both. An undefined or unlisted state maps to none. */
export function mapState<State extends string, ListedState extends State, const AnswerId extends string>(
  state: State | undefined,
  answersByState: Record<ListedState, readonly AnswerId[]>,
): readonly AnswerId[] {
  return answersByState[state as ListedState] ?? [];
}
