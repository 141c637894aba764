import { useFocusEffect } from 'expo-router';
import { type ReactElement, useCallback, useState } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import type Animated from 'react-native-reanimated';
import type { AnimatedRef } from 'react-native-reanimated';
import Sortable from 'react-native-sortables';

import type { Grade, StepCard } from '../../services/practice/exercise';
import { moveCard } from '../../services/practice/ordering';
import { useHasLargeText } from '../app/useHasLargeText';
import { SPACE } from '../theme/tokens';
import { playSelectionHaptic } from '../ui/haptics';
import { StepCardView } from './StepCardView';
import { getTileBondLength } from './StepTile';
import { useCardContentWidth } from './useCardContentWidth';

const SIDE_TILE_FRACTION = 0.48;
/** In points: the handle, and a text column that holds a verdict badge on one line. */
const MIN_WIDTH_BESIDE_TILE = 148;
/** In points. Below it, atom labels are too small to read. */
const MIN_BOND_LENGTH = 18;

interface StepCardListProps {
  cards: readonly StepCard[];
  grade?: Grade;
  /** The scroll view that scrolls while a card is dragged near its edge. */
  scrollRef: AnimatedRef<Animated.ScrollView>;
  onOrder: (cards: readonly StepCard[]) => void;
}

/** On iOS a drag can stick after its screen was detached, so the grid is remounted whenever the screen loses focus. */
function useBlurCount(): number {
  const [blurCount, setBlurCount] = useState(0);
  useFocusEffect(useCallback(() => () => setBlurCount((count) => count + 1), []));
  return blurCount;
}

export function StepCardList({ cards, grade, scrollRef, onOrder }: StepCardListProps): ReactElement {
  const blurCount = useBlurCount();
  const contentWidth = useCardContentWidth();
  const sideTileWidth = Math.min(SIDE_TILE_FRACTION * contentWidth, contentWidth - MIN_WIDTH_BESIDE_TILE);
  const isStacked =
    useHasLargeText() || cards.some(({ frame }) => getTileBondLength(frame, sideTileWidth) < MIN_BOND_LENGTH);
  const moveCardByAction = (fromPosition: number, toPosition: number): void => {
    onOrder(moveCard(cards, fromPosition, toPosition));
    AccessibilityInfo.announceForAccessibility(`Moved to ${toPosition + 1} of ${cards.length}`);
  };
  return (
    <View role="list">
      <Sortable.Grid
        key={blurCount}
        data={[...cards]}
        keyExtractor={({ stepIndex }) => String(stepIndex)}
        rowGap={SPACE.md}
        customHandle
        sortEnabled={!grade}
        dragActivationDelay={0}
        activationAnimationDuration={150}
        dropAnimationDuration={200}
        activeItemScale={1.02}
        inactiveItemOpacity={0.8}
        enableActiveItemSnap={false}
        overDrag="vertical"
        itemEntering={null}
        itemExiting={null}
        scrollableRef={scrollRef}
        onDragEnd={({ data }) => {
          playSelectionHaptic();
          onOrder(data);
        }}
        renderItem={({ item, index }) => (
          <StepCardView
            card={item}
            position={index}
            cardCount={cards.length}
            verdict={grade && (grade.wrongPositions.includes(index) ? 'Wrong' : 'Right')}
            tileWidth={isStacked ? contentWidth : sideTileWidth}
            isStacked={isStacked}
            onMove={(toPosition) => moveCardByAction(index, toPosition)}
          />
        )}
      />
    </View>
  );
}
