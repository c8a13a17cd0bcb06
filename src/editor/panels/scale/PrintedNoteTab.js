import BadgeCheck from 'lucide-react-native/icons/badge-check';
import Info from 'lucide-react-native/icons/info';
import ScanText from 'lucide-react-native/icons/scan-text';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { StyleSheet, View } from 'react-native';
import { isSameScale } from '../../../scale/scale.js';
import { listScales } from '../../../scale/sheet-scale.js';
import { Touchable } from '../../../ui/controls/Touchable.js';
import { Card } from '../../../ui/layout/Card.js';
import { SectionLabel } from '../../../ui/layout/SectionLabel.js';
import { Badge } from '../../../ui/status/Badge.js';
import { EmptyState } from '../../../ui/status/EmptyState.js';
import { Notice } from '../../../ui/status/Notice.js';
import { StatusLine } from '../../../ui/status/StatusLine.js';
import { Text } from '../../../ui/Text.js';
import { spacing } from '../../../ui/theme.js';
import { useEditor, useEditorState } from '../../editor-context.js';
import { useSheetScale } from '../../editor-hooks.js';
import {
  describeClaimSource,
  describeProposal,
  describeVerdict,
} from './scale-text.js';

const VERDICT_ICONS = {
  confirmed: { icon: BadgeCheck, color: 'success' },
  corrected: { icon: BadgeCheck, color: 'success' },
  unverified: { icon: Info, color: 'textMuted' },
  'other-paper': { icon: TriangleAlert, color: 'warning' },
  contradicted: { icon: TriangleAlert, color: 'warning' },
};

/** Lists the scales that the sheet claims, each with the evidence for it. */
export function PrintedNoteTab() {
  const editor = useEditor();
  const analysis = useEditorState(state => state.analysis);
  const analysisStatus = useEditorState(state => state.analysisStatus);

  if (analysisStatus === 'loading') {
    return (
      <EmptyState
        isLoading
        message="Reading this sheet's notes and dimensions…"
      />
    );
  }
  if (!analysis?.claims.length) {
    return (
      <EmptyState
        icon={ScanText}
        message={
          analysisStatus === 'failed'
            ? "Couldn't read the text on this sheet."
            : 'This sheet has no scale note that can be read as text.'
        }
        action={{
          label: 'Calibrate from a known length',
          onPress: () => editor.selectTool('calibrate'),
        }}
      />
    );
  }

  const proposalText = analysis.proposal && describeProposal(analysis.proposal);
  return (
    <>
      <SectionLabel>
        {analysis.notes.length > 0
          ? 'Tap printed scale note'
          : 'Found on this sheet'}
      </SectionLabel>
      <View style={styles.claims}>
        {analysis.claims.map(claim => (
          <ClaimCard key={claim.id} claim={claim} />
        ))}
      </View>
      {proposalText ? <Notice>{proposalText}</Notice> : null}
    </>
  );
}

function ClaimCard({ claim }) {
  const editor = useEditor();
  const isInUse = listScales(useSheetScale()).some(scale =>
    isSameScale(scale, claim.scale),
  );
  const sourceText = describeClaimSource(claim);
  return (
    <Touchable style={styles.claim} onPress={() => editor.adoptClaim(claim)}>
      <Card style={styles.card}>
        <View style={styles.titleRow}>
          <Text variant="heading" isTabular style={styles.title}>
            {claim.label}
          </Text>
          {isInUse && <Badge label="In use" tone="accent" />}
        </View>
        <StatusLine
          text={describeVerdict(claim)}
          {...VERDICT_ICONS[claim.verdict]}
        />
        {sourceText && (
          <Text variant="secondary" color="textMuted">
            {sourceText}
          </Text>
        )}
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  claims: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
  claim: { flexBasis: 250, flexGrow: 1 },
  card: { flexGrow: 1, gap: spacing.xs, padding: spacing.md },
  titleRow: { alignItems: 'center', flexDirection: 'row' },
  title: { flex: 1 },
});
