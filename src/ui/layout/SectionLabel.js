import { Text } from '../Text.js';

export function SectionLabel(textProps) {
  return (
    <Text
      role="heading"
      variant="secondaryStrong"
      color="textMuted"
      {...textProps}
    />
  );
}
