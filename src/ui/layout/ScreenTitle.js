import { Text } from '../Text.js';

export function ScreenTitle(textProps) {
  return <Text role="heading" variant="title" {...textProps} />;
}
