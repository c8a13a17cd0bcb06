import MousePointer2 from 'lucide-react-native/icons/mouse-pointer-2';
import PanelLeft from 'lucide-react-native/icons/panel-left';
import ScanText from 'lucide-react-native/icons/scan-text';
import Table2 from 'lucide-react-native/icons/table-2';
import { KIND_ICONS } from '../kind-icons.js';

export const TOOL_ICONS = {
  ...KIND_ICONS,
  select: MousePointer2,
  capture: ScanText,
};

export const TOOL_LABELS = {
  select: 'Select',
  dimension: 'Dimension',
  capture: 'Capture',
  area: 'Area',
  count: 'Count',
  pen: 'Pen',
  highlighter: 'Highlight',
  region: 'Region',
  polyline: 'Polyline',
  polygon: 'Polygon',
  cloud: 'Cloud',
  callout: 'Callout',
  text: 'Text',
  photo: 'Photo',
  stamp: 'Stamp',
};

export const PANEL_BUTTONS = {
  sheets: { label: 'Sheets', icon: PanelLeft },
  schedule: { label: 'Schedule', icon: Table2 },
};
