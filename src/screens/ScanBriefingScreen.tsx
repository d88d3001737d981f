import Video from 'lucide-react-native/icons/video';
import { type ReactElement, useRef, useState } from 'react';
import type { ScrollView } from 'react-native';
import { BRIEFING_PAGES } from '../components/prepare/briefingPages';
import { PageDots } from '../components/prepare/PageDots';
import { Button, Screen, useAnnouncement } from '../components/ui';
import type { ScreenProps } from '../navigation/routes';

export function ScanBriefingScreen({
  navigation,
}: ScreenProps<'ScanBriefing'>): ReactElement {
  const scrollViewRef = useRef<ScrollView>(null);
  const [pageIndex, setPageIndex] = useState(0);
  const { title, Page } = BRIEFING_PAGES[pageIndex] ?? BRIEFING_PAGES[0];
  useAnnouncement(title);

  function showPage(index: number): void {
    setPageIndex(index);
    scrollViewRef.current?.scrollTo({ y: 0, animated: false });
  }

  return (
    <Screen
      title={title}
      stepLabel="Step 3 of 4"
      scrollViewRef={scrollViewRef}
      onBack={pageIndex === 0 ? navigation.goBack : () => showPage(pageIndex - 1)}
      footer={
        <>
          <PageDots pageIndex={pageIndex} pageCount={BRIEFING_PAGES.length} />
          {pageIndex < BRIEFING_PAGES.length - 1 ? (
            <Button label="Next" onPress={() => showPage(pageIndex + 1)} />
          ) : (
            <Button
              label="Open the camera"
              icon={Video}
              onPress={() => navigation.navigate('Capture')}
            />
          )}
        </>
      }
    >
      <Page />
    </Screen>
  );
}
