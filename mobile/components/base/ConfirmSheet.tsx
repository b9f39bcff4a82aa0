import { Button } from './Button';
import { Sheet } from './Sheet';
import { Text } from './Text';

interface ConfirmSheetProps {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel: string;
  loading?: boolean;
  onConfirm: () => void;
  onCancel: () => void;
}

/** Asks before a destructive action. `Alert.alert` does nothing on web. */
export function ConfirmSheet({
  title,
  message,
  confirmLabel,
  cancelLabel,
  loading,
  onConfirm,
  onCancel,
}: ConfirmSheetProps) {
  return (
    <Sheet title={title} onClose={onCancel}>
      <Text>{message}</Text>
      <Button label={confirmLabel} variant="destructive" loading={loading} onPress={onConfirm} />
      <Button label={cancelLabel} variant="secondary" onPress={onCancel} />
    </Sheet>
  );
}
