import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useState } from 'react';
import { Button } from '../ui/controls/Button.js';
import { TextField } from '../ui/fields/TextField.js';
import { useIsOnline } from '../ui/hooks/use-is-online.js';
import { useServices } from '../ui/services-context.js';
import { Notice } from '../ui/status/Notice.js';
import { Text } from '../ui/Text.js';
import { useAuthSession } from './auth-context.js';
import { FormHeading } from './FormHeading.js';
import { useAuthRequest } from './use-auth-request.js';

/** With `expiredEmail`, only that account can sign in, so its open library stays its own. */
export function EmailForm({ expiredEmail }) {
  const { backend } = useServices();
  const authSession = useAuthSession();
  const isOnline = useIsOnline();
  const [email, setEmail] = useState(expiredEmail ?? '');
  const { runRequest, pendingRequestName, errorMessage, clearError } =
    useAuthRequest();

  function submitEmail() {
    if (isOnline) runRequest('send', () => authSession.requestCode(email));
  }

  function changeEmail(text) {
    setEmail(text);
    clearError();
  }

  return (
    <>
      <FormHeading title={expiredEmail ? 'Sign in again' : 'Sign in'}>
        We'll email you a six-digit code.
      </FormHeading>
      {!isOnline && (
        <Notice tone="warning" icon={WifiOff}>
          {expiredEmail
            ? 'Sign in needs a connection. You can keep working until then.'
            : 'Sign in needs a connection the first time.'}
        </Notice>
      )}
      <TextField
        label="Work email"
        placeholder={`name@${backend.companyDomain}`}
        value={email}
        error={errorMessage}
        readOnly={Boolean(expiredEmail)}
        inputMode="email"
        autoCapitalize="none"
        autoComplete="email"
        autoCorrect={false}
        enterKeyHint="send"
        onChangeText={changeEmail}
        onSubmitEditing={submitEmail}
      />
      <Button
        label={pendingRequestName ? 'Sending code…' : 'Continue'}
        isLoading={Boolean(pendingRequestName)}
        isDisabled={!isOnline}
        onPress={submitEmail}
      />
      {!expiredEmail && (
        <Text variant="secondary" color="textMuted">
          Your company issues accounts. If you don't have one, ask your
          administrator.
        </Text>
      )}
    </>
  );
}
