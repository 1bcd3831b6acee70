import { clamp } from 'es-toolkit';
import { useRef, useState, type PropsWithChildren, type ReactElement } from 'react';
import { Animated, StyleSheet, useWindowDimensions, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

type Transform = { scale: number; x: number; y: number };

const IDENTITY: Transform = { scale: 1, x: 0, y: 0 };
const MAX_SCALE = 4;
const DOUBLE_TAP_SCALE = 2.5;
const SWIPE_DISTANCE = 60;

/** Pinch or double-tap to zoom. A drag pans while zoomed in, and otherwise swipes by `step` ±1. */
export function ZoomableView({
  onSwipe,
  children,
}: PropsWithChildren<{ onSwipe(step: number): void }>): ReactElement {
  const { width, height } = useWindowDimensions();
  const transform = useRef(IDENTITY);
  const [animatedScale] = useState(() => new Animated.Value(1));
  const [animatedOffset] = useState(() => new Animated.ValueXY());

  function applyTransform(next: Transform): void {
    const scale = clamp(next.scale, 1, MAX_SCALE);
    const maxX = scale === 1 ? width : (width * (scale - 1)) / 2;
    const maxY = (height * (scale - 1)) / 2;
    transform.current = { scale, x: clamp(next.x, -maxX, maxX), y: clamp(next.y, -maxY, maxY) };
    animatedScale.setValue(scale);
    animatedOffset.setValue(transform.current);
  }

  function finishDrag(): void {
    const { scale, x } = transform.current;
    if (scale === 1) {
      applyTransform(IDENTITY);
      if (Math.abs(x) > SWIPE_DISTANCE) {
        onSwipe(-Math.sign(x));
      }
    }
  }

  const pinch = Gesture.Pinch()
    .runOnJS(true)
    .onChange(({ scaleChange }) => {
      const scale = transform.current.scale * scaleChange;
      applyTransform(scale > 1 ? { ...transform.current, scale } : IDENTITY);
    });
  const drag = Gesture.Pan()
    .runOnJS(true)
    .maxPointers(1)
    .onChange(({ changeX, changeY }) =>
      applyTransform({
        ...transform.current,
        x: transform.current.x + changeX,
        y: transform.current.y + changeY,
      }),
    )
    .onEnd(finishDrag);
  const doubleTap = Gesture.Tap()
    .runOnJS(true)
    .numberOfTaps(2)
    .maxDistance(SWIPE_DISTANCE / 2)
    .onStart(() =>
      applyTransform({ ...IDENTITY, scale: transform.current.scale > 1 ? 1 : DOUBLE_TAP_SCALE }),
    );

  return (
    <GestureDetector gesture={Gesture.Simultaneous(pinch, drag, doubleTap)}>
      <View collapsable={false} style={styles.viewport}>
        <Animated.View
          style={[
            StyleSheet.absoluteFill,
            { transform: [...animatedOffset.getTranslateTransform(), { scale: animatedScale }] },
          ]}
        >
          {children}
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({ viewport: { flex: 1, overflow: 'hidden' } });
