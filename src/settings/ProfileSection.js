import Pencil from 'lucide-react-native/icons/pencil';
import { useState } from 'react';
import Svg, { Path } from 'react-native-svg';
import { MAX_DISPLAY_NAME_LENGTH } from '../../functions/shared/limits.js';
import { useAuthSession } from '../auth/auth-context.js';
import { useAuthRequest } from '../auth/use-auth-request.js';
import { Avatar } from '../ui/Avatar.js';
import { IconButton } from '../ui/controls/IconButton.js';
import { ListGroup } from '../ui/layout/ListGroup.js';
import { ListRow } from '../ui/layout/ListRow.js';
import { Section } from '../ui/layout/Section.js';
import { PromptDialog } from '../ui/overlays/PromptDialog.js';
import { useWorkspace } from '../ui/workspace-context.js';

function InkSample({ color }) {
  return (
    <Svg aria-hidden width={76} height={28} viewBox="0 0 76 28">
      <Path
        d="M3 20C12 2 20 2 22 14s10 10 17-1 12-6 14 2 10 5 17-4"
        fill="none"
        stroke={color}
        strokeWidth={3}
        strokeLinecap="round"
      />
    </Svg>
  );
}

export function ProfileSection() {
  const { user } = useWorkspace();
  const authSession = useAuthSession();
  const [isEditingName, setIsEditingName] = useState(false);
  const { runRequest, pendingRequestName, errorMessage, clearError } =
    useAuthRequest();

  function closeDialog() {
    setIsEditingName(false);
    clearError();
  }

  function submitName(displayName) {
    runRequest('save', () =>
      authSession.saveDisplayName(displayName).then(closeDialog),
    );
  }

  return (
    <Section title="Profile">
      <ListGroup>
        <ListRow
          title={user.displayName}
          subtitle={user.email}
          leading={
            <Avatar initials={user.initials} color={user.inkColor} size={44} />
          }
          trailing={
            <IconButton
              icon={Pencil}
              size={18}
              label="Change name"
              color="accent"
              onPress={() => setIsEditingName(true)}
            />
          }
        />
        <ListRow
          title="Review ink"
          titleVariant="body"
          subtitle="Your marks on a check set are always this colour."
          trailing={<InkSample color={user.inkColor} />}
        />
      </ListGroup>
      <PromptDialog
        isVisible={isEditingName}
        title="Change name"
        label="Full name"
        initialValue={user.displayName}
        maxLength={MAX_DISPLAY_NAME_LENGTH}
        autoCapitalize="words"
        error={errorMessage}
        isLoading={Boolean(pendingRequestName)}
        onSubmit={submitName}
        onClose={closeDialog}
      />
    </Section>
  );
}
