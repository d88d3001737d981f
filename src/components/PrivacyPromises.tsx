import BotOff from 'lucide-react-native/icons/bot-off';
import Box from 'lucide-react-native/icons/box';
import Hammer from 'lucide-react-native/icons/hammer';
import Lock from 'lucide-react-native/icons/lock';
import ScanFace from 'lucide-react-native/icons/scan-face';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { createStylesHook, radii } from '../theme';
import { type Fact, FactList } from './FactList';
import { Text } from './ui';

const PROMISES: Fact[] = [
  { icon: ScanFace, text: 'It shows the player’s face and has no sound.' },
  { icon: Hammer, text: 'It is sent to the maker and used only to build the rest.' },
  { icon: BotOff, text: 'It is never used to train AI.' },
  { icon: Box, text: 'The 3D shape made from it has the face removed.' },
  { icon: Lock, text: 'It travels encrypted, and you can delete it at any time.' },
];

export function PrivacyPromises(): ReactElement {
  return (
    <View style={useStyles().panel}>
      <Text variant="bodyStrong" color="primary" role="heading">
        About the video
      </Text>
      <FactList facts={PROMISES} />
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  panel: {
    gap: 12,
    padding: 18,
    borderRadius: radii.lg,
    backgroundColor: colors.primarySoft,
  },
}));
