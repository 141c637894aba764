import type { ReactElement, ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

const ACTIVATION_DISTANCE = 12;
/** A swipe that starts this close to the left side belongs to the system's back gesture. */
const BACK_GESTURE_WIDTH = 16;
const SWIPE_DISTANCE = 56;
/** How far ahead a flick is projected. */
const PROJECTION_SECONDS = 0.1;
/** The content follows the finger by this fraction. */
const DRAG_RESISTANCE = 0.3;
const RETURN_MS = 180;

interface SwipeAreaProps {
  /** Receives 1 for a swipe to the left and -1 for a swipe to the right. */
  onSwipe: (pageOffset: number) => void;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

export function SwipeArea({ onSwipe, style, children }: SwipeAreaProps): ReactElement {
  const offset = useSharedValue(0);
  const pan = Gesture.Pan()
    .hitSlop({ left: -BACK_GESTURE_WIDTH })
    .activeOffsetX([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .failOffsetY([-2 * ACTIVATION_DISTANCE, 2 * ACTIVATION_DISTANCE])
    .onUpdate(({ translationX }) => offset.set(DRAG_RESISTANCE * translationX))
    .onEnd(({ translationX, velocityX }, isSuccessful) => {
      const distance = translationX + PROJECTION_SECONDS * velocityX;
      if (isSuccessful && Math.abs(distance) > SWIPE_DISTANCE) scheduleOnRN(onSwipe, distance < 0 ? 1 : -1);
    })
    .onFinalize(() => offset.set(withTiming(0, { duration: RETURN_MS })));
  const dragStyle = useAnimatedStyle(() => ({ transform: [{ translateX: offset.get() }] }));
  return (
    <GestureDetector gesture={pan} touchAction="pan-y">
      <Animated.View style={[style, dragStyle]}>{children}</Animated.View>
    </GestureDetector>
  );
}
