import { useState } from 'react';
import { MAX_DISPLAY_NAME_LENGTH } from '../../functions/shared/limits.js';
import { Button } from '../ui/controls/Button.js';
import { TextField } from '../ui/fields/TextField.js';
import { useAuthSession } from './auth-context.js';
import { FormHeading } from './FormHeading.js';
import { useAuthRequest } from './use-auth-request.js';

export function NameForm() {
  const authSession = useAuthSession();
  const [displayName, setDisplayName] = useState('');
  const { runRequest, pendingRequestName, errorMessage } = useAuthRequest();
  const canSubmit = displayName.trim() !== '';

  function submitName() {
    if (canSubmit)
      runRequest('save', () => authSession.saveDisplayName(displayName));
  }

  return (
    <>
      <FormHeading title="What's your name?">
        Your team sees it on your marks, stamps and check sets.
      </FormHeading>
      <TextField
        autoFocus
        label="Full name"
        value={displayName}
        error={errorMessage}
        maxLength={MAX_DISPLAY_NAME_LENGTH}
        autoCapitalize="words"
        autoComplete="name"
        autoCorrect={false}
        enterKeyHint="done"
        onChangeText={setDisplayName}
        onSubmitEditing={submitName}
      />
      <Button
        label="Continue"
        isLoading={Boolean(pendingRequestName)}
        isDisabled={!canSubmit}
        onPress={submitName}
      />
    </>
  );
}
