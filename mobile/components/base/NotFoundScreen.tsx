import { useGoBack } from '../../hooks/useGoBack';
import { sizes } from '../../styles/tokens';
import { EmptyState } from './EmptyState';
import { ScrollScreen } from './ScrollScreen';

/** For a link to something that is not there. */
export function NotFoundScreen({ title, message }: { title: string; message: string }) {
  const goBack = useGoBack();
  return (
    <ScrollScreen title="Leafmark" centered maxWidth={sizes.sheetWidth}>
      <EmptyState
        icon="magnify"
        title={title}
        message={message}
        action={{ label: 'Go back', onPress: goBack }}
      />
    </ScrollScreen>
  );
}
