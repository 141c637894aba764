import { type ReactElement, useMemo, useState } from 'react';
import { StyleSheet } from 'react-native';

import type { MechanismSource } from '../../services/mechanism/mechanismSource';
import { listPlayerPages } from '../../services/mechanism/playerPages';
import { SPACE } from '../theme/tokens';
import { Card } from '../ui/Card';
import { Screen } from '../ui/Screen';
import { ScreenHeader } from '../ui/ScreenHeader';
import { PageCaption } from './PageCaption';
import { PlayerControls } from './PlayerControls';
import { PlayerProgress } from './PlayerProgress';
import { ProductFigure } from './ProductFigure';
import { StepFigure } from './StepFigure';
import { SwipeArea } from './SwipeArea';

const MIN_FIGURE_HEIGHT = 250;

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
  const openPage = (index: number): void => setPageIndex(Math.min(pages.length - 1, Math.max(0, index)));
  return (
    <Screen
      header={<ScreenHeader title={source.title} dismissal="close" />}
      footer={
        <PlayerControls pageIndex={pageIndex} pageCount={pages.length} onOpenPage={openPage} onPractice={onPractice} />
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
    </Screen>
  );
}

const styles = StyleSheet.create({
  page: { flexGrow: 1, gap: SPACE.md },
  figure: { flexGrow: 1, minHeight: MIN_FIGURE_HEIGHT, padding: SPACE.md, gap: SPACE.xs },
});
