import { useStore } from 'zustand';
import { Button } from '../ui/controls/Button.js';
import { useAuthSession } from './auth-context.js';
import { CodeForm } from './CodeForm.js';
import { EmailForm } from './EmailForm.js';
import { NameForm } from './NameForm.js';
import { SignInLayout } from './SignInLayout.js';
import { useSignOut } from './use-sign-out.js';

/** Email, then code, then the name if this is the account's first sign-in. */
export function SignInScreen() {
  const signOut = useSignOut();
  const { user, signInRequest } = useStore(useAuthSession().store);

  if (!user && !signInRequest) {
    return (
      <SignInLayout>
        <EmailForm />
      </SignInLayout>
    );
  }
  return (
    <SignInLayout>
      {user ? <NameForm /> : <CodeForm email={signInRequest.email} />}
      <Button label="Use a different email" variant="ghost" onPress={signOut} />
    </SignInLayout>
  );
}
