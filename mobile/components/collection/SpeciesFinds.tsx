export function SpeciesFinds(_props: { speciesId: string }) {
  return null;
}
