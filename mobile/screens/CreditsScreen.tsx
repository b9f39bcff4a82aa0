import { StyleSheet } from 'react-native';
import { Button } from '../components/base/Button';
import { InfoSection } from '../components/base/InfoSection';
import { Row } from '../components/base/Row';
import { ScrollScreen } from '../components/base/ScrollScreen';
import { Article } from '../components/information/Article';
import { CREDIT_SECTIONS, LICENSE_URLS } from '../components/information/credits';
import { useServices } from '../hooks/useServices';

export function CreditsScreen() {
  const { openUrl } = useServices();
  return (
    <ScrollScreen title="Credits">
      <Article sections={CREDIT_SECTIONS} />
      <InfoSection title="Read the licences" icon="scale-balance">
        <Row>
          {Object.entries(LICENSE_URLS).map(([name, url]) => (
            <Button
              key={name}
              label={name}
              icon="open-in-new"
              variant="secondary"
              compact
              onPress={() => void openUrl(url)}
              style={styles.link}
            />
          ))}
        </Row>
      </InfoSection>
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({ link: { flexGrow: 1, flexShrink: 1 } });
