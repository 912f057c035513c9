import { useEffect, useState, type ReactNode } from 'react';
import { Animated, type StyleProp, type ViewStyle } from 'react-native';
import { useReducedMotion } from '../services/accessibility';

/** It springs to its size, unless the system asks for less motion. */
export function PopIn({ style, children }: { style: StyleProp<ViewStyle>; children: ReactNode }) {
  const isStill = useReducedMotion();
  const [scale] = useState(() => new Animated.Value(isStill ? 1 : 0));
  useEffect(() => {
    const spring = Animated.spring(scale, { toValue: 1, friction: 5, useNativeDriver: false });
    spring.start();
    return () => spring.stop();
  }, [scale]);
  return <Animated.View style={[style, { transform: [{ scale }] }]}>{children}</Animated.View>;
}
