import Play from 'lucide-react-native/icons/play';
import VideoOff from 'lucide-react-native/icons/video-off';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useServices } from '../../services';
import {
  ColorSchemeOverride,
  darkColors,
  overlayColors,
  radii,
  spacing,
} from '../../theme';
import { Icon, Text, Touchable } from '../ui';
import { ViewerModal } from '../ViewerModal';
import { formatPassDuration, type PassReview } from './passReview';

/** The first frame of a pass. A tap plays it on the whole screen. */
export function PassTile({ passNumber, pass }: PassReview): ReactElement {
  const { VideoPlayer } = useServices();
  const [status, setStatus] = useState<'idle' | 'playing' | 'failed'>('idle');
  const playerProps = { path: pass.path, onError: () => setStatus('failed') };
  const hasFailed = status === 'failed';

  return (
    <ColorSchemeOverride value="dark">
      <Touchable
        aria-label={`Play pass ${passNumber}${hasFailed ? ' again. It couldn’t be played' : ''}`}
        onPress={() => setStatus('playing')}
        style={styles.tile}
      >
        {!hasFailed && (
          <View style={[StyleSheet.absoluteFill, styles.poster]}>
            <VideoPlayer {...playerProps} mode="poster" />
          </View>
        )}
        <View style={styles.playBadge}>
          <Icon glyph={hasFailed ? VideoOff : Play} />
        </View>
        {hasFailed && (
          <Text variant="overlayCaption" align="center">
            Couldn’t play.{'\n'}Tap to try again.
          </Text>
        )}
        <View style={styles.caption}>
          <Text variant="overlayCaption">Pass {passNumber}</Text>
          <Text variant="overlayCaption">{formatPassDuration(pass)}</Text>
        </View>
      </Touchable>
      {status === 'playing' && (
        <ViewerModal title={`Pass ${passNumber}`} onClose={() => setStatus('idle')}>
          <VideoPlayer {...playerProps} mode="playback" />
        </ViewerModal>
      )}
    </ColorSchemeOverride>
  );
}

const styles = StyleSheet.create({
  tile: {
    flex: 1,
    aspectRatio: 0.8,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    paddingBottom: spacing.lg,
    overflow: 'hidden',
    borderRadius: radii.lg,
    backgroundColor: darkColors.muted,
  },
  poster: { pointerEvents: 'none' },
  playBadge: {
    padding: 15,
    borderRadius: radii.pill,
    backgroundColor: overlayColors.panel,
  },
  caption: {
    position: 'absolute',
    left: spacing.sm,
    right: spacing.sm,
    bottom: spacing.sm,
    flexDirection: 'row',
    justifyContent: 'space-between',
    paddingHorizontal: 12,
    paddingVertical: 6,
    borderRadius: radii.md,
    backgroundColor: overlayColors.panel,
  },
});
