import Armchair from 'lucide-react-native/icons/armchair';
import BookCheck from 'lucide-react-native/icons/book-check';
import Hand from 'lucide-react-native/icons/hand';
import PersonStanding from 'lucide-react-native/icons/person-standing';
import { type ReactElement, useState } from 'react';
import { OneHelperScene, TwoHelpersScene } from '../illustrations/scan/scenes';
import { SegmentedControl } from '../ui';
import { BriefingCard } from './BriefingCard';

export const BOOK_ARRANGEMENTS_TITLE = 'Set up the book';

type HelperCount = 'one' | 'two';

const HELPER_OPTIONS = [
  { value: 'two', label: 'Two helpers' },
  { value: 'one', label: 'One helper' },
] as const;

const BOOK_FACTS = [
  {
    icon: BookCheck,
    text: 'Set it a little forward, facing the middle of the camera’s path.',
  },
  { icon: Hand, text: 'Keep the book still. Never turn it to follow the phone.' },
];

/** Where the book goes with two helpers, and with one helper and a music stand. */
export function BookArrangements(): ReactElement {
  const [helperCount, setHelperCount] = useState<HelperCount>('two');
  return (
    <>
      <SegmentedControl<HelperCount>
        label="Number of helpers"
        options={HELPER_OPTIONS}
        value={helperCount}
        onChange={setHelperCount}
      />
      {helperCount === 'two' ? (
        <BriefingCard
          scene={<TwoHelpersScene />}
          sceneLabel="One helper holds the book beside the player while the other films"
          facts={[
            {
              icon: PersonStanding,
              text: 'One helper holds the book at the player’s right, just above the shoulder. The other films.',
            },
            ...BOOK_FACTS,
          ]}
        />
      ) : (
        <BriefingCard
          scene={<OneHelperScene />}
          sceneLabel="The player sits beside the book on a music stand while the helper films"
          facts={[
            {
              icon: Armchair,
              text: 'The player sits. Fix the book on a music stand at their right, just above the shoulder.',
            },
            ...BOOK_FACTS,
          ]}
        />
      )}
    </>
  );
}
