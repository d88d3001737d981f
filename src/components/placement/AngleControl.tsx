import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { ANGLE_RANGES, type AngleName } from '../../domain/placement/pose';
import { spacing } from '../../theme';
import { IconButton } from '../ui';
import { ANGLE_PRESENTATIONS, formatAngle } from './anglePresentation';
import { ControlHeader } from './ControlHeader';
import { Slider } from './Slider';

interface AngleControlProps {
  name: AngleName;
  angleDeg: number;
  hasHelp: boolean;
  onChange(angleDeg: number): void;
}

export function AngleControl({
  name,
  angleDeg,
  hasHelp,
  onChange,
}: AngleControlProps): ReactElement {
  const { title, help, decreaseLabel, increaseLabel } = ANGLE_PRESENTATIONS[name];
  const { minimum, maximum } = ANGLE_RANGES[name];
  const valueText = formatAngle(name, angleDeg);

  function stepBy(changeDeg: number): void {
    onChange(angleDeg + changeDeg);
    AccessibilityInfo.announceForAccessibility(formatAngle(name, angleDeg + changeDeg));
  }

  return (
    <View style={styles.control}>
      <ControlHeader
        title={title}
        help={hasHelp ? help : undefined}
        valueText={valueText}
      />
      <View style={styles.row}>
        <IconButton
          icon={Minus}
          label={decreaseLabel}
          isDisabled={angleDeg <= minimum}
          onPress={() => stepBy(-1)}
        />
        <Slider
          label={title}
          valueText={valueText}
          value={angleDeg}
          minimum={minimum}
          maximum={maximum}
          onChange={onChange}
        />
        <IconButton
          icon={Plus}
          label={increaseLabel}
          isDisabled={angleDeg >= maximum}
          onPress={() => stepBy(1)}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  control: { gap: spacing.xs },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
});
