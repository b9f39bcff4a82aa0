import { Notice } from '../components/base/Notice';
import { ScrollScreen } from '../components/base/ScrollScreen';
import { Article } from '../components/information/Article';
import { getPrivacySections } from '../components/information/privacy';
import { SupportRow } from '../components/settings/SupportRow';
import { useServices } from '../hooks/useServices';

export function PrivacyScreen() {
  const { appInfo } = useServices();
  return (
    <ScrollScreen title="Privacy">
      <Notice
        tone="success"
        icon="shield-check-outline"
        title="Finds are private until you share"
        message="Leafmark has no adverts and no analytics, and you don’t need an account to use it."
      />
      <Article sections={getPrivacySections(appInfo.serverUrl)} />
      <SupportRow />
    </ScrollScreen>
  );
}
