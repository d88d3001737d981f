import Footprints from 'lucide-react-native/icons/footprints';
import MapPin from 'lucide-react-native/icons/map-pin';
import PersonStanding from 'lucide-react-native/icons/person-standing';
import Shirt from 'lucide-react-native/icons/shirt';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Smile from 'lucide-react-native/icons/smile';
import Sun from 'lucide-react-native/icons/sun';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactElement } from 'react';
import { ArcScene } from '../illustrations/scan/ArcScene';
import { PostureScene } from '../illustrations/scan/scenes';
import { BOOK_ARRANGEMENTS_TITLE, BookArrangements } from './BookArrangements';
import { BriefingCard } from './BriefingCard';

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
  { title: BOOK_ARRANGEMENTS_TITLE, Page: BookArrangements },
  { title: 'Walk a slow arc', Page: ArcPage },
] as const;
