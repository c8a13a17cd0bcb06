/** Drives the check-set screens of `app`. */
export function createCheckSetDriver(app) {
  const { page } = app;
  const fillField = (label, text) =>
    page.getByLabel(label, { exact: true }).fill(text);
  const tapRow = text => page.getByRole('button', { name: text }).first().tap();

  async function addReviewer({ email }) {
    await fillField('Search by name or email', email);
    await tapRow(email);
  }

  async function addWorkOrders(workOrders) {
    for (const [index, { number, title }] of workOrders.entries()) {
      await app.tapButton('Add work order');
      await fillField(`Work order ${index + 1} number`, number);
      await fillField(`Work order ${index + 1} title`, title);
    }
  }

  async function showInbox() {
    await app.openTab('Check Sets');
    const backButton = app.getButton('All check sets');
    if (await backButton.isVisible()) await backButton.tap();
  }

  async function selectCheckSet(title) {
    await showInbox();
    await tapRow(title);
    await page.getByRole('heading', { name: title }).waitFor();
  }

  /** Submits the open route dialog. */
  async function confirmAction(buttonLabel, note = '') {
    await fillField('Note (optional)', note);
    await app.tapDialogButton(buttonLabel);
  }

  return {
    fillField,
    tapRow,
    addReviewer,
    addWorkOrders,
    showInbox,
    selectCheckSet,
    confirmAction,
  };
}
