import Camera from 'lucide-react-native/icons/camera';
import Cloud from 'lucide-react-native/icons/cloud';
import Highlighter from 'lucide-react-native/icons/highlighter';
import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import Monitor from 'lucide-react-native/icons/monitor';
import PencilLine from 'lucide-react-native/icons/pencil-line';
import Pentagon from 'lucide-react-native/icons/pentagon';
import RulerDimensionLine from 'lucide-react-native/icons/ruler-dimension-line';
import RectangleHorizontal from 'lucide-react-native/icons/rectangle-horizontal';
import Stamp from 'lucide-react-native/icons/stamp';
import Tally5 from 'lucide-react-native/icons/tally-5';
import Type from 'lucide-react-native/icons/type';
import VectorSquare from 'lucide-react-native/icons/vector-square';
import Waypoints from 'lucide-react-native/icons/waypoints';

export const KIND_ICONS = {
  area: VectorSquare,
  callout: MessageSquareText,
  cloud: Cloud,
  count: Tally5,
  desktop: Monitor,
  dimension: RulerDimensionLine,
  highlighter: Highlighter,
  pen: PencilLine,
  photo: Camera,
  polygon: Pentagon,
  polyline: Waypoints,
  region: RectangleHorizontal,
  stamp: Stamp,
  text: Type,
};
