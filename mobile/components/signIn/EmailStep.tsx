import { useNavigation } from '@react-navigation/native';
import { useFormSubmission } from '../../hooks/useFormSubmission';
import { useAppDispatch } from '../../hooks/useStore';
import { requestSignInCode } from '../../store';
import { Button } from '../base/Button';
import { TextField } from '../base/TextField';
import { SignInCard } from './SignInCard';

interface EmailStepProps {
  email: string;
  onChangeEmail: (email: string) => void;
  /** Receives the normalized address. */
  onCodeSent: (email: string) => void;
}

export function EmailStep({ email, onChangeEmail, onCodeSent }: EmailStepProps) {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const { submitForm, isSubmitting, error, clearError } = useFormSubmission();
  const sendCode = () => submitForm(() => dispatch(requestSignInCode(email)).then(onCodeSent));

  function changeEmail(text: string): void {
    clearError();
    onChangeEmail(text);
  }

  return (
    <SignInCard
      icon="flask-outline"
      title="Share for science"
      message="There’s no password: you’ll get a code by email. If you’re new, this creates your account."
    >
      <TextField
        label="Email address"
        placeholder="name@example.com"
        value={email}
        error={error}
        onChangeText={changeEmail}
        onSubmitEditing={sendCode}
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="send"
      />
      <Button label="Send code" loading={isSubmitting} onPress={sendCode} />
      <Button
        label="How your data is used"
        variant="plain"
        compact
        onPress={() => navigation.navigate('Privacy')}
      />
    </SignInCard>
  );
}
