import FileDown from 'lucide-react-native/icons/file-down';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { Button } from '../ui/controls/Button.js';
import { Icon } from '../ui/Icon.js';
import { Card } from '../ui/layout/Card.js';
import { PromptDialog } from '../ui/overlays/PromptDialog.js';
import { Notice } from '../ui/status/Notice.js';
import { ProgressBar } from '../ui/status/ProgressBar.js';
import { Text } from '../ui/Text.js';
import { spacing } from '../ui/theme.js';
import { useWorkspace } from '../ui/workspace-context.js';

const FAILURE_CAUSES = {
  NOT_A_PDF: "It isn't a PDF.",
  FILE_TRUNCATED: 'The file is cut short. Download or copy it again.',
  FILE_TOO_LARGE: 'It is larger than the 1 GiB limit.',
  UNSUPPORTED_ENCRYPTION:
    "It is protected in a way that Storypole can't open. Save a copy without protection.",
  NO_PAGES: 'It has no sheets.',
  FILE_DAMAGED: "The file is damaged and couldn't be repaired.",
  PDF_LIMIT_EXCEEDED:
    'The file is too complex to open. Split it or plot it again.',
};
const DEFAULT_FAILURE_CAUSE =
  "The file couldn't be copied. Check the free storage on this device and try again.";

function ImportProgress({ job, queuedCount, onCancel }) {
  const label = `Importing ${job.fileName}`;
  return (
    <Card style={[styles.item, styles.progressCard]}>
      <Icon icon={FileDown} color="accent" />
      <View style={styles.progressBody}>
        <View style={styles.progressHeading}>
          <Text variant="bodyStrong" numberOfLines={1} style={styles.fileName}>
            {label}
          </Text>
          {queuedCount > 0 && (
            <Text variant="secondary" color="textMuted">
              {queuedCount} more
            </Text>
          )}
        </View>
        <ProgressBar progress={job.progress} label={label} />
      </View>
      <Button
        label="Cancel"
        aria-label="Cancel import"
        variant="ghost"
        onPress={onCancel}
      />
      <PromptDialog
        isVisible={Boolean(job.passwordPrompt)}
        secureTextEntry
        title="This PDF needs a password"
        message={`You only have to type the password for ${job.fileName} once.`}
        label="Password"
        confirmLabel="Import"
        autoCapitalize="none"
        autoCorrect={false}
        error={
          job.passwordPrompt?.isRetry ? "That password isn't right." : undefined
        }
        onSubmit={job.passwordPrompt?.submitPassword}
        onClose={onCancel}
      />
    </Card>
  );
}

/** The running import and the failed ones. */
export function ImportStatus() {
  const { importQueue } = useWorkspace();
  const jobs = useStore(importQueue.store, state => state.jobs);
  const [runningJob, ...queuedJobs] = jobs.filter(job => !job.error);
  return (
    <>
      {runningJob && (
        <ImportProgress
          key={runningJob.id}
          job={runningJob}
          queuedCount={queuedJobs.length}
          onCancel={() => importQueue.removeJob(runningJob)}
        />
      )}
      {jobs
        .filter(job => job.error)
        .map(job => (
          <Notice
            key={job.id}
            tone="danger"
            style={styles.item}
            onDismiss={() => importQueue.removeJob(job)}
          >
            Couldn't import {job.fileName}.{' '}
            {FAILURE_CAUSES[job.error.code] ?? DEFAULT_FAILURE_CAUSE}
          </Notice>
        ))}
    </>
  );
}

const styles = StyleSheet.create({
  item: { marginBottom: spacing.lg },
  progressCard: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: spacing.md,
    paddingLeft: spacing.lg,
    paddingVertical: spacing.md,
  },
  progressBody: { flex: 1, gap: spacing.sm },
  progressHeading: {
    alignItems: 'baseline',
    flexDirection: 'row',
    gap: spacing.sm,
  },
  fileName: { flex: 1 },
});
