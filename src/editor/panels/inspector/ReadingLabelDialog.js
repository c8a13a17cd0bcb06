import { NameDialog } from './NameDialog.js';

export function ReadingLabelDialog(dialogProps) {
  return (
    <NameDialog
      title="Name this reading"
      label="Where it was taken"
      placeholder="At counter height"
      {...dialogProps}
    />
  );
}
