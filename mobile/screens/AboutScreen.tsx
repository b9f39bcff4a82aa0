import { SPECIES } from '@leafmark/domain/catalogue';
import { Image } from 'expo-image';
import { StyleSheet } from 'react-native';
import logo from '../assets/brand/logo.png';
import { GlassCard } from '../components/base/GlassCard';
import { Notice } from '../components/base/Notice';
import { ScrollScreen } from '../components/base/ScrollScreen';
import { Text } from '../components/base/Text';
import { ABOUT_SECTIONS } from '../components/information/about';
import { Article } from '../components/information/Article';
import { PageRow } from '../components/settings/PageRow';
import { useServices } from '../hooks/useServices';
import { spacing } from '../styles/tokens';

export function AboutScreen() {
  const { version } = useServices().appInfo;
  return (
    <ScrollScreen title="About" background="woodland">
      <GlassCard style={styles.masthead}>
        <Image source={logo} accessibilityLabel="" style={styles.logo} />
        <Text role="heading" aria-level={2} variant="title">
          Leafmark
        </Text>
        <Text centered>A field guide to {SPECIES.length} trees of the UK</Text>
        {version !== undefined && <Text variant="caption">Version {version}</Text>}
      </GlassCard>
      <Notice
        tone="warning"
        title="Never eat anything on this app’s word"
        message="Some trees, such as yew and laburnum, are very poisonous. A tree with no warning here isn’t necessarily safe for people or animals."
      />
      <Article sections={ABOUT_SECTIONS} />
      <PageRow page="Credits" />
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  masthead: { alignItems: 'center', gap: spacing.xs, paddingVertical: spacing.lg },
  logo: { width: 72, height: 72, marginBottom: spacing.sm },
});
