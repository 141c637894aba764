import { NavigationContext } from 'expo-router/react-navigation';
import { type ReactElement, use } from 'react';
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';

import { DISABLED_OPACITY, PRESSED_OPACITY } from '../theme/tokens';

interface TouchableProps extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
}

/**
 * A button without a look of its own, which dims while pressed or disabled. It ignores a press once its screen has lost
 * the focus, so a double tap navigates once.
 */
export function Touchable({ style, disabled, onPress, ...props }: TouchableProps): ReactElement {
  const navigation = use(NavigationContext);
  return (
    <Pressable
      role="button"
      disabled={disabled}
      onPress={(event) => {
        if (!navigation || navigation.isFocused()) onPress?.(event);
      }}
      style={({ pressed }) => [
        style,
        pressed && { opacity: PRESSED_OPACITY },
        disabled && { opacity: DISABLED_OPACITY },
      ]}
      {...props}
    />
  );
}
