import { useMemo, useState } from 'react';
import { useStore } from 'zustand';
import { hasScaleConflict } from '../../../markups/markup.js';
import {
  buildMarkupRows,
  buildScheduleRows,
} from '../../../markups/schedule.js';
import { SegmentedControl } from '../../../ui/controls/SegmentedControl.js';
import { ProgressBar } from '../../../ui/status/ProgressBar.js';
import { useDocumentState, useEditor } from '../../editor-context.js';
import { useUnits } from '../../editor-hooks.js';
import { CardList } from '../CardList.js';
import { Panel } from '../Panel.js';
import { ExportScheduleButton } from './ExportScheduleButton.js';
import { ScheduleEmptyState } from './ScheduleEmptyState.js';
import { DimensionRow, MarkupRow } from './ScheduleRows.js';

const renderDimensionRow = ({ item }) => <DimensionRow row={item} />;
const renderMarkupRow = ({ item }) => <MarkupRow row={item} />;

function useRowsByTab() {
  const markups = useDocumentState(state => state.markups);
  const sheetScales = useDocumentState(state => state.sheetScales);
  const units = useUnits();
  return useMemo(() => {
    const markupList = Object.values(markups);
    const dimensions = buildScheduleRows(markupList, units);
    return {
      dimensions,
      flagged: dimensions.filter(
        row =>
          row.isFlagged ||
          hasScaleConflict(markups[row.id], sheetScales[row.pageIndex]),
      ),
      markups: buildMarkupRows(markupList, units),
    };
  }, [markups, sheetScales, units]);
}

/** Lists the dimensions and the other markups of the whole document. */
export function SchedulePanel() {
  const isFullyLoaded = useStore(
    useEditor().session.store,
    state => state.isFullyLoaded,
  );
  const [tab, setTab] = useState('dimensions');
  const rowsByTab = useRowsByTab();
  const rows = rowsByTab[tab];
  const isMarkupsTab = tab === 'markups';
  const flaggedCount = rowsByTab.flagged.length;
  const tabs = [
    { value: 'dimensions', label: 'Dimensions' },
    {
      value: 'flagged',
      label: flaggedCount > 0 ? `Flagged ${flaggedCount}` : 'Flagged',
    },
    { value: 'markups', label: 'Markups' },
  ];

  return (
    <Panel
      title={isMarkupsTab ? 'Markups' : 'Dimension schedule'}
      hasOwnList
      footer={
        !isMarkupsTab &&
        rowsByTab.dimensions.length > 0 && <ExportScheduleButton />
      }
    >
      <SegmentedControl
        label="List"
        options={tabs}
        value={tab}
        onChange={setTab}
      />
      {rows.length === 0 ? (
        <ScheduleEmptyState
          tab={tab}
          isLoading={!isFullyLoaded}
          onShowAll={() => setTab('dimensions')}
        />
      ) : (
        <>
          {!isFullyLoaded && <ProgressBar label="Reading the other sheets" />}
          <CardList
            key={tab}
            data={rows}
            renderItem={isMarkupsTab ? renderMarkupRow : renderDimensionRow}
          />
        </>
      )}
    </Panel>
  );
}
