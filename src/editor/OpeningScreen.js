import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { ScreenFrame } from '../ui/layout/ScreenFrame.js';
import { EmptyState } from '../ui/status/EmptyState.js';
import { useWorkspace } from '../ui/workspace-context.js';

const ERROR_MESSAGES = {
  DOCUMENT_NOT_FOUND: 'It is no longer on this device.',
  DOCUMENT_DAMAGED:
    'Its working copy is damaged. The original is untouched: export it clean from the library, then import it again.',
};
const DEFAULT_ERROR_MESSAGE =
  'The file could not be read. Check that the device has free storage.';

/** Shown while the document opens, or with `error` if it could not be opened. */
export function OpeningScreen({ documentId, error, onRetry, onClose }) {
  const { library } = useWorkspace();
  return (
    <ScreenFrame
      title={library.getRecord(documentId)?.title ?? 'Drawing'}
      onBack={onClose}
    >
      {error ? (
        <EmptyState
          icon={TriangleAlert}
          tone="danger"
          title="This drawing can't be opened"
          message={ERROR_MESSAGES[error.code] ?? DEFAULT_ERROR_MESSAGE}
          action={{ label: 'Try again', onPress: onRetry }}
        />
      ) : (
        <EmptyState isLoading message="Opening the drawing…" />
      )}
    </ScreenFrame>
  );
}
