import SquareDashed from 'lucide-react-native/icons/square-dashed';
import Trash from 'lucide-react-native/icons/trash';
import { formatScale } from '../../../scale/scale.js';
import { Button } from '../../../ui/controls/Button.js';
import { ListGroup } from '../../../ui/layout/ListGroup.js';
import { ListRow } from '../../../ui/layout/ListRow.js';
import { Notice } from '../../../ui/status/Notice.js';
import { Text } from '../../../ui/Text.js';
import { useEditor } from '../../editor-context.js';
import { useSheetScale } from '../../editor-hooks.js';
import { useScaleRegions } from './use-scale-regions.js';

export function RegionsTab() {
  const editor = useEditor();
  const { selectedRegion } = useScaleRegions();
  if (selectedRegion) {
    return <RegionActions region={selectedRegion} />;
  }
  return (
    <>
      <RegionList onSelectRegion={editor.selectRegion} />
      <Notice icon={SquareDashed}>
        To add a region, drag a box around a view that has its own scale.
      </Notice>
    </>
  );
}

/** Lists the scale of each region and of the sheet. Without `onSelectRegion`, the list is read-only. */
export function RegionList({ onSelectRegion }) {
  const sheetOwnScale = useSheetScale()?.scale;
  const { regions } = useScaleRegions();
  return (
    <ListGroup>
      {regions.map(({ id, name, scale }) => (
        <ScaleRow
          key={id}
          title={name}
          scale={scale}
          hasChevron={Boolean(onSelectRegion)}
          onPress={onSelectRegion && (() => onSelectRegion(id))}
        />
      ))}
      <ScaleRow
        title={regions.length > 0 ? 'Rest of the sheet' : 'Whole sheet'}
        scale={sheetOwnScale}
      />
    </ListGroup>
  );
}

function RegionActions({ region }) {
  const editor = useEditor();
  return (
    <>
      <ListGroup>
        <ScaleRow title="Scale" scale={region.scale} />
        <ListRow
          title="Use a printed note"
          hasChevron
          onPress={() => editor.selectTool('scale-note')}
        />
        <ListRow
          title="Calibrate this region"
          hasChevron
          onPress={() => editor.selectTool('calibrate')}
        />
      </ListGroup>

      <Button
        label="Remove region"
        variant="dangerGhost"
        icon={Trash}
        onPress={() => editor.removeRegion(region.id)}
      />
    </>
  );
}

function ScaleRow({ scale, ...rowProps }) {
  const value = scale ? (
    <Text variant="bodyStrong">{formatScale(scale)}</Text>
  ) : (
    <Text color="textMuted">Not set</Text>
  );
  return <ListRow trailing={value} {...rowProps} />;
}
