import {
  readFreeText,
  writeFreeText,
} from '../annotations/free-text-entries.js';
import { INK_COLORS } from '../colors.js';
import {
  buildTextBox,
  getTextBox,
  getWidthHandle,
  moveWidthHandle,
} from '../text-box.js';

export const TEXT_KIND = {
  label: 'Text',
  defaultStyle: {
    color: INK_COLORS.red,
    width: 0,
    opacity: 1,
    fontSize: 16,
    fillColor: INK_COLORS.white,
    fillOpacity: 0.85,
  },
  styleFields: ['color', 'opacity', 'fontSize'],
  completeDraft: draft => ({
    text: '',
    ...draft,
    geometry: { boxWidth: null, anchor: 'topLeft', ...draft.geometry },
  }),
  buildDisplayList: markup => buildTextBox(getTextBox(markup), markup.style),
  getHandles: markup => [getWidthHandle(markup)],
  moveHandle: (markup, handleId, point) => moveWidthHandle(markup, point),
  getText: markup => markup.text,
  writeAnnotation: markup => writeFreeText(markup),
  readAnnotation: annotation =>
    annotation.subtype === 'FreeText' && annotation.intent !== 'FreeTextCallout'
      ? readFreeText(annotation, 'topLeft')
      : null,
};
