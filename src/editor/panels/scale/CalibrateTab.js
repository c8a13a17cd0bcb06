import Crosshair from 'lucide-react-native/icons/crosshair';
import { checkCalibration } from '../../../scale/adopt-calibration.js';
import { formatScale } from '../../../scale/scale.js';
import { listScales } from '../../../scale/sheet-scale.js';
import { Button } from '../../../ui/controls/Button.js';
import { Icon } from '../../../ui/Icon.js';
import { ListGroup } from '../../../ui/layout/ListGroup.js';
import { ListRow } from '../../../ui/layout/ListRow.js';
import { Notice } from '../../../ui/status/Notice.js';
import { describeCalibration } from '../../controller/scale-messages.js';
import { useEditor, useEditorState } from '../../editor-context.js';
import { useSheetScale } from '../../editor-hooks.js';
import { KIND_ICONS } from '../../kind-icons.js';
import { useScaleRegions } from './use-scale-regions.js';

const VERDICT_TONES = {
  confirmed: 'success',
  contradicted: 'warning',
  unverified: 'neutral',
};

export function CalibrateTab() {
  const { selectedRegion } = useScaleRegions();
  const sheetScales = listScales(useSheetScale());
  const scales = selectedRegion ? [selectedRegion.scale] : sheetScales;
  const calibratedScale = scales.find(scale => scale?.knownLengthMm);
  return (
    <>
      {calibratedScale && <CalibrationCheck scale={calibratedScale} />}
      <ListGroup>
        <ListRow
          title="1. Pick two points"
          subtitle="Use the ends of the longest dimension that you know."
          leading={<Icon icon={Crosshair} color="accent" />}
        />
        <ListRow
          title="2. Type the known length"
          subtitle="The keypad opens once both points are set."
          leading={<Icon icon={KIND_ICONS.dimension} color="accent" />}
        />
      </ListGroup>
    </>
  );
}

function CalibrationCheck({ scale }) {
  const editor = useEditor();
  const analysis = useEditorState(state => state.analysis);
  const check = checkCalibration(analysis, scale);
  const { verdict, suggestedScale } = check;
  return (
    <>
      <Notice tone={VERDICT_TONES[verdict]}>
        {describeCalibration(scale, check).message}
      </Notice>
      {verdict === 'contradicted' && suggestedScale && (
        <Button
          label={`Use ${formatScale(suggestedScale)} instead`}
          onPress={() => editor.setScale(suggestedScale)}
        />
      )}
    </>
  );
}
