import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import { StyleSheet, View } from 'react-native';
import { MAX_ROUTE_LENGTH } from '../../../functions/shared/limits.js';
import { Avatar } from '../../ui/Avatar.js';
import { IconButton } from '../../ui/controls/IconButton.js';
import { FieldError } from '../../ui/fields/FieldError.js';
import { Icon } from '../../ui/Icon.js';
import { ListGroup } from '../../ui/layout/ListGroup.js';
import { ListRow } from '../../ui/layout/ListRow.js';
import { Section } from '../../ui/layout/Section.js';
import { Text } from '../../ui/Text.js';
import { spacing } from '../../ui/theme.js';
import { useWorkspace } from '../../ui/workspace-context.js';
import { getUserLabel } from '../check-set-text.js';
import { useSyncState, useUserLookup } from '../sync-hooks.js';
import { canAddToRoute, moveStepUp } from './check-set-form.js';
import { SearchList } from './SearchList.js';

const renderAvatar = user => (
  <Avatar initials={user.initials} color={user.inkColor} />
);

const getDirectoryRowProps = user => ({
  title: user.displayName,
  subtitle: user.email,
  'aria-label': `Add ${user.displayName}, ${user.email}`,
  leading: renderAvatar(user),
  trailing: <Icon icon={Plus} color="accent" />,
});

function StepRow({ route, index, onChange }) {
  const user = useUserLookup()(route[index]);

  return (
    <ListRow
      title={getUserLabel(user)}
      subtitle={`Step ${index + 1}`}
      leading={renderAvatar(user)}
      style={styles.stepRow}
      trailing={
        <View style={styles.stepButtons}>
          {index > 0 && (
            <IconButton
              icon={ArrowUp}
              label={`Move ${user.displayName} up`}
              onPress={() => onChange(moveStepUp(route, index))}
            />
          )}
          {route.length > 1 && (
            <IconButton
              icon={X}
              label={`Remove ${user.displayName}`}
              onPress={() =>
                onChange(route.filter((_, stepIndex) => stepIndex !== index))
              }
            />
          )}
        </View>
      }
    />
  );
}

/** The ordered reviewers, and the directory to add them from. */
export function RouteField({ route, error, onChange }) {
  const { user } = useWorkspace();
  const directory = useSyncState(state => state.directory);

  return (
    <>
      <Section title="Route">
        <FieldError message={error} />
        <ListGroup>
          {route.map((userId, index) => (
            <StepRow
              key={`${index}-${userId}`}
              route={route}
              index={index}
              onChange={onChange}
            />
          ))}
        </ListGroup>
      </Section>
      <Section title="Add reviewers in order">
        {route.length < MAX_ROUTE_LENGTH ? (
          <SearchList
            placeholder="Search by name or email"
            emptyText={
              directory.length === 0
                ? 'Connect once to load the company directory.'
                : 'There is nobody else to add.'
            }
            items={directory.filter(entry =>
              canAddToRoute(entry, route, user.id),
            )}
            getSearchText={({ displayName, email }) =>
              `${displayName} ${email}`
            }
            getRowProps={getDirectoryRowProps}
            onSelect={({ id }) => onChange([...route, id])}
          />
        ) : (
          <Text color="textMuted">
            A route has at most {MAX_ROUTE_LENGTH} steps.
          </Text>
        )}
      </Section>
    </>
  );
}

const styles = StyleSheet.create({
  stepRow: { paddingRight: spacing.xs },
  stepButtons: { flexDirection: 'row' },
});
