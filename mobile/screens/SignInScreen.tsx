import { useState } from 'react';
import { Button } from '../components/base/Button';
import { ScrollScreen } from '../components/base/ScrollScreen';
import { CodeStep } from '../components/signIn/CodeStep';
import { EmailStep } from '../components/signIn/EmailStep';
import { SignInCard } from '../components/signIn/SignInCard';
import { showToast } from '../hooks/showToast';
import { useGoBack } from '../hooks/useGoBack';
import { useAppSelector } from '../hooks/useStore';
import type { StackScreenProps } from '../navigation/routes';
import { selectAccount, selectExpiredEmail } from '../store';
import { sizes } from '../styles/tokens';

export function SignInScreen({ navigation }: StackScreenProps<'SignIn'>) {
  const goBack = useGoBack();
  const account = useAppSelector(selectAccount);
  const [email, setEmail] = useState(useAppSelector(selectExpiredEmail) ?? '');
  const [recipient, setRecipient] = useState<string>();

  function finishSignIn(): void {
    showToast('success', 'You’re signed in');
    // The user may have left while the code was being checked.
    if (navigation.isFocused()) goBack();
  }

  function renderStep() {
    if (account)
      return (
        <SignInCard icon="check" title="Signed in" message={account.displayLabel}>
          <Button label="Done" onPress={goBack} />
        </SignInCard>
      );
    if (recipient === undefined)
      return <EmailStep email={email} onChangeEmail={setEmail} onCodeSent={setRecipient} />;
    return (
      <CodeStep email={recipient} onSignedIn={finishSignIn} onChangeAddress={() => setRecipient(undefined)} />
    );
  }

  return (
    <ScrollScreen title="Sign in" background="woodland" centered maxWidth={sizes.sheetWidth}>
      {renderStep()}
    </ScrollScreen>
  );
}
