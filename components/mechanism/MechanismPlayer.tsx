import { type ReactElement, useMemo, useRef, useState } from 'react';
import { type ScrollView, StyleSheet, useWindowDimensions } from 'react-native';

import type { MechanismSource } from '../../services/mechanism/mechanismSource';
import { listPlayerPages } from '../../services/mechanism/playerPages';
import { SPACE } from '../theme/tokens';
import { Card } from '../ui/Card';
import { Screen } from '../ui/Screen';
import { ScreenHeader } from '../ui/ScreenHeader';
import { PageCaption } from './PageCaption';
import { PageButtons, SecondaryAction } from './PlayerControls';
import { PlayerProgress } from './PlayerProgress';
import { ProductFigure } from './ProductFigure';
import { StepFigure } from './StepFigure';
import { SwipeArea } from './SwipeArea';

const MIN_FIGURE_HEIGHT = 250;
/** Below this height, divided by the text scale, the secondary action scrolls with the caption. */
const MIN_TALL_WINDOW_HEIGHT = 700;

export function MechanismPlayer({
  source,
  onPractice,
}: {
  source: MechanismSource;
  onPractice: () => void;
}): ReactElement {
  const pages = useMemo(() => listPlayerPages(source.stages), [source]);
  const [pageIndex, setPageIndex] = useState(0);
  const page = pages[pageIndex];
  const scrollRef = useRef<ScrollView>(null);
  const { height, fontScale } = useWindowDimensions();
  const isTall = height / fontScale >= MIN_TALL_WINDOW_HEIGHT;
  const openPage = (index: number): void => {
    setPageIndex(Math.min(pages.length - 1, Math.max(0, index)));
    scrollRef.current?.scrollTo({ y: 0, animated: false });
  };
  const controls = { pageIndex, pageCount: pages.length, onOpenPage: openPage, onPractice };
  return (
    <Screen
      header={<ScreenHeader title={source.title} dismissal="close" />}
      scrollRef={scrollRef}
      footer={
        <>
          <PageButtons {...controls} />
          {isTall && <SecondaryAction {...controls} />}
        </>
      }
    >
      <PlayerProgress pages={pages} pageIndex={pageIndex} />
      <SwipeArea onSwipe={(pageOffset) => openPage(pageIndex + pageOffset)} style={styles.page}>
        <Card style={styles.figure}>
          {page.kind === 'step' ? (
            <StepFigure key={pageIndex} page={page} />
          ) : (
            <ProductFigure products={page.stage.products} />
          )}
        </Card>
        <PageCaption page={page} />
      </SwipeArea>
      {!isTall && <SecondaryAction {...controls} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  page: { flexGrow: 1, gap: SPACE.md },
  figure: { flexGrow: 1, minHeight: MIN_FIGURE_HEIGHT, padding: SPACE.md, gap: SPACE.xs },
});
