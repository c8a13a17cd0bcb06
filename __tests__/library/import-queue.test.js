import { createImportQueue } from '../../src/library/import-queue.js';

const getJobs = queue => queue.store.getState().jobs;

test('keeps only the failed job after importing several files', async () => {
  const importDocument = jest.fn().mockRejectedValueOnce({ code: 'NOT_A_PDF' });
  const queue = createImportQueue({ importDocument });

  await Promise.all([
    queue.importFile({ name: 'notes.pdf' }),
    queue.importFile({ name: 'plan.pdf' }),
  ]);

  expect(getJobs(queue)).toMatchObject([
    { fileName: 'notes.pdf', error: { code: 'NOT_A_PDF' } },
  ]);
});

test('does not import a file whose job was removed while queued', async () => {
  const importDocument = jest.fn();
  const queue = createImportQueue({ importDocument });

  const completion = queue.importFile({ name: 'plan.pdf' });
  queue.removeJob(getJobs(queue)[0]);
  await completion;

  expect(importDocument).not.toHaveBeenCalled();
});

test('releases the source of a refused file', async () => {
  const queue = createImportQueue({
    importDocument: jest.fn().mockRejectedValue({ code: 'FILE_TOO_LARGE' }),
  });
  const releaseSource = jest.fn();

  await queue.importFile({ name: 'plan.pdf', releaseSource });

  expect(releaseSource).toHaveBeenCalledTimes(1);
});

test('completes an import whose source cannot be released', async () => {
  jest.spyOn(console, 'warn').mockImplementationOnce(() => {});
  const queue = createImportQueue({ importDocument: jest.fn() });
  const releaseSource = jest.fn().mockRejectedValue(new Error('EACCES'));

  const completion = queue.importFile({ name: 'plan.pdf', releaseSource });

  await expect(completion).resolves.toBeUndefined();
});
