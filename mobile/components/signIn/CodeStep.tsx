import { SIGN_IN_CODE_LENGTH, SIGN_IN_CODE_LIFETIME_MINUTES, signInCodeSchema } from '@leafmark/domain/api';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { useFormSubmission } from '../../hooks/useFormSubmission';
import { useAppDispatch } from '../../hooks/useStore';
import { requestSignInCode, verifySignInCode } from '../../store';
import { fonts, spacing, typography } from '../../styles/tokens';
import { Button } from '../base/Button';
import { TextField } from '../base/TextField';
import { ResendButton } from './ResendButton';
import { SignInCard } from './SignInCard';

interface CodeStepProps {
  email: string;
  onSignedIn: () => void;
  onChangeAddress: () => void;
}

export function CodeStep({ email, onSignedIn, onChangeAddress }: CodeStepProps) {
  const dispatch = useAppDispatch();
  const verification = useFormSubmission();
  const resend = useFormSubmission();
  const [code, setCode] = useState('');
  const [resendCount, setResendCount] = useState(0);

  function verifyCode(text: string): void {
    resend.clearError();
    verification.submitForm(() => dispatch(verifySignInCode(email, text)).then(onSignedIn));
  }

  function changeCode(text: string): void {
    setCode(text);
    verification.clearError();
    // A code allows few guesses, so an edit that leaves the digits unchanged is not submitted again.
    const { data: digits } = signInCodeSchema.safeParse(text);
    if (digits !== undefined && digits !== signInCodeSchema.safeParse(code).data) verifyCode(text);
  }

  async function resendCode(): Promise<void> {
    await dispatch(requestSignInCode(email));
    changeCode('');
    setResendCount(resendCount + 1);
  }

  return (
    <SignInCard
      icon="email-check-outline"
      title="Check your email"
      message={`A code is on its way to ${email}. It works for ${SIGN_IN_CODE_LIFETIME_MINUTES} minutes.`}
    >
      {/* There is no maxLength, which would cut a pasted "123 456" short. */}
      <TextField
        label={`${SIGN_IN_CODE_LENGTH}-digit code`}
        value={code}
        error={resend.error ?? verification.error}
        hint={
          resendCount > 0
            ? 'A new code has been sent. Use the newest one.'
            : 'Nothing yet? Look in your junk folder.'
        }
        onChangeText={changeCode}
        onSubmitEditing={() => verifyCode(code)}
        autoFocus
        inputMode="numeric"
        autoComplete="one-time-code"
        enterKeyHint="done"
        style={styles.code}
      />
      <Button label="Sign in" loading={verification.isSubmitting} onPress={() => verifyCode(code)} />
      <ResendButton
        key={resendCount}
        loading={resend.isSubmitting}
        onPress={() => resend.submitForm(resendCode)}
      />
      <Button label="Use a different address" variant="plain" compact onPress={onChangeAddress} />
    </SignInCard>
  );
}

const styles = StyleSheet.create({
  code: {
    fontFamily: fonts.semibold,
    fontSize: typography.panelTitle.fontSize,
    letterSpacing: spacing.sm,
    textAlign: 'center',
  },
});
