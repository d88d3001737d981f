import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import type { GuidanceStatus } from '../../capture/guidanceStatus';
import { formatPercent } from '../../domain/format';
import { MIN_BOARD_COVERAGE_PCT, MIN_PASS_DURATION_S } from '../../domain/passQuality';
import type { PassNumber } from '../../domain/scanSession';
import type { OverlayValues } from '../../hooks/useOverlayValues';
import { overlayColors, radii } from '../../theme';
import { Text, Touchable } from '../ui';
import { ArcDial } from './ArcDial';
import { panelStyles } from './panelStyles';
import { useIsCompactScreen } from './useIsCompactScreen';

interface RecordingPanelProps {
  passNumber: PassNumber;
  status: GuidanceStatus;
  overlay: OverlayValues;
  isStopping: boolean;
  onStop(): void;
}

export const WALK_INSTRUCTIONS: Record<PassNumber, string> = {
  1: 'Move slowly to your right',
  2: 'Move slowly to your left',
};

function getPanelHeading({
  passNumber,
  status,
  isStopping,
}: RecordingPanelProps): string {
  if (isStopping) {
    return 'One moment…';
  }
  if (status.cue === 'arc_complete') {
    return 'Well done. Tap Stop';
  }
  return status.readout?.arcPct === 100
    ? `Stay here until 0:${MIN_PASS_DURATION_S}`
    : WALK_INSTRUCTIONS[passNumber];
}

interface FigureProps {
  value: string;
  label: string;
  align: 'left' | 'right';
  isLow?: boolean;
}

function Figure({ value, label, align, isLow }: FigureProps): ReactElement {
  return (
    <View accessible style={styles.figure}>
      <Text
        variant="overlayHeading"
        align={align}
        style={[panelStyles.tabularFigures, isLow && styles.lowFigure]}
      >
        {value}
      </Text>
      <Text variant="overlayCaption" color="textSecondary" align={align}>
        {label}
      </Text>
    </View>
  );
}

export function RecordingPanel(props: RecordingPanelProps): ReactElement {
  const { passNumber, status, overlay, isStopping, onStop } = props;
  const { elapsedS = 0, boardCoveragePct = 0, arcPct = 0 } = status.readout ?? {};
  // The first readout rests on a single frame.
  const hasCoverage = elapsedS > 0;
  const isCompact = useIsCompactScreen();

  return (
    <>
      {arcPct !== null && (
        <ArcDial
          passNumber={passNumber}
          position={overlay.arcPosition}
          reached={overlay.arcReached}
        />
      )}
      <Text
        variant={isCompact ? 'overlayLabel' : 'overlayHeading'}
        role="heading"
        align="center"
      >
        {getPanelHeading(props)}
      </Text>
      <View style={styles.row}>
        <Figure
          value={hasCoverage ? formatPercent(boardCoveragePct) : '–'}
          label="board seen"
          align="left"
          isLow={hasCoverage && boardCoveragePct < MIN_BOARD_COVERAGE_PCT}
        />
        <Touchable
          aria-label="Stop"
          disabled={isStopping}
          onPress={onStop}
          style={[styles.stopButton, isCompact && styles.compactStopButton]}
        >
          {isStopping ? (
            <ActivityIndicator aria-hidden color={overlayColors.text} />
          ) : (
            <View style={styles.stopSquare} />
          )}
        </Touchable>
        {arcPct === null ? (
          <Figure value="0:30" label="to aim for" align="right" />
        ) : (
          <Figure value={formatPercent(arcPct)} label="of the arc" align="right" />
        )}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', paddingHorizontal: 4 },
  figure: { flex: 1 },
  lowFigure: { color: overlayColors.adjust },
  stopButton: {
    width: 72,
    height: 72,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 4,
    borderColor: overlayColors.text,
    borderRadius: radii.pill,
  },
  compactStopButton: { width: 60, height: 60 },
  stopSquare: {
    width: '44%',
    height: '44%',
    borderRadius: 7,
    backgroundColor: overlayColors.record,
  },
});
