import { useState } from 'react';
import { isMeasurable, NOT_TO_SCALE } from '../../../scale/scale.js';
import { listScales } from '../../../scale/sheet-scale.js';
import { Button } from '../../../ui/controls/Button.js';
import { SegmentedControl } from '../../../ui/controls/SegmentedControl.js';
import { useLayout } from '../../../ui/layout/use-layout.js';
import { Notice } from '../../../ui/status/Notice.js';
import { useEditor, useEditorState } from '../../editor-context.js';
import { useSheetScale } from '../../editor-hooks.js';
import { Panel } from '../Panel.js';
import { ApplyScalePanel } from './ApplyScalePanel.js';
import { CalibrateTab } from './CalibrateTab.js';
import { CalibrationKeypadPanel } from './CalibrationKeypadPanel.js';
import { PrintedNoteTab } from './PrintedNoteTab.js';
import { RegionList, RegionsTab } from './RegionsTab.js';
import { useScaleRegions } from './use-scale-regions.js';

// Each tab is a tool, since each gives taps on the sheet another meaning.
const TABS = [
  { value: 'scale-note', label: 'Printed note', Content: PrintedNoteTab },
  { value: 'calibrate', label: 'Calibrate', Content: CalibrateTab },
  { value: 'scale-region', label: 'Regions', Content: RegionsTab },
];

export function ScalePanel() {
  const editor = useEditor();
  const { isPanelDocked } = useLayout();
  const tab = useEditorState(
    state => TABS.find(({ value }) => value === state.toolId) ?? TABS[0],
  );
  const hasCalibrationPoints = useEditorState(
    state => state.calibrationPoints !== null,
  );
  const readOnlyReason = useEditorState(state => state.readOnlyReason);
  const pageIndex = useEditorState(state => state.pageIndex);
  const proposal = useEditorState(state => state.analysis?.proposal);
  const { selectedRegion } = useScaleRegions();
  const [scaleToApply, setScaleToApply] = useState(null);

  if (readOnlyReason) {
    return (
      <Panel title="Sheet scale">
        <RegionList />
        <Notice>{readOnlyReason}</Notice>
      </Panel>
    );
  }
  if (hasCalibrationPoints) {
    return <CalibrationKeypadPanel />;
  }
  if (scaleToApply) {
    return (
      <ApplyScalePanel
        key={pageIndex}
        scale={scaleToApply}
        onBack={() => setScaleToApply(null)}
      />
    );
  }

  // A bottom sheet has room to pin only the main action.
  const mainAction = tab.value === 'scale-note' &&
    !selectedRegion &&
    proposal && (
      <Button
        label={proposal.scaleCount > 1 ? 'Use these scales' : 'Use this scale'}
        onPress={editor.acceptProposal}
      />
    );
  const otherActions = (
    <OtherActions
      selectedRegion={selectedRegion}
      onApplyScale={setScaleToApply}
    />
  );
  return (
    <Panel
      title={`${selectedRegion?.name ?? 'Sheet'} scale`}
      footer={
        isPanelDocked ? (
          <>
            {mainAction}
            {otherActions}
          </>
        ) : (
          mainAction
        )
      }
      onBack={selectedRegion && (() => editor.selectRegion(null))}
    >
      <SegmentedControl
        label="How to set the scale"
        options={TABS}
        value={tab.value}
        onChange={toolId => toolId !== tab.value && editor.selectTool(toolId)}
      />
      <tab.Content />
      {!isPanelDocked && otherActions}
    </Panel>
  );
}

function OtherActions({ selectedRegion, onApplyScale }) {
  const editor = useEditor();
  const [firstScale] = listScales(useSheetScale());
  const scale = selectedRegion ? selectedRegion.scale : firstScale;
  return (
    <>
      {isMeasurable(scale) && editor.session.pageCount > 1 && (
        <Button
          label="Apply to other sheets"
          variant="secondary"
          onPress={() => onApplyScale(scale)}
        />
      )}
      <Button
        label={`This ${selectedRegion ? 'region' : 'sheet'} is not to scale`}
        variant="secondary"
        onPress={() => editor.setScale(NOT_TO_SCALE)}
      />
    </>
  );
}
