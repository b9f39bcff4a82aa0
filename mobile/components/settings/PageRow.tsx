import { useNavigation } from '@react-navigation/native';
import { SettingsRow } from './SettingsRow';

const PAGES = {
  Help: { icon: 'help-circle-outline', description: 'Photo tips and common questions' },
  Privacy: { icon: 'shield-lock-outline', description: 'What stays here and what is sent' },
  About: { icon: 'information-outline', description: 'What Leafmark can and can’t do' },
  Credits: { icon: 'hand-heart-outline', description: 'Sources and licences' },
} as const;

export function PageRow({ page }: { page: keyof typeof PAGES }) {
  const navigation = useNavigation();
  return (
    <SettingsRow
      {...PAGES[page]}
      title={page}
      trailingIcon="chevron-right"
      onPress={() => navigation.navigate(page)}
    />
  );
}
