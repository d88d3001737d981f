import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { clamp } from '../../domain/clamp';
import { createStylesHook, radii, sizes } from '../../theme';

const THUMB_SIZE = 28;
const TRACK_HEIGHT = 6;
/** A sideways movement adjusts the value; a vertical one is left to the scroll view. */
const ACTIVE_OFFSET_X = 4;
const FAIL_OFFSET_Y = 10;
const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

interface SliderProps {
  /** Read by screen readers, as is `valueText`. */
  label: string;
  valueText: string;
  value: number;
  /** The range includes 0, where the track's fill starts. */
  minimum: number;
  maximum: number;
  /** Receives whole numbers within the range. */
  onChange(value: number): void;
}

export function Slider({
  label,
  valueText,
  value,
  minimum,
  maximum,
  onChange,
}: SliderProps): ReactElement {
  const styles = useStyles();
  const [width, setWidth] = useState(0);
  const [isPressed, setIsPressed] = useState(false);
  const travel = Math.max(width - THUMB_SIZE, 1);
  const span = maximum - minimum;
  const thumbLeft = ((value - minimum) / span) * travel;
  const zeroLeft = (-minimum / span) * travel;

  function changeTo(newValue: number): void {
    onChange(clamp(Math.round(newValue), minimum, maximum));
  }

  function followTouch({ x }: { x: number }): void {
    changeTo(minimum + ((x - THUMB_SIZE / 2) / travel) * span);
  }

  const pan = Gesture.Pan()
    .withTestId(`${label}-pan`)
    .runOnJS(true)
    .activeOffsetX([-ACTIVE_OFFSET_X, ACTIVE_OFFSET_X])
    .failOffsetY([-FAIL_OFFSET_Y, FAIL_OFFSET_Y])
    .onBegin(() => setIsPressed(true))
    .onUpdate(followTouch)
    .onFinalize(() => setIsPressed(false));
  const tap = Gesture.Tap().runOnJS(true).maxDistance(FAIL_OFFSET_Y).onStart(followTouch);

  return (
    <GestureDetector gesture={Gesture.Race(pan, tap)} touchAction="pan-y">
      <View
        accessible
        // On iOS, role="slider" does not set the adjustable trait.
        accessibilityRole="adjustable"
        aria-label={label}
        aria-valuemin={minimum}
        aria-valuemax={maximum}
        aria-valuenow={value}
        aria-valuetext={valueText}
        accessibilityActions={ACCESSIBILITY_ACTIONS}
        onAccessibilityAction={({ nativeEvent: { actionName } }) =>
          changeTo(value + (actionName === 'increment' ? 1 : -1))
        }
        onLayout={({ nativeEvent: { layout } }) => setWidth(layout.width)}
        style={styles.slider}
      >
        <View style={styles.track} />
        <View
          style={[
            styles.fill,
            {
              left: Math.min(thumbLeft, zeroLeft) + (THUMB_SIZE - TRACK_HEIGHT) / 2,
              width: Math.abs(thumbLeft - zeroLeft) + TRACK_HEIGHT,
            },
          ]}
        />
        <View
          style={[styles.thumb, isPressed && styles.pressedThumb, { left: thumbLeft }]}
        />
      </View>
    </GestureDetector>
  );
}

const useStyles = createStylesHook((colors) => ({
  slider: { flex: 1, height: sizes.touchTarget, justifyContent: 'center' },
  track: {
    height: TRACK_HEIGHT,
    marginHorizontal: (THUMB_SIZE - TRACK_HEIGHT) / 2,
    borderRadius: radii.pill,
    backgroundColor: colors.border,
  },
  fill: {
    position: 'absolute',
    height: TRACK_HEIGHT,
    borderRadius: radii.pill,
    backgroundColor: colors.primary,
  },
  thumb: {
    position: 'absolute',
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    borderWidth: 3,
    borderColor: colors.primary,
    borderRadius: radii.pill,
    backgroundColor: colors.surface,
    boxShadow: '0 2px 5px rgba(12, 20, 18, 0.2)',
  },
  pressedThumb: { transform: [{ scale: 1.2 }], backgroundColor: colors.primarySoft },
}));
