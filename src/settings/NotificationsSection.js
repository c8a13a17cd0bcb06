import { useStore } from 'zustand';
import { Toggle } from '../ui/controls/Toggle.js';
import { ListGroup } from '../ui/layout/ListGroup.js';
import { ListRow } from '../ui/layout/ListRow.js';
import { Section } from '../ui/layout/Section.js';
import { useWorkspace } from '../ui/workspace-context.js';

const TOGGLES = [
  {
    key: 'isPushEnabled',
    title: 'Banners',
    subtitle: 'When a check set reaches you while Storypole is open.',
  },
  {
    key: 'isEmailEnabled',
    title: 'Email',
    subtitle: 'When a check set reaches you, or yours is complete.',
  },
];

export function NotificationsSection() {
  const { settings } = useWorkspace();
  const notifications = useStore(settings.store, state => state.notifications);
  return (
    <Section title="Notifications">
      <ListGroup>
        {TOGGLES.map(({ key, title, subtitle }) => (
          <ListRow
            key={key}
            title={title}
            titleVariant="body"
            subtitle={subtitle}
            trailing={
              <Toggle
                label={title}
                value={notifications[key]}
                onChange={isEnabled =>
                  settings.setNotifications({ [key]: isEnabled })
                }
              />
            }
          />
        ))}
      </ListGroup>
    </Section>
  );
}
