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
import type { PassReview } from './passReview';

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
        {hasFailed ? (
          <View style={styles.failure}>
            <Icon glyph={VideoOff} size={28} />
            <Text variant="overlayCaption" align="center">
              Couldn’t play this pass
            </Text>
          </View>
        ) : (
          <View style={[StyleSheet.absoluteFill, styles.poster]}>
            <VideoPlayer {...playerProps} mode="poster" />
          </View>
        )}
        <View style={styles.caption}>
          <View aria-hidden style={styles.playBadge}>
            <Play size={13} color={darkColors.onPrimary} fill={darkColors.onPrimary} />
          </View>
          <Text variant="overlayLabel">Pass {passNumber}</Text>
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
    justifyContent: 'flex-end',
    overflow: 'hidden',
    borderRadius: radii.lg,
    backgroundColor: darkColors.muted,
  },
  poster: { pointerEvents: 'none' },
  failure: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
  },
  caption: {
    alignSelf: 'flex-start',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    margin: 6,
    padding: spacing.xs,
    paddingRight: 14,
    borderRadius: radii.pill,
    backgroundColor: overlayColors.panel,
  },
  playBadge: {
    padding: spacing.sm,
    borderRadius: radii.pill,
    backgroundColor: darkColors.primary,
  },
});
