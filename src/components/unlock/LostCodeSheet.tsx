import Inbox from 'lucide-react-native/icons/inbox';
import MailPlus from 'lucide-react-native/icons/mail-plus';
import Search from 'lucide-react-native/icons/search';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { ContactSupportButton } from '../ContactSupportButton';
import { BottomSheet, Button, Divider, IconTile, ListRow } from '../ui';

interface LostCodeSheetProps {
  isVisible: boolean;
  onClose(): void;
}

export function LostCodeSheet({ isVisible, onClose }: LostCodeSheetProps): ReactElement {
  return (
    <BottomSheet
      isVisible={isVisible}
      title="Finding your code"
      onClose={onClose}
      footer={
        <>
          <Button label="Got it" onPress={onClose} />
          <ContactSupportButton topic="I can’t find my code" />
        </>
      }
    >
      <View>
        <ListRow
          leading={<IconTile icon={Search} />}
          title="Search your email for “Spalla”"
          subtitle="We sent the code when you ordered. It is three groups of four letters and digits."
        />
        <Divider />
        <ListRow
          leading={<IconTile icon={Inbox} />}
          title="Look in spam or junk"
          subtitle="If someone else placed the order, the code went to them."
        />
        <Divider />
        <ListRow
          leading={<IconTile icon={MailPlus} />}
          title="Ask us for a new code"
          subtitle="Write from the address you ordered with, and we’ll send another."
        />
      </View>
    </BottomSheet>
  );
}
