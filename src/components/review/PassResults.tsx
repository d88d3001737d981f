import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatPercent } from '../../domain/format';
import { IconTile, ListCard, ListRow } from '../ui';
import { formatPassDuration, type PassReview } from './passReview';
import { PassTile } from './PassTile';

const VERDICTS = {
  good: { icon: CircleCheck, tone: 'success', text: 'looks good' },
  warning: { icon: TriangleAlert, tone: 'accent', text: 'could be better' },
  faulty: { icon: CircleAlert, tone: 'danger', text: 'needs a retake' },
} as const;

export function PassTiles({ reviews }: { reviews: PassReview[] }): ReactElement {
  return (
    <View style={styles.tiles}>
      {reviews.map((review) => (
        <PassTile key={review.pass.path} {...review} />
      ))}
    </View>
  );
}

export function PassResults({ reviews }: { reviews: PassReview[] }): ReactElement {
  return (
    <ListCard>
      {reviews.map(({ passNumber, pass, verdict }) => {
        const { icon, tone, text } = VERDICTS[verdict];
        return (
          <ListRow
            key={passNumber}
            leading={<IconTile icon={icon} tone={tone} />}
            title={`Pass ${passNumber} ${text}`}
            subtitle={`${formatPassDuration(pass)} long · board seen ${formatPercent(pass.boardCoveragePct)}`}
          />
        );
      })}
    </ListCard>
  );
}

const styles = StyleSheet.create({
  tiles: { flexDirection: 'row', gap: 12 },
});
