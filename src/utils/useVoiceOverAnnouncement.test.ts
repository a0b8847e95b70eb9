import {renderHook} from '@testing-library/react-native';
import {AccessibilityInfo, Platform} from 'react-native';
import {useVoiceOverAnnouncement} from './useVoiceOverAnnouncement';

test('announces only on iOS, because Android reads a live region itself', () => {
  renderHook(() => useVoiceOverAnnouncement('Saved'));

  expect(AccessibilityInfo.announceForAccessibilityWithOptions).toHaveBeenCalledTimes(
    Platform.select({ios: 1, android: 0}),
  );
});
