import { SPECIES, type Species } from '@leafmark/domain/catalogue';
import { InvalidArgumentError } from 'commander';

export function parseSpeciesList(list: string): Species[] {
  return list.split(',').flatMap((name) => {
    const matches = SPECIES.filter(({ id }) => id === name || id.startsWith(`${name}-`));
    if (matches.length === 0) throw new InvalidArgumentError(`"${name}" is not a species id or genus.`);
    return matches;
  });
}

export function createIntegerParser(min: number, max: number) {
  return (text: string) => {
    const value = Number(text);
    if (!Number.isInteger(value) || value < min || value > max) {
      throw new InvalidArgumentError(`Expected an integer from ${min} to ${max}.`);
    }
    return value;
  };
}
