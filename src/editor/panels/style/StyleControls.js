import Lock from 'lucide-react-native/icons/lock';
import { StyleSheet } from 'react-native';
import { getStyleFields } from '../../../markups/kind-registry.js';
import { Slider } from '../../../ui/controls/Slider.js';
import { Icon } from '../../../ui/Icon.js';
import { ListGroup } from '../../../ui/layout/ListGroup.js';
import { ListRow } from '../../../ui/layout/ListRow.js';
import { Text } from '../../../ui/Text.js';
import { useEditor, useEditorState } from '../../editor-context.js';
import { useStyleTarget } from '../../editor-hooks.js';
import { PanelColumns } from '../Panel.js';
import { CapControl } from './CapControl.js';
import { ColorControl } from './ColorControl.js';
import { ColorDot } from './ColorDot.js';
import { listSliders } from './style-options.js';

/** The style controls of the selected markup, or else of the active tool. */
export function StyleControls() {
  const editor = useEditor();
  const target = useStyleTarget();
  const isColorLocked = useEditorState(state => Boolean(state.inkColor));
  if (!target) {
    return null;
  }

  const { kind, style } = target;
  const fieldNames = getStyleFields(kind);
  const sliders = listSliders(kind, fieldNames);
  const ColorField = isColorLocked ? LockedColor : ColorControl;
  return (
    <PanelColumns>
      {fieldNames.includes('color') && (
        <ColorField
          value={style.color}
          onChange={color => editor.setStyle({ color })}
        />
      )}
      <>
        {sliders.length > 0 && (
          <ListGroup>
            {sliders.map(([fieldName, slider]) => (
              <SliderRow
                key={fieldName}
                value={style[fieldName]}
                onValueChange={value => editor.setStyle({ [fieldName]: value })}
                {...slider}
              />
            ))}
          </ListGroup>
        )}
        {fieldNames.includes('capStyle') && (
          <CapControl
            value={style.capStyle}
            onChange={capStyle => editor.setStyle({ capStyle })}
          />
        )}
      </>
    </PanelColumns>
  );
}

function LockedColor({ value }) {
  return (
    <ListGroup>
      <ListRow
        title="Your review colour"
        subtitle="In a check set, each reviewer marks in their own colour."
        leading={<ColorDot color={value} size={36} hasRing />}
        trailing={<Icon icon={Lock} size={18} color="textMuted" />}
      />
    </ListGroup>
  );
}

function SliderRow({ formatValue, ...sliderProps }) {
  const trailing = (
    <>
      <Slider style={styles.slider} {...sliderProps} />
      <Text
        variant="secondary"
        color="textMuted"
        isTabular
        style={styles.value}
      >
        {formatValue(sliderProps.value)}
      </Text>
    </>
  );
  return <ListRow title={sliderProps.label} trailing={trailing} />;
}

const styles = StyleSheet.create({
  slider: { width: '48%' },
  value: { minWidth: 36, textAlign: 'right' },
});
