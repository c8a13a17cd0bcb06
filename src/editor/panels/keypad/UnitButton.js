import { InlineAction } from '../../../ui/controls/InlineAction.js';

/** Switches the keypad between imperial and metric, for a tape or a sheet in the other system. */
export function UnitButton({ entry }) {
  return (
    <InlineAction
      label={entry.isMetric ? 'Use inches' : 'Use mm'}
      color="accent"
      onPress={entry.toggleUnit}
    />
  );
}
