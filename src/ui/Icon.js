import { View } from 'react-native';
import { colors } from './theme.js';

const STROKE_WIDTH = 1.8;

/** `icon` is a Lucide component; `color` is a key of `colors`. */
export function Icon({ icon: Glyph, size = 22, color = 'text' }) {
  return (
    <View aria-hidden>
      <Glyph size={size} color={colors[color]} strokeWidth={STROKE_WIDTH} />
    </View>
  );
}
