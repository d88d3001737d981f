import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import Flag from 'lucide-react-native/icons/flag';
import Focus from 'lucide-react-native/icons/focus';
import Gauge from 'lucide-react-native/icons/gauge';
import Hand from 'lucide-react-native/icons/hand';
import Lightbulb from 'lucide-react-native/icons/lightbulb';
import Rotate3d from 'lucide-react-native/icons/rotate-3d';
import ScanQrCode from 'lucide-react-native/icons/scan-qr-code';
import Timer from 'lucide-react-native/icons/timer';
import User from 'lucide-react-native/icons/user';
import ZoomIn from 'lucide-react-native/icons/zoom-in';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { type Cue, CUE_MESSAGES } from '../../capture/cues';
import { overlayColors } from '../../theme';
import { Icon, type IconGlyph, Text } from '../ui';
import { panelStyles } from './panelStyles';
import { useIsCompactScreen } from './useIsCompactScreen';

const CUE_ICONS: Record<Cue, IconGlyph> = {
  too_dark: Lightbulb,
  wrong_way: ArrowLeftRight,
  too_fast: Gauge,
  board_lost: ScanQrCode,
  board_covered: Hand,
  too_far: ZoomIn,
  board_too_steep: Rotate3d,
  blurred: Focus,
  player_lost: User,
  arc_complete: Flag,
  arc_complete_early: Timer,
  time_limit: Timer,
};

/** Green while there is nothing to correct, otherwise amber. */
export function getCueColor(cue: Cue | null): string {
  return cue === null || cue === 'arc_complete'
    ? overlayColors.good
    : overlayColors.adjust;
}

export function CuePill({ cue }: { cue: Cue }): ReactElement {
  return (
    <View style={[panelStyles.pill, styles.pill, { backgroundColor: getCueColor(cue) }]}>
      <Icon glyph={CUE_ICONS[cue]} color="background" />
      <Text
        variant={useIsCompactScreen() ? 'overlayLabel' : 'button'}
        color="background"
        style={styles.message}
      >
        {CUE_MESSAGES[cue]}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    alignSelf: 'center',
    maxWidth: '100%',
    boxShadow: '0 4px 16px rgba(0, 0, 0, 0.3)',
  },
  message: { flexShrink: 1 },
});
