/** Drives the editor's header, menus and panels at any window size. */
export function createPanelDriver(app) {
  const { page } = app;
  const tapControl = (role, name) =>
    page.getByRole(role, { name, exact: true }).tap();
  const getPanel = title =>
    page.getByRole('region', { name: title, exact: true });

  async function tapButtons(...labels) {
    for (const label of labels) await app.tapButton(label);
  }

  /** Taps Sheets, Schedule or Export, which the compact layout keeps in a menu. */
  async function tapCommand(label) {
    if (await app.getButton('More').isVisible()) {
      await app.tapButton('More');
      await app.tapMenuItem(label);
    } else {
      await app.tapButton(label);
    }
  }

  async function selectOption(name) {
    await tapControl('radio', name);
    await page
      .getByRole('radio', { name, exact: true, checked: true })
      .waitFor();
  }

  async function openScalePanel() {
    await app.tapButton(/^Scale: /);
    await getPanel('Sheet scale').waitFor();
  }

  /** Returns the text of each schedule row, with its cells separated by ' | '. */
  async function readScheduleRows() {
    const rows = getPanel('Dimension schedule').getByRole('button', {
      name: /^D\d/,
    });
    await rows.first().waitFor();
    return (await rows.allInnerTexts()).map(text =>
      text.split('\n').join(' | '),
    );
  }

  return {
    getPanel,
    tapControl,
    tapButtons,
    tapCommand,
    readScheduleRows,
    openScalePanel,
    selectOption,
    closePanel: () => app.getButton('Close').last().tap(),
  };
}
