import Palette from 'lucide-react-native/icons/palette';
import { getKindLabel } from '../../../markups/kind-registry.js';
import { EmptyState } from '../../../ui/status/EmptyState.js';
import { useStyleTarget } from '../../editor-hooks.js';
import { Panel } from '../Panel.js';
import { StyleControls } from './StyleControls.js';

export function StylePanel() {
  const target = useStyleTarget();
  if (!target) {
    return (
      <Panel title="Style">
        <EmptyState
          icon={Palette}
          message="Choose a tool or select a mark to change its style."
        />
      </Panel>
    );
  }
  return (
    <Panel title={`${getKindLabel(target.kind)} style`}>
      <StyleControls />
    </Panel>
  );
}
