import { showToast } from '../../hooks/showToast';
import { useServices } from '../../hooks/useServices';
import { SettingsRow } from './SettingsRow';

export function SupportRow() {
  const { appInfo, openUrl } = useServices();
  const { supportEmail } = appInfo;
  if (supportEmail === undefined) return null;

  function composeEmail(): void {
    openUrl(`mailto:${supportEmail}?subject=Leafmark`).catch(() =>
      showToast('error', 'No email app was found', `Write to ${supportEmail}.`),
    );
  }

  return (
    <SettingsRow
      icon="email-outline"
      title="Contact support"
      description={supportEmail}
      trailingIcon="open-in-new"
      onPress={composeEmail}
    />
  );
}
