import { useEffect } from 'react';
import { useStore } from 'zustand';
import { Button } from '../ui/controls/Button.js';
import { useAuthSession } from './auth-context.js';
import { selectIsSignInExpired } from './auth-session.js';
import { CodeForm } from './CodeForm.js';
import { EmailForm } from './EmailForm.js';
import { SignInLayout } from './SignInLayout.js';

/** Renews an expired sign-in without closing the workspace. */
export function ReauthenticationScreen({ navigation }) {
  const authSession = useAuthSession();
  const { user, signInRequest } = useStore(authSession.store);
  const isExpired = useStore(authSession.store, selectIsSignInExpired);

  useEffect(() => {
    if (!isExpired) navigation.goBack();
  }, [isExpired, navigation]);

  return (
    <SignInLayout>
      {signInRequest ? (
        <CodeForm email={signInRequest.email} />
      ) : (
        <EmailForm expiredEmail={user.email} />
      )}
      <Button
        label="Not now"
        variant="ghost"
        onPress={() => navigation.goBack()}
      />
    </SignInLayout>
  );
}
