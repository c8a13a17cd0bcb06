import Palette from 'lucide-react-native/icons/palette';
import { useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import ColorPicker from 'react-native-wheel-color-picker';
import { Button } from '../../../ui/controls/Button.js';
import { Touchable } from '../../../ui/controls/Touchable.js';
import { Section } from '../../../ui/layout/Section.js';
import { ActionSheet } from '../../../ui/overlays/ActionSheet.js';
import { spacing, TOUCH_TARGET_PX } from '../../../ui/theme.js';
import { ColorDot } from './ColorDot.js';
import { SWATCHES } from './style-options.js';

const SWATCH_SIZE_PX = 40;

export function ColorControl({ value, onChange }) {
  const [isWheelVisible, setIsWheelVisible] = useState(false);

  function chooseWheelColor(color) {
    setIsWheelVisible(false);
    onChange(color);
  }

  return (
    <Section title="Colour">
      <View role="radiogroup" aria-label="Colour" style={styles.swatches}>
        {SWATCHES.map(({ name, color }) => (
          <Touchable
            key={color}
            role="radio"
            aria-label={name}
            aria-checked={color === value}
            style={styles.swatch}
            onPress={() => onChange(color)}
          >
            <ColorDot
              color={color}
              size={SWATCH_SIZE_PX}
              hasRing={color === value}
            />
          </Touchable>
        ))}
      </View>
      <Button
        label="More colours"
        variant="secondary"
        icon={Palette}
        onPress={() => setIsWheelVisible(true)}
      />
      <ActionSheet
        title="Colour wheel"
        isVisible={isWheelVisible}
        onClose={() => setIsWheelVisible(false)}
      >
        <ColorWheel initialColor={value} onChoose={chooseWheelColor} />
      </ActionSheet>
    </Section>
  );
}

function ColorWheel({ initialColor, onChoose }) {
  const [color, setColor] = useState(initialColor);
  // The picker also reports a colour on mount, rounded through HSV, which is not the user's choice.
  const wasTouchedRef = useRef(false);
  return (
    <>
      <View style={styles.wheel}>
        <ColorPicker
          color={initialColor}
          swatches={false}
          thumbSize={36}
          sliderSize={32}
          onInteractionStart={() => {
            wasTouchedRef.current = true;
          }}
          onColorChange={nextColor =>
            wasTouchedRef.current && setColor(nextColor.toUpperCase())
          }
        />
      </View>
      <View style={styles.wheelFooter}>
        <ColorDot color={color} size={TOUCH_TARGET_PX} hasRing />
        <Button
          label="Use this colour"
          style={styles.wheelButton}
          onPress={() => onChoose(color)}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  swatches: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    marginHorizontal: -spacing.xs,
  },
  swatch: {
    alignItems: 'center',
    height: TOUCH_TARGET_PX,
    justifyContent: 'center',
    width: TOUCH_TARGET_PX,
  },
  wheel: {
    alignSelf: 'center',
    height: 300,
    marginBottom: spacing.md,
    width: 260,
  },
  wheelFooter: { flexDirection: 'row', gap: spacing.md },
  wheelButton: { flex: 1 },
});
