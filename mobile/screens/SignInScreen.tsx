import { ScrollScreen } from '../components/base/ScrollScreen';

export function SignInScreen() {
  return <ScrollScreen title="SignIn" />;
}
