import Ruler from 'lucide-react-native/icons/ruler';
import { hasScaleConflict } from '../../../markups/markup.js';
import { formatScale, isMeasurable } from '../../../scale/scale.js';
import { Notice } from '../../../ui/status/Notice.js';
import { StatusLine } from '../../../ui/status/StatusLine.js';
import { useSheetScale } from '../../editor-hooks.js';

/** Names the scale of a measurement, and warns if the sheet has another one at its points. */
export function ScaleInfo({ markup }) {
  const sheetScale = useSheetScale();
  if (!isMeasurable(markup.scale)) {
    const reason = markup.isOverPhoto
      ? 'A photo has no scale'
      : 'This view is not to scale';
    return <Notice>{reason}, so nothing is measured on the sheet.</Notice>;
  }
  const text = `Measured at ${formatScale(markup.scale)}`;
  if (hasScaleConflict(markup, sheetScale)) {
    return (
      <Notice tone="warning">
        {text}, which differs from the sheet's scale here.
      </Notice>
    );
  }
  return <StatusLine icon={Ruler} color="textMuted" text={text} />;
}
