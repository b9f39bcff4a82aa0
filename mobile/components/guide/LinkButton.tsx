import { useServices } from '../../hooks/useServices';
import { Button } from '../base/Button';

export function LinkButton({ label, url }: { label: string; url: string }) {
  const { openUrl } = useServices();
  return (
    <Button label={label} icon="open-in-new" variant="secondary" compact onPress={() => void openUrl(url)} />
  );
}
