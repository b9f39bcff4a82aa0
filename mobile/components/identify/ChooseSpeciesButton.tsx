import { getSpecies } from '@leafmark/domain/catalogue';
import { useResolveFind } from '../../hooks/useResolveFind';
import { Button, type ButtonProps } from '../base/Button';

interface ChooseSpeciesButtonProps extends Pick<ButtonProps, 'variant' | 'style'> {
  findId: string;
  speciesId: string;
}

export function ChooseSpeciesButton({ findId, speciesId, ...buttonProps }: ChooseSpeciesButtonProps) {
  const { chooseSpecies } = useResolveFind(findId);
  return (
    <Button
      {...buttonProps}
      label="This is it"
      accessibilityLabel={`This is it: ${getSpecies(speciesId).commonName}`}
      icon="check"
      compact
      onPress={() => chooseSpecies(speciesId)}
    />
  );
}
