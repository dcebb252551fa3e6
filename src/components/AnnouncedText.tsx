import {useEffect, type ComponentProps, type ReactElement} from 'react';
import {AccessibilityInfo, Platform} from 'react-native';
import {Text} from './Text';

/** Text that a screen reader speaks when it appears or changes. */
export function AnnouncedText(
  props: ComponentProps<typeof Text> & {children: string},
): ReactElement {
  const text = props.children;

  useEffect(() => {
    // iOS has no live regions.
    if (Platform.OS === 'ios') {
      AccessibilityInfo.announceForAccessibilityWithOptions(text, {
        queue: true,
      });
    }
  }, [text]);

  return <Text aria-live="polite" {...props} />;
}
