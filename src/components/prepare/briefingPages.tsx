import Armchair from 'lucide-react-native/icons/armchair';
import BookCheck from 'lucide-react-native/icons/book-check';
import Footprints from 'lucide-react-native/icons/footprints';
import Hand from 'lucide-react-native/icons/hand';
import MapPin from 'lucide-react-native/icons/map-pin';
import PersonStanding from 'lucide-react-native/icons/person-standing';
import Shirt from 'lucide-react-native/icons/shirt';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Smile from 'lucide-react-native/icons/smile';
import Sun from 'lucide-react-native/icons/sun';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { type ReactElement, useState } from 'react';
import { ArcScene } from '../illustrations/scan/ArcScene';
import {
  OneHelperScene,
  PostureScene,
  TwoHelpersScene,
} from '../illustrations/scan/scenes';
import { SegmentedControl } from '../ui';
import { BriefingCard } from './BriefingCard';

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

function PosturePage(): ReactElement {
  return (
    <BriefingCard
      scene={<PostureScene />}
      sceneLabel="A player with relaxed shoulders, hair tied back and a fitted, patterned top"
      facts={[
        {
          icon: PersonStanding,
          text: 'Keep still, with relaxed shoulders and no instrument.',
        },
        { icon: Shirt, text: 'Wear a fitted top with a pattern, and no collar or hood.' },
        { icon: Smile, text: 'Tie long hair back, clear of the neck and shoulders.' },
        { icon: Sun, text: 'Find bright, even light, with no window behind.' },
      ]}
    />
  );
}

function BookPage(): ReactElement {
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

function ArcPage(): ReactElement {
  return (
    <BriefingCard
      scene={<ArcScene />}
      sceneLabel="From above: the arc crosses the player’s front, from the book’s side to their left, and back"
      facts={[
        {
          icon: MapPin,
          text: 'Start a metre away, in front and a little to the book’s side.',
        },
        { icon: Smartphone, text: 'Hold the phone upright, just above shoulder height.' },
        {
          icon: Footprints,
          text: 'Pass 1: take about 30 seconds to step round to their left shoulder.',
        },
        { icon: Undo2, text: 'Pass 2: come back the same way.' },
      ]}
    />
  );
}

export const BRIEFING_PAGES = [
  { title: 'Get the player ready', Page: PosturePage },
  { title: 'Set up the book', Page: BookPage },
  { title: 'Walk a slow arc', Page: ArcPage },
] as const;
