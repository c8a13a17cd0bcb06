// Statuses that both the editor and the library's tiles show.

export const SCALE_STATUS_TEXTS = {
  uncalibrated: 'Uncalibrated',
  note: 'From note',
  calibrated: 'Calibrated',
  'not-to-scale': 'Not to scale',
};

export const SAVE_FAILED_TEXT = 'Save failed, previous version kept';
