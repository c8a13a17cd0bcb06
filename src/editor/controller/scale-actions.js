import {
  adoptCalibration,
  checkCalibration,
} from '../../scale/adopt-calibration.js';
import {
  adoptClaim as getClaimSheetScale,
  adoptNote as getNoteSheetScale,
  keepUserRegions,
} from '../../scale/adopt-scale.js';
import { calibrateScale, isSameScale } from '../../scale/scale.js';
import {
  addRegion,
  createSheetScale,
  getScaleStatus,
  removeRegion as omitRegion,
  updateRegion,
} from '../../scale/sheet-scale.js';
import { formatCount } from '../../ui/format-count.js';
import { EMPTY_REGION_SELECTION } from './editor-state.js';
import {
  describeCalibration,
  describeContradictedClaim,
  describeScales,
  describeSheetScale,
} from './scale-messages.js';

export function createScaleActions(editor) {
  const { document, getState, setState } = editor;

  function getSelectedRegion() {
    const { pendingRegion, selectedRegionId } = getState();
    return (
      pendingRegion ??
      editor.getSheetScale()?.regions.find(({ id }) => id === selectedRegionId)
    );
  }

  function selectRegion(selectedRegionId) {
    setState({ ...EMPTY_REGION_SELECTION, selectedRegionId });
    const region = getSelectedRegion();
    if (region && getState().viewport) {
      editor.revealUserRect(region.rect);
    }
  }

  /** Stores `sheetScale` and reports it, with the number of measurements whose value it changed. */
  function storeSheetScale(sheetScale, { message, tone }) {
    const isFirstScale =
      getScaleStatus(editor.getSheetScale()) === 'uncalibrated';
    const previousMarkups = editor.getPageMarkups();
    document.setSheetScales({ [getState().pageIndex]: sheetScale });
    const changedCount = previousMarkups.filter(
      ({ id, scale }) => !isSameScale(scale, editor.getMarkup(id).scale),
    ).length;
    if (changedCount > 0) {
      editor.showUndoToast(
        `${message} ${formatCount(changedCount, 'measurement')} changed.`,
        tone,
      );
    } else if (isFirstScale) {
      // Nothing was replaced, and an Undo button would lie over the points that are tapped next.
      editor.showToast(message, { tone });
    } else {
      editor.showUndoToast(message, tone);
    }
  }

  function applyToSheet(sheetScale, notice) {
    storeSheetScale(sheetScale, notice);
    if (getState().panel === 'scale') {
      editor.closePanel();
    }
  }

  function applyToRegion(scale, notice) {
    const { pendingRegion, selectedRegionId } = getState();
    const sheetScale = editor.getSheetScale();
    storeSheetScale(
      pendingRegion
        ? addRegion(sheetScale, { rect: pendingRegion.rect, scale })
        : updateRegion(sheetScale, selectedRegionId, { scale }),
      notice,
    );
    selectRegion(null);
    editor.activateTool('scale-region');
  }

  /** Gives `scale` to the selected region, or else `sheetScale` to the sheet. */
  function applyScale({ scale, sheetScale, notice }) {
    if (getSelectedRegion()) {
      applyToRegion(scale, notice ?? describeScales([scale]));
    } else {
      applyToSheet(sheetScale, notice ?? describeSheetScale(sheetScale));
    }
  }

  function addUserRegions(adoptedSheetScale) {
    const { analysis } = getState();
    return keepUserRegions({
      analysis,
      sheetScale: editor.getSheetScale(),
      adoptedSheetScale,
    });
  }

  function applyClaim(claim, adoptedSheetScale) {
    const sheetScale = addUserRegions(adoptedSheetScale);
    const isContradicted = claim.verdict === 'contradicted';
    const notice = isContradicted ? describeContradictedClaim(claim) : null;
    applyScale({ scale: claim.scale, sheetScale, notice });
  }

  function adoptClaim(claim) {
    applyClaim(claim, getClaimSheetScale(getState().analysis, claim));
  }

  function adoptNote(note) {
    const { analysis } = getState();
    const claim = analysis.claims.find(({ id }) => id === note.claimId);
    applyClaim(claim, getNoteSheetScale(analysis, note));
  }

  function acceptProposal() {
    const sheetScale = addUserRegions(getState().analysis.proposal.sheetScale);
    applyToSheet(sheetScale, describeSheetScale(sheetScale));
  }

  async function adoptCalibratedScale(scale) {
    const { page } = getState();
    const analysis = await editor.waitForAnalysis();
    if (getState().page !== page) {
      editor.showToast(
        `Sheet ${page.pageIndex + 1} was still being read, so it wasn't calibrated.`,
        { tone: 'danger' },
      );
      return;
    }
    const sheetScale = editor.getSheetScale();
    applyScale({
      scale,
      sheetScale: adoptCalibration({ analysis, sheetScale, scale }),
      notice: describeCalibration(scale, checkCalibration(analysis, scale)),
    });
  }

  /** Throws the errors of `calibrateScale` synchronously. Resolves when the scale is stored. */
  function applyCalibration({ knownLengthMm, unit }) {
    const { calibrationPoints, page } = getState();
    const [start, end] = calibrationPoints;
    const { userUnit } = page;
    return adoptCalibratedScale(
      calibrateScale({ start, end, knownLengthMm, unit, userUnit }),
    );
  }

  function resizeRegion(regionId, rect) {
    storeSheetScale(updateRegion(editor.getSheetScale(), regionId, { rect }), {
      message: 'Scale region resized.',
    });
  }

  function removeRegion(regionId) {
    if (regionId !== getState().pendingRegion?.id) {
      storeSheetScale(omitRegion(editor.getSheetScale(), regionId), {
        message: 'Scale region removed.',
      });
    }
    selectRegion(null);
  }

  return {
    getSelectedRegion,
    selectRegion,
    resizeRegion,
    removeRegion,
    adoptClaim,
    adoptNote,
    acceptProposal,
    applyCalibration,
    setScale: scale =>
      applyScale({ scale, sheetScale: createSheetScale(scale) }),
  };
}
