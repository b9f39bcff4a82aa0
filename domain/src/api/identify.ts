import * as z from 'zod/mini';

/** The JSON in the `species` part of `POST /identify`. */
export const identifySpeciesSchema = z
  .array(z.object({ id: z.string(), commonName: z.string(), scientificName: z.string() }))
  .check(z.minLength(1, 'must list at least one species'));

/** Ids and scores are unconstrained here; `normalizeCandidates` drops and clamps them. */
export const identifyReplySchema = z.object({
  candidates: z.array(z.object({ speciesId: z.string(), score: z.number() })),
});
export type IdentifyReply = z.infer<typeof identifyReplySchema>;
