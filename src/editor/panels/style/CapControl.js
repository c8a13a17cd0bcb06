import Svg, { Path } from 'react-native-svg';
import { CAP_STYLES } from '../../../markups/line-caps.js';
import { SegmentedControl } from '../../../ui/controls/SegmentedControl.js';
import { Section } from '../../../ui/layout/Section.js';

const LINES_PATH = 'M6 3v14M6 10h26';
const CAP_ICONS = {
  arrow: { label: 'Arrow', path: 'M8 10l11-3v6z', isFilled: true },
  tick: { label: 'Tick', path: 'M1.5 14.5l9-9' },
  dot: {
    label: 'Dot',
    path: 'M3 10a3 3 0 1 0 6 0a3 3 0 1 0-6 0',
    isFilled: true,
  },
  open: { label: 'Open', path: 'M17 5L7 10l10 5' },
  none: { label: 'None' },
};

const CAP_OPTIONS = CAP_STYLES.map(value => ({
  value,
  label: CAP_ICONS[value].label,
  renderIcon: color => <CapIcon color={color} {...CAP_ICONS[value]} />,
}));

export function CapControl({ value, onChange }) {
  return (
    <Section title="Caps">
      <SegmentedControl
        label="Caps"
        options={CAP_OPTIONS}
        value={value}
        onChange={onChange}
      />
    </Section>
  );
}

function CapIcon({ path, isFilled, color }) {
  const stroke = {
    stroke: color,
    strokeWidth: 1.6,
    strokeLinecap: 'round',
    strokeLinejoin: 'round',
  };
  return (
    <Svg width={36} height={20} viewBox="0 0 36 20">
      <Path d={LINES_PATH} fill="none" {...stroke} />
      {path && <Path d={path} fill={isFilled ? color : 'none'} {...stroke} />}
    </Svg>
  );
}
