import {
  adoptCalibration,
  checkCalibration,
} from '../../../scale/adopt-calibration.js';
import {
  adoptClaim as getClaimSheetScale,
  adoptNote as getNoteSheetScale,
  keepUserRegions,
} from '../../../scale/adopt-scale.js';
import { calibrateScale } from '../../../scale/scale.js';
import {
  addRegion,
  createSheetScale,
  getScaleStatus,
  updateRegion,
} from '../../../scale/sheet-scale.js';
import {
  describeCalibration,
  describeChangedMeasurements,
  describeContradictedClaim,
  describeScales,
  describeSheetScale,
} from '../scale-messages.js';
import { storeSheetScales } from '../store-sheet-scales.js';

export function createScaleActions(editor) {
  const { document, getState } = editor;

  /** Stores `sheetScale` and reports it, with the number of measurements whose value it changed. */
  function commitSheetScale(sheetScale, { message, tone }) {
    const isFirstScale =
      getScaleStatus(editor.getSheetScale()) === 'uncalibrated';
    const changedCount = storeSheetScales(document, {
      [getState().pageIndex]: sheetScale,
    });
    if (changedCount > 0) {
      editor.showUndoToast(
        `${message} ${describeChangedMeasurements(changedCount)}`,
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
    commitSheetScale(sheetScale, notice);
    if (getState().panel === 'scale') {
      editor.closePanel();
    }
  }

  function applyToRegion(scale, notice) {
    const { pendingRegion, selectedRegionId } = getState();
    const sheetScale = editor.getSheetScale();
    commitSheetScale(
      pendingRegion
        ? addRegion(sheetScale, { rect: pendingRegion.rect, scale })
        : updateRegion(sheetScale, selectedRegionId, { scale }),
      notice,
    );
    editor.selectRegion(null);
    editor.activateTool('scale-region');
  }

  /** Gives `scale` to the selected region, or else `sheetScale` to the sheet. */
  function applyScale({ scale, sheetScale, notice }) {
    if (editor.getSelectedRegion()) {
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
    const sheetScale = adoptCalibration({
      analysis,
      sheetScale: editor.getSheetScale(),
      scale,
    });
    const isWholeSheet =
      sheetScale.regions.length === 0 && !editor.getSelectedRegion();
    const check = checkCalibration(analysis, scale);
    applyScale({
      scale,
      sheetScale,
      notice: describeCalibration(scale, check, isWholeSheet),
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

  return {
    commitSheetScale,
    adoptClaim,
    adoptNote,
    acceptProposal,
    applyCalibration,
    setScale: scale =>
      applyScale({ scale, sheetScale: createSheetScale(scale) }),
  };
}
