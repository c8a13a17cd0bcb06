import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  SIGN_IN_CODE_LENGTH,
  SIGN_IN_CODE_LIFETIME_MINUTES,
} from '../../functions/shared/limits.js';
import { Button } from '../ui/controls/Button.js';
import { TextField } from '../ui/fields/TextField.js';
import { useDeepLink } from '../ui/hooks/use-deep-link.js';
import { showToast } from '../ui/overlays/toast.js';
import { Text } from '../ui/Text.js';
import { spacing, typography } from '../ui/theme.js';
import { useAuthSession } from './auth-context.js';
import { FormHeading } from './FormHeading.js';
import { useAuthRequest } from './use-auth-request.js';

const UNUSABLE_CODE_ERRORS = ['CODE_EXPIRED', 'TOO_MANY_ATTEMPTS'];

/** A pasted code can contain spaces or other text. */
const parseCodeDigits = text =>
  text.replace(/\D/g, '').slice(0, SIGN_IN_CODE_LENGTH);

export function CodeForm({ email }) {
  const authSession = useAuthSession();
  const [code, setCode] = useState('');
  const {
    runRequest,
    pendingRequestName,
    errorCode,
    errorMessage,
    clearError,
  } = useAuthRequest();
  const needsNewCode = UNUSABLE_CODE_ERRORS.includes(errorCode);

  function submitCode(digits) {
    if (digits.length === SIGN_IN_CODE_LENGTH)
      runRequest('verify', () => authSession.verifyCode(digits));
  }

  function changeCode(text) {
    const digits = parseCodeDigits(text);
    // A key that changes no digit must not use up an attempt.
    if (digits === code) return;
    setCode(digits);
    clearError();
    submitCode(digits);
  }

  function resendCode() {
    runRequest('resend', async () => {
      await authSession.requestCode(email);
      setCode('');
      showToast('New code sent', { tone: 'success' });
    });
  }

  useDeepLink('sign-in', link => changeCode(link.code));

  return (
    <>
      <FormHeading title="Check your email">
        If <Text variant="bodyStrong">{email}</Text> has an account, its code is
        on the way. Type it here, or open the link in the email on this device.
      </FormHeading>
      <TextField
        autoFocus
        label="Six-digit code"
        hint={`The code works for ${SIGN_IN_CODE_LIFETIME_MINUTES} minutes.`}
        value={code}
        error={errorMessage}
        readOnly={needsNewCode}
        inputMode="numeric"
        autoComplete="one-time-code"
        inputStyle={styles.codeInput}
        onChangeText={changeCode}
        onSubmitEditing={() => submitCode(code)}
      />
      <View style={styles.actions}>
        {!needsNewCode && (
          <Button
            label={pendingRequestName === 'verify' ? 'Signing in…' : 'Sign in'}
            isLoading={pendingRequestName === 'verify'}
            isDisabled={code.length < SIGN_IN_CODE_LENGTH}
            onPress={() => submitCode(code)}
          />
        )}
        <Button
          label="Send a new code"
          variant={needsNewCode ? 'primary' : 'secondary'}
          isLoading={pendingRequestName === 'resend'}
          onPress={resendCode}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  codeInput: {
    fontSize: typography.title.fontSize,
    fontVariant: ['tabular-nums'],
    fontWeight: typography.heading.fontWeight,
    letterSpacing: spacing.md,
    minHeight: 56,
    textAlign: 'center',
  },
  actions: { gap: spacing.sm },
});
