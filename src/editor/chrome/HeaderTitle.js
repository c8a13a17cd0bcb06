import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { Touchable } from '../../ui/controls/Touchable.js';
import { Icon } from '../../ui/Icon.js';
import { Text } from '../../ui/Text.js';
import { spacing, TOUCH_TARGET_PX } from '../../ui/theme.js';
import { useEditor, useEditorState } from '../editor-context.js';
import { useDocumentTitle } from '../editor-hooks.js';
import { useScaleButton } from './use-scale-button.js';

const SAVE_STATUS_TEXTS = {
  saved: 'Saved',
  pending: 'Saving…',
  saving: 'Saving…',
  failed: 'Not saved',
};

function useSheetPosition() {
  const { session } = useEditor();
  const pageIndex = useEditorState(state => state.pageIndex);
  return `Sheet ${pageIndex + 1} of ${session.pageCount}`;
}

function useSaveStatus() {
  return useStore(useEditor().session.store, state => state.saveStatus);
}

export function HeaderTitle() {
  const title = useDocumentTitle();
  const sheetPosition = useSheetPosition();
  const saveStatus = useSaveStatus();
  return (
    <View style={styles.block}>
      <Text role="heading" variant="heading" color="onHeader" numberOfLines={1}>
        {title}
      </Text>
      <Subtitle isWarning={saveStatus === 'failed'}>
        {sheetPosition} · {SAVE_STATUS_TEXTS[saveStatus]}
      </Subtitle>
    </View>
  );
}

/** Replaces the scale pill in the compact layout. */
export function CompactHeaderTitle() {
  const title = useDocumentTitle();
  const sheetPosition = useSheetPosition();
  const hasSaveFailed = useSaveStatus() === 'failed';
  const { summary, buttonProps } = useScaleButton();
  return (
    <Touchable style={styles.block} {...buttonProps}>
      <Text
        role="heading"
        variant="bodyStrong"
        color="onHeader"
        numberOfLines={1}
      >
        {title}
      </Text>
      <View style={styles.subtitleRow}>
        <Subtitle
          isWarning={hasSaveFailed || summary.status === 'uncalibrated'}
        >
          {hasSaveFailed ? SAVE_STATUS_TEXTS.failed : sheetPosition} ·{' '}
          {summary.title}
        </Subtitle>
        <Icon icon={ChevronDown} size={14} color="onHeaderMuted" />
      </View>
    </Touchable>
  );
}

function Subtitle({ isWarning, children }) {
  return (
    <Text
      variant="secondary"
      color={isWarning ? 'brand' : 'onHeaderMuted'}
      numberOfLines={1}
      style={styles.subtitle}
    >
      {children}
    </Text>
  );
}

const styles = StyleSheet.create({
  block: { flex: 1, justifyContent: 'center', minHeight: TOUCH_TARGET_PX },
  subtitleRow: { alignItems: 'center', flexDirection: 'row', gap: spacing.xs },
  subtitle: { flexShrink: 1 },
});
