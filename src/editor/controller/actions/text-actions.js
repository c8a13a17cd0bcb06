import { getBoundingRect } from '../../../geometry/rect.js';
import { getTextBox } from '../../../markups/text-box.js';
import { moveTextBoxOntoPage } from '../page-bounds.js';

export function createTextActions(editor) {
  const { document, getState, setState } = editor;

  function openTextPrompt(markup) {
    setState({
      draftPoints: [],
      prompt: {
        type: 'text',
        kind: markup.kind,
        text: markup.text,
        markup,
      },
    });
  }

  function getTextPrompt() {
    const { prompt } = getState();
    return prompt?.type === 'text' ? prompt : null;
  }

  function setPromptText(text) {
    const prompt = getTextPrompt();
    if (prompt) {
      const markup = moveTextBoxOntoPage(editor, { ...prompt.markup, text });
      openTextPrompt(markup);
      editor.revealUserRect(getBoundingRect(getTextBox(markup).corners));
    }
  }

  function storeText(markup, text) {
    const storedMarkup = editor.getMarkup(markup.id);
    if (!storedMarkup) {
      return document.addMarkup({ ...markup, text });
    }
    return markup === storedMarkup
      ? markup
      : document.updateMarkup(markup.id, () => ({ ...markup, text }));
  }

  /** Puts the text typed so far into the document and leaves the prompt open. */
  function saveTypedText() {
    const prompt = getTextPrompt();
    if (prompt?.text.trim()) {
      openTextPrompt(storeText(prompt.markup, prompt.text));
    }
  }

  /** Closes the text prompt, if one is open. Empty text deletes the markup. */
  function submitText() {
    const prompt = getTextPrompt();
    if (!prompt) {
      return;
    }
    const text = prompt.text.trim();
    setState({ prompt: null });
    if (text) {
      storeText(prompt.markup, text);
    } else if (editor.getMarkup(prompt.markup.id)) {
      editor.deleteMarkup(prompt.markup.id);
    }
  }

  return { openTextPrompt, setPromptText, saveTypedText, submitText };
}
