// Nested forms multiply their work, so a file of a few hundred bytes can take minutes to reach a
// limit. A dry run of the page finds that early: it executes each form once, and for every later
// call only adds the counts of the first.
//
// Both functions return `callForm(context, form, executeForm)`.

// The setup of a call takes about as long as this much content.
const CALL_OVERHEAD_BYTE_COUNT = 256;
const MIN_DRY_RUN_BYTE_COUNT = 256 * 1024;
// A dry run then adds at most a quarter to the work of a valid page.
const MIN_DRY_RUN_REPETITION_FACTOR = 4;

/** Executes every call. Awaits `executeDryRun()` once, when repeated calls dominate the work of the page. */
export function createFormCaller({ pageByteCount, executeDryRun }) {
  const calledForms = new Set();
  let distinctByteCount = pageByteCount;
  let repeatedByteCount = 0;
  let isDryRunDone = false;
  return async (context, form, executeForm) => {
    const byteCount = CALL_OVERHEAD_BYTE_COUNT + form.bytes.length;
    if (calledForms.has(form)) repeatedByteCount += byteCount;
    else distinctByteCount += byteCount;
    calledForms.add(form);
    if (
      !isDryRunDone &&
      repeatedByteCount > MIN_DRY_RUN_BYTE_COUNT &&
      repeatedByteCount > MIN_DRY_RUN_REPETITION_FACTOR * distinctByteCount
    ) {
      isDryRunDone = true;
      await executeDryRun();
    }
    await executeForm(context, form);
  };
}

export function createDryRunFormCaller() {
  const countsByForm = new Map();
  return async (context, form, executeForm) => {
    const { countFormCalls, countContentBytes } = context;
    const counts = countsByForm.get(form);
    if (counts) {
      countFormCalls(counts.callCount);
      countContentBytes(counts.byteCount);
      return;
    }
    const startCallCount = countFormCalls(0);
    const startByteCount = countContentBytes(0);
    await executeForm(context, form);
    countsByForm.set(form, {
      callCount: countFormCalls(0) - startCallCount,
      byteCount: countContentBytes(0) - startByteCount,
    });
  };
}
