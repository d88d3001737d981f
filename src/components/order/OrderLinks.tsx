import Printer from 'lucide-react-native/icons/printer';
import Rotate3d from 'lucide-react-native/icons/rotate-3d';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Video from 'lucide-react-native/icons/video';
import type { ReactElement } from 'react';
import { hasScanToReplace, type OrderProgress } from '../../domain/nextStep';
import { hasReachedStatus, isScanAllowed, type Order } from '../../domain/order';
import type { RouteName } from '../../navigation/routes';
import { type IconGlyph, IconTile, ListCard, ListRow } from '../ui';

interface OrderLink {
  title: string;
  /** For a disabled link, the reason. */
  subtitle: string;
  isDisabled?: boolean;
}

const CANCELLED_REASON = 'This order was cancelled';

function getSheetLink({ order, isBoardPrepared }: OrderProgress): OrderLink {
  const title = 'Print sheet';
  if (!isScanAllowed(order)) {
    const subtitle = order.cancelledAt ? CANCELLED_REASON : 'No longer needed';
    return { title, subtitle, isDisabled: true };
  }
  return {
    title,
    subtitle: isBoardPrepared ? 'Board prepared' : 'Two pages, with your board',
  };
}

function getScanLink(progress: OrderProgress): OrderLink {
  const { order, isBoardPrepared } = progress;
  if (!isScanAllowed(order)) {
    const subtitle = order.cancelledAt
      ? CANCELLED_REASON
      : 'Closed once processing starts';
    return { title: 'Scan', subtitle, isDisabled: true };
  }
  const isRescan = hasScanToReplace(progress);
  const title = isRescan ? 'Scan again' : 'Scan';
  if (!isBoardPrepared) {
    return { title, subtitle: 'Prepare the board first', isDisabled: true };
  }
  return {
    title,
    subtitle: isRescan
      ? 'The new scan replaces this one'
      : 'Two slow passes, a few minutes',
  };
}

function getPlacementLink(order: Order): OrderLink {
  const title = 'Placement';
  if (order.cancelledAt) {
    return { title, subtitle: CANCELLED_REASON, isDisabled: true };
  }
  if (!hasReachedStatus(order, 'ready_to_place')) {
    return { title, subtitle: 'Opens when your 3D shape is ready', isDisabled: true };
  }
  return {
    title,
    subtitle: order.placementLocked
      ? 'See where your rest sits'
      : 'Choose where your rest sits',
  };
}

function LinkRow({
  link,
  icon,
  onPress,
}: {
  link: OrderLink;
  icon: IconGlyph;
  onPress(): void;
}): ReactElement {
  const tone = link.isDisabled ? 'neutral' : 'primary';
  return (
    <ListRow {...link} leading={<IconTile icon={icon} tone={tone} />} onPress={onPress} />
  );
}

interface OrderLinksProps {
  progress: OrderProgress;
  onNavigate(route: RouteName): void;
}

export function OrderLinks({ progress, onNavigate }: OrderLinksProps): ReactElement {
  return (
    <ListCard>
      <LinkRow
        link={getSheetLink(progress)}
        icon={Printer}
        onPress={() => onNavigate('PrintSheet')}
      />
      <LinkRow
        link={getScanLink(progress)}
        icon={Video}
        onPress={() => onNavigate('ScanSubject')}
      />
      <LinkRow
        link={getPlacementLink(progress.order)}
        icon={Rotate3d}
        onPress={() => onNavigate('Placement')}
      />
      <LinkRow
        link={{ title: 'Your data', subtitle: 'What we keep, and for how long' }}
        icon={ShieldCheck}
        onPress={() => onNavigate('YourData')}
      />
    </ListCard>
  );
}
