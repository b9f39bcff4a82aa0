import type { Species, Toxicity } from '@leafmark/domain/catalogue';
import { getGuideEntry } from '@leafmark/domain/guide';
import type { Tone } from '../../styles/tokens';
import type { IconName } from '../base/Icon';
import { Notice } from '../base/Notice';

const NOTICES: Record<Toxicity | 'ungraded', { title: string; tone: Tone; icon: IconName }> = {
  deadly: { title: 'Very poisonous: can kill', tone: 'error', icon: 'skull-outline' },
  poisonous: { title: 'Poisonous to people', tone: 'error', icon: 'skull-outline' },
  harmful: { title: 'Parts are harmful if swallowed', tone: 'warning', icon: 'alert-outline' },
  animals: { title: 'A danger to animals', tone: 'warning', icon: 'paw' },
  ungraded: { title: 'Take care', tone: 'neutral', icon: 'information-outline' },
};

interface SpeciesWarningProps {
  species: Species;
  /** Prefixes the title with the species' name, for a screen that shows several species. */
  showsName?: boolean;
}

export function SpeciesWarning({ species, showsName }: SpeciesWarningProps) {
  const { warning } = getGuideEntry(species.id);
  if (warning === undefined) return null;
  const { title, ...appearance } = NOTICES[species.toxicity ?? 'ungraded'];
  return (
    <Notice
      {...appearance}
      title={showsName ? `${species.commonName} · ${title}` : title}
      message={warning}
    />
  );
}
